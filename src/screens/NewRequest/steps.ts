import type { TripValues } from '../../components/tripForm/tripValues';

export const STEPS = ['route', 'travellers', 'options', 'review'] as const;

export type Step = (typeof STEPS)[number];

export const STEP_FIELDS: Record<Step, (keyof TripValues)[]> = {
  route: ['origin', 'destination', 'departDate', 'returnDate'],
  travellers: ['adults', 'children', 'infants'],
  options: ['hotelStars', 'rooms', 'currency', 'note'],
  review: [],
};
