import type {
  Offer,
  OfferTermsInput,
  SegmentInput,
  TripRequest,
  TripRequestInput,
} from '../../src/types/api.generated';
import { addDays, addSeconds, DAY_SECONDS, getServerDate } from './clock';
import type { TestUser } from './users';

/** Posts LHR to DXB for 2 adults, departing in 60 days and returning a week later. */
export async function postTripRequest(
  traveller: TestUser,
  overrides: Partial<TripRequestInput> = {},
): Promise<TripRequest> {
  const departDate = overrides.departDate ?? addDays(await getServerDate(), 60);
  return traveller.api.post('/requests', {
    origin: 'LHR',
    destination: 'DXB',
    departDate,
    returnDate: addDays(departDate, 7),
    adults: 2,
    children: 0,
    infants: 0,
    cabin: 'economy',
    tripType: 'flights',
    ...overrides,
  } satisfies TripRequestInput);
}

/** Submits direct flights that match `tripRequest`, to its pool if it has one. */
export function submitOffer(
  agent: TestUser,
  tripRequest: TripRequest,
  overrides: Partial<OfferTermsInput> = {},
): Promise<Offer> {
  const { id, poolId } = tripRequest;
  return agent.api.post('/offers', {
    ...(poolId ? { poolId } : { requestId: id }),
    ...buildOfferTerms(tripRequest),
    ...overrides,
  });
}

/** Replaces the terms of `offer` with the defaults of `submitOffer` and `overrides`. */
export function reviseOffer(
  agent: TestUser,
  tripRequest: TripRequest,
  offer: Offer,
  overrides: Partial<OfferTermsInput>,
): Promise<Offer> {
  return agent.api.put(`/offers/${offer.id}`, {
    expectedVersion: offer.version,
    ...buildOfferTerms(tripRequest),
    ...overrides,
  });
}

function buildOfferTerms(tripRequest: TripRequest): OfferTermsInput {
  return {
    currency: tripRequest.currency,
    ...(tripRequest.poolId
      ? { perPersonPrice: '618', infantPrice: '60' }
      : { totalPrice: '1236' }),
    ...(tripRequest.tripType === 'flights_hotel' && {
      hotelName: 'Creekside Grand',
      hotelStars: tripRequest.hotelStars,
      board: 'breakfast',
    }),
    segments: buildDirectSegments(tripRequest),
    cabinBag: '7 kg',
    checkedBagKg: 30,
    inclusions: ['Meals', 'Seat choice'],
    exclusions: ['Visa'],
    refundable: true,
    changeTerms: 'One free change up to 48 hours before departure.',
    cancellationTerms: 'Refunded less a 10% fee until 7 days before departure.',
    validUntil: addSeconds(tripRequest.windowEndsAt, 3 * DAY_SECONDS),
  };
}

function buildDirectSegments({
  origin,
  destination,
  departDate,
  returnDate,
}: TripRequest): SegmentInput[] {
  const outboundSegment: SegmentInput = {
    leg: 'outbound',
    airline: 'EK',
    flightNo: '2',
    from: origin,
    to: destination,
    departAt: `${departDate}T13:40`,
    arriveAt: `${addDays(departDate, 1)}T00:40`,
  };
  const returnSegment: SegmentInput = {
    leg: 'return',
    airline: 'EK',
    flightNo: '1',
    from: destination,
    to: origin,
    departAt: `${returnDate}T07:45`,
    arriveAt: `${returnDate}T11:40`,
  };
  return returnDate ? [outboundSegment, returnSegment] : [outboundSegment];
}
