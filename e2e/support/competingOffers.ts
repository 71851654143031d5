import type {
  Offer,
  SegmentInput,
  TripRequest,
  TripRequestInput,
} from '../../src/types/api.generated';
import { addDays } from './clock';
import { postTripRequest, reviseOffer, submitOffer } from './market';
import {
  createTraveller,
  createVerifiedAgency,
  type TestAgent,
  type TestUser,
} from './users';

interface AgencyWithOffer {
  agent: TestAgent;
  offer: Offer;
}

export interface CompetingOffers {
  traveller: TestUser;
  tripRequest: TripRequest;
  /** Revised from 1,140 to 1,084, with one stop. */
  cedar: AgencyWithOffer;
  /** 1,236, direct. */
  marsa: AgencyWithOffer;
  /** 1,310, with an overnight layover and no checked bag. */
  najm: AgencyWithOffer;
}

/** Posts LHR to DXB, and submits three offers that differ in every compared row. */
export async function createCompetingOffers(
  overrides?: Partial<TripRequestInput>,
): Promise<CompetingOffers> {
  const [traveller, cedarAgent, marsaAgent, najmAgent] = await Promise.all([
    createTraveller(),
    createVerifiedAgency({ legalName: 'Cedar Travel' }),
    createVerifiedAgency({ legalName: 'Marsa Voyages' }),
    createVerifiedAgency({ legalName: 'Najm Tours' }),
  ]);
  const tripRequest = await postTripRequest(traveller, overrides);
  const cedarTerms = {
    segments: buildSegmentsViaBahrain(tripRequest, tripRequest.departDate),
    checkedBagKg: 23,
    cabinBag: '6 kg',
    inclusions: ['Meals'],
    exclusions: ['Seat choice'],
    refundable: false,
    changeTerms: '£90 per person plus any fare difference.',
    cancellationTerms: 'Only unused airport taxes are returned.',
  };
  const firstCedarOffer = await submitOffer(cedarAgent, tripRequest, {
    ...cedarTerms,
    totalPrice: '1140',
  });
  const [cedarOffer, marsaOffer, najmOffer] = await Promise.all([
    reviseOffer(cedarAgent, tripRequest, firstCedarOffer, {
      ...cedarTerms,
      totalPrice: '1084',
    }),
    submitOffer(marsaAgent, tripRequest),
    submitOffer(najmAgent, tripRequest, {
      totalPrice: '1310',
      segments: buildSegmentsViaBahrain(
        tripRequest,
        addDays(tripRequest.departDate, 1),
      ),
      checkedBagKg: 0,
      exclusions: ['Airport transfers', 'Travel insurance'],
    }),
  ]);
  return {
    traveller,
    tripRequest,
    cedar: { agent: cedarAgent, offer: cedarOffer },
    marsa: { agent: marsaAgent, offer: marsaOffer },
    najm: { agent: najmAgent, offer: najmOffer },
  };
}

function buildSegmentsViaBahrain(
  { departDate, returnDate }: TripRequest,
  connectionDate: string,
): SegmentInput[] {
  const flights = [
    ['outbound', '2', 'LHR', 'BAH', departDate, '09:30', '19:05'],
    ['outbound', '512', 'BAH', 'DXB', connectionDate, '20:35', '22:50'],
    ['return', '501', 'DXB', 'BAH', returnDate, '07:45', '08:00'],
    ['return', '3', 'BAH', 'LHR', returnDate, '10:15', '14:50'],
  ] as const;
  return flights.map(
    ([leg, flightNo, from, to, date, departTime, arriveTime]) => ({
      leg,
      airline: 'GF',
      flightNo,
      from,
      to,
      departAt: `${date}T${departTime}`,
      arriveAt: `${date}T${arriveTime}`,
    }),
  );
}
