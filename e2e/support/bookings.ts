import type {
  Booking,
  Offer,
  PassportInput,
} from '../../src/types/api.generated';
import { postTripRequest, submitOffer } from './market';
import type { TestUser } from './users';

const sharedPassportFields = {
  familyName: 'HADDAD',
  nationality: 'GB',
  issuingCountry: 'GB',
  expiry: `${new Date().getFullYear() + 7}-05-20`,
};

export const TWO_ADULT_PASSPORTS: PassportInput[] = [
  {
    ...sharedPassportFields,
    givenName: 'LAYLA',
    birthDate: '1990-04-18',
    sex: 'F',
    number: 'AB1234567',
  },
  {
    ...sharedPassportFields,
    givenName: 'SAMI',
    birthDate: '1988-11-02',
    sex: 'M',
    number: 'CD7654321',
  },
];

export function selectOffer(
  traveller: TestUser,
  offer: Offer,
  passports: PassportInput[] = TWO_ADULT_PASSPORTS,
): Promise<Booking> {
  return traveller.api.post(`/offers/${offer.id}/select`, {
    expectedVersion: offer.version,
    passports,
  });
}

/** Posts the default trip request, submits the default offer and selects it. */
export async function createBooking(
  traveller: TestUser,
  agent: TestUser,
): Promise<Booking> {
  const tripRequest = await postTripRequest(traveller);
  return selectOffer(traveller, await submitOffer(agent, tripRequest));
}
