import { findAirport, getCountryCurrency } from '../../libs/reference';
import type {
  Cabin,
  JoinPoolInput,
  Privacy,
  TripRequestInput,
  TripType,
} from '../../types/api.generated';

export const MAX_TRAVELLERS = 9;
export const MAX_NOTE_LENGTH = 4000;
export const MAX_DAYS_AHEAD = 360;

/** The values of New request and Join pool. An airport or date that is not chosen is empty. */
export interface TripValues {
  origin: string;
  destination: string;
  isOneWay: boolean;
  departDate: string;
  returnDate: string;
  adults: number;
  children: number;
  infants: number;
  cabin: Cabin;
  tripType: TripType;
  hotelStars: number;
  rooms: number;
  privacy: Privacy;
  currency: string;
  note: string;
}

export interface DateLimits {
  minDate: string;
  maxDate: string;
}

export function createDefaultTripValues(
  countryCode: string | undefined,
): TripValues {
  return {
    origin: '',
    destination: '',
    isOneWay: false,
    departDate: '',
    returnDate: '',
    adults: 1,
    children: 0,
    infants: 0,
    cabin: 'economy',
    tripType: 'flights',
    hotelStars: 4,
    rooms: 1,
    privacy: 'private',
    currency: getCountryCurrency(countryCode),
    note: '',
  };
}

/** Omits the values that the form keeps but does not show, such as a one-way trip's return date. */
export function toJoinPoolInput(values: TripValues): JoinPoolInput {
  const hasHotel = values.tripType === 'flights_hotel';
  return {
    departDate: values.departDate,
    returnDate: values.isOneWay ? undefined : values.returnDate,
    adults: values.adults,
    children: values.children,
    infants: values.infants,
    hotelStars: hasHotel ? values.hotelStars : undefined,
    rooms: hasHotel ? values.rooms : undefined,
    note: values.note.trim() || undefined,
  };
}

export function toTripRequestInput(values: TripValues): TripRequestInput {
  const { origin, destination, cabin, tripType, privacy, currency } = values;
  return {
    ...toJoinPoolInput(values),
    origin,
    destination,
    cabin,
    tripType,
    privacy,
    currency: privacy === 'private' ? currency : undefined,
  };
}

/** A pool uses the currency of its origin's country, whatever the traveller chose. */
export function getRequestCurrency({
  privacy,
  currency,
  origin,
}: TripValues): string {
  return privacy === 'pool'
    ? getCountryCurrency(findAirport(origin)?.country)
    : currency;
}
