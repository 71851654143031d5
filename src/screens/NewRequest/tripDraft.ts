import type { TripValues } from '../../components/tripForm/tripValues';
import type { TripRequest } from '../../types/api.generated';
import type { Step } from './steps';

export interface TripDraft {
  values: TripValues;
  step: Step;
}

/** Fills the form from an earlier request, ready to post. */
export function copyTripRequest(
  source: TripRequest,
  defaults: TripValues,
): TripDraft {
  return {
    step: 'review',
    values: {
      origin: source.origin,
      destination: source.destination,
      isOneWay: !source.returnDate,
      departDate: source.departDate,
      returnDate: source.returnDate ?? '',
      adults: source.adults,
      children: source.children,
      infants: source.infants,
      cabin: source.cabin,
      tripType: source.tripType,
      hotelStars: source.hotelStars ?? defaults.hotelStars,
      rooms: source.rooms ?? defaults.rooms,
      privacy: source.privacy,
      currency: source.currency,
      note: source.note ?? '',
    },
  };
}

/** Returns to the first step without dates if the departure is before `minDate`. */
export function clearPastDates(draft: TripDraft, minDate: string): TripDraft {
  if (draft.values.departDate >= minDate) {
    return draft;
  }
  return {
    step: 'route',
    values: { ...draft.values, departDate: '', returnDate: '' },
  };
}
