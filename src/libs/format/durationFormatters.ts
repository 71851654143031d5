import type { TFunction } from 'i18next';
import moment from 'moment';
import type { Locale } from '../i18n/locale';
import { localizeDigits } from './numbers';

/** A whole offer window reads in hours, and anything longer in days. */
const MAX_HOURS_SHOWN = 48;

export interface DurationFormatters {
  /** "7h 05m" or "45m" */
  formatDuration(totalMinutes: number): string;
  /** "47:59:41" */
  formatCountdown(remainingMs: number): string;
  /** "31h 12m" or "6 days" */
  formatRemainingTime(remainingMs: number): string;
  /** "31h 12m left" */
  formatTimeLeft(remainingMs: number): string;
  /** "+1" or "−1", and an empty string for the same day */
  formatDayOffset(dayOffset: number): string;
}

export function createDurationFormatters(
  t: TFunction,
  locale: Locale,
): DurationFormatters {
  const formatTwoDigits = (value: number) =>
    localizeDigits(String(value).padStart(2, '0'), locale);

  function formatDuration(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) {
      return t('format.minutes', { minutes });
    }
    if (minutes === 0) {
      return t('format.hours', { hours });
    }
    return t('format.hoursAndMinutes', {
      hours,
      minutes: locale === 'en' ? formatTwoDigits(minutes) : minutes,
    });
  }

  function formatCountdown(remainingMs: number): string {
    const duration = moment.duration(Math.max(0, remainingMs));
    return [
      Math.floor(duration.asHours()),
      duration.minutes(),
      duration.seconds(),
    ]
      .map(formatTwoDigits)
      .join(':');
  }

  function formatRemainingTime(remainingMs: number): string {
    const duration = moment.duration(remainingMs);
    if (Math.floor(duration.asHours()) > MAX_HOURS_SHOWN) {
      return t('format.days', { count: Math.floor(duration.asDays()) });
    }
    // The last minute reads "1m", so that "0m" appears only after the deadline.
    return formatDuration(
      remainingMs > 0 ? Math.max(1, Math.floor(duration.asMinutes())) : 0,
    );
  }

  function formatDayOffset(dayOffset: number): string {
    const sign = dayOffset > 0 ? '+' : '−';
    return dayOffset === 0
      ? ''
      : localizeDigits(sign + Math.abs(dayOffset), locale);
  }

  return {
    formatDuration,
    formatCountdown,
    formatRemainingTime,
    formatTimeLeft: remainingMs =>
      t('format.timeLeft', { time: formatRemainingTime(remainingMs) }),
    formatDayOffset,
  };
}
