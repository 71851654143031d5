import { buildSegment } from '../../../../dev/testing/fixtures/market';
import {
  getNextSegmentValues,
  suggestArriveDate,
  toSegmentValues,
} from './segmentValues';

const requestedLeg = {
  direction: 'outbound',
  from: 'LHR',
  to: 'DXB',
  date: '2027-03-12',
} as const;

describe('getNextSegmentValues', () => {
  it('starts a connection where and when the previous flight lands', () => {
    expect(
      getNextSegmentValues(requestedLeg, [
        buildSegment({ airline: 'GF', to: 'BAH' }),
      ]),
    ).toMatchObject({
      airline: 'GF',
      from: 'BAH',
      to: 'DXB',
      departDate: '2027-03-13',
    });
  });
});

describe('suggestArriveDate', () => {
  it('moves with the departure date', () => {
    const values = toSegmentValues(buildSegment());

    expect(
      suggestArriveDate(values, { ...values, departDate: '2027-03-20' }),
    ).toBe('2027-03-21');
  });

  it.each([
    ['21:30', '08:35', '2027-03-13'],
    ['19:53', '18:59', '2027-03-12'],
  ])(
    'dates a flight from %s to %s as landing on %s',
    (departTime, arriveTime, expected) => {
      const values = { ...getNextSegmentValues(requestedLeg, []), departTime };

      expect(suggestArriveDate(values, { ...values, arriveTime })).toBe(
        expected,
      );
    },
  );
});
