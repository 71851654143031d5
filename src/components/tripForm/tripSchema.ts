import type { TFunction } from 'i18next';
import { z } from 'zod';
import {
  MAX_NOTE_LENGTH,
  type DateLimits,
  type TripValues,
} from './tripValues';

/** The steppers and option cards cannot produce an invalid value, so their fields have no rules. */
export function createTripSchema(
  t: TFunction<['newRequest', 'errors']>,
  { minDate, maxDate }: DateLimits,
): z.ZodType<TripValues, TripValues> {
  return z
    .custom<TripValues>()
    .refine(trip => trip.origin !== '', {
      path: ['origin'],
      error: t('errors.originRequired'),
    })
    .refine(trip => trip.destination !== '', {
      path: ['destination'],
      error: t('errors.destinationRequired'),
    })
    .refine(trip => trip.destination !== trip.origin, {
      path: ['destination'],
      error: t('errors:field.same_airport'),
    })
    .refine(trip => trip.departDate !== '', {
      path: ['departDate'],
      error: t('errors.departRequired'),
    })
    .refine(trip => trip.departDate >= minDate, {
      path: ['departDate'],
      error: t('errors:field.depart_too_soon'),
    })
    .refine(trip => trip.departDate <= maxDate, {
      path: ['departDate'],
      error: t('errors:field.depart_too_late'),
    })
    .refine(trip => trip.isOneWay || trip.returnDate !== '', {
      path: ['returnDate'],
      error: t('errors.returnRequired'),
    })
    .refine(trip => trip.isOneWay || trip.returnDate >= trip.departDate, {
      path: ['returnDate'],
      error: t('errors:field.return_before_depart'),
    })
    .refine(trip => trip.note.length <= MAX_NOTE_LENGTH, {
      path: ['note'],
      error: t('errors:field.too_long', { limit: MAX_NOTE_LENGTH }),
    });
}
