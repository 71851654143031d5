import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Locale } from '../i18n/locale';
import { useLocale } from '../i18n/useLocale';
import { createDateFormatters, type DateFormatters } from './dateFormatters';
import {
  createDurationFormatters,
  type DurationFormatters,
} from './durationFormatters';
import {
  createNumberFormatters,
  type NumberFormatters,
} from './numberFormatters';
import { createTripFormatters, type TripFormatters } from './tripFormatters';

type Formatters = DateFormatters &
  DurationFormatters &
  NumberFormatters &
  TripFormatters;

export function createFormatters(t: TFunction, locale: Locale): Formatters {
  return {
    ...createDateFormatters(t, locale),
    ...createDurationFormatters(t, locale),
    ...createNumberFormatters(t, locale),
    ...createTripFormatters(t, locale),
  };
}

/** Returns the display formatters of the current locale. */
export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const { locale } = useLocale();
  return useMemo(() => createFormatters(t, locale), [t, locale]);
}
