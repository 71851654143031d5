import { buildOffer, buildSegment } from '../../../dev/testing/fixtures/market';
import { findCheapestOffers, findFastestOffers } from './bestOffers';

describe('findCheapestOffers', () => {
  const cheapOffer = buildOffer({ totalPrice: '999.00' });
  const expensiveOffer = buildOffer({ totalPrice: '1200.00' });

  it('compares prices as numbers', () => {
    expect(findCheapestOffers([expensiveOffer, cheapOffer])).toEqual([
      cheapOffer,
    ]);
  });

  it('ranks nothing when live offers have different currencies', () => {
    const offers = [
      buildOffer({ currency: 'AED', totalPrice: '900.00' }),
      buildOffer({ currency: 'KWD', totalPrice: '100.000' }),
    ];

    expect(findCheapestOffers(offers)).toEqual([]);
  });

  it.each([{ status: 'withdrawn' }, { isExpired: true }] as const)(
    'ignores an offer with %j',
    fields => {
      const endedOffer = buildOffer({ totalPrice: '1.00', ...fields });

      expect(
        findCheapestOffers([endedOffer, cheapOffer, expensiveOffer]),
      ).toEqual([cheapOffer]);
    },
  );

  it('ranks nothing when every price is the same', () => {
    expect(findCheapestOffers([buildOffer(), buildOffer()])).toEqual([]);
  });
});

describe('findFastestOffers', () => {
  const buildOneWayOffer = (durationMinutes: number) =>
    buildOffer({ segments: [buildSegment({ durationMinutes })] });

  it('finds the shortest duration', () => {
    const fastOffer = buildOneWayOffer(400);

    expect(findFastestOffers([buildOneWayOffer(560), fastOffer])).toEqual([
      fastOffer,
    ]);
  });

  it('does not rank a one-way offer against a return offer', () => {
    expect(findFastestOffers([buildOneWayOffer(400), buildOffer()])).toEqual(
      [],
    );
  });
});
