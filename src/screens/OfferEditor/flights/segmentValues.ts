import moment from 'moment';
import { z } from 'zod';
import type { ErrorMessages } from '../../../libs/errors/useErrorMessages';
import {
  addDays,
  countDaysBetween,
  normalizeDigits,
} from '../../../libs/format';
import { findAirport } from '../../../libs/reference';
import type { SegmentInput } from '../../../types/api.generated';
import { findRouteGap, type RequestedLeg } from './segments';

/** A flight across time zones can land some hours before its local departure time, on the same day. */
const MAX_SAME_DAY_HOURS_GAINED = 10;

export interface SegmentValues
  extends Omit<SegmentInput, 'departAt' | 'arriveAt'> {
  departDate: string;
  departTime: string;
  arriveDate: string;
  arriveTime: string;
}

export function toSegmentValues({
  departAt,
  arriveAt,
  ...flight
}: SegmentInput): SegmentValues {
  const [departDate = '', departTime = ''] = departAt.split('T');
  const [arriveDate = '', arriveTime = ''] = arriveAt.split('T');
  return { ...flight, departDate, departTime, arriveDate, arriveTime };
}

/** Prefills the flight that `requestedLeg` lacks, from where and when the flight before it lands. */
export function getNextSegmentValues(
  requestedLeg: RequestedLeg,
  segments: SegmentInput[],
): SegmentValues {
  const gap = findRouteGap(requestedLeg, segments);
  const previous = gap?.previous;
  const date =
    (previous && toSegmentValues(previous).arriveDate) || requestedLeg.date;
  return {
    leg: requestedLeg.direction,
    airline: (previous ?? segments[0])?.airline ?? '',
    flightNo: '',
    from: gap?.from ?? '',
    to: gap?.to ?? '',
    departDate: date,
    departTime: '',
    arriveDate: date,
    arriveTime: '',
  };
}

/**
 * Returns the arrival date to show after an edit. It moves with the departure date, and advances
 * by a day when the first arrival time entered is far earlier than the departure time.
 */
export function suggestArriveDate(
  previous: SegmentValues,
  next: SegmentValues,
): string {
  if (!previous.departDate || !previous.arriveDate) {
    return next.arriveDate || next.departDate;
  }
  const dayOffset = countDaysBetween(previous.departDate, previous.arriveDate);
  const isFirstArriveTime = !previous.arriveTime && next.arriveTime !== '';
  const hoursGained = moment
    .duration(next.departTime)
    .subtract(moment.duration(next.arriveTime))
    .asHours();
  const isOvernight =
    dayOffset === 0 &&
    isFirstArriveTime &&
    hoursGained > MAX_SAME_DAY_HOURS_GAINED;
  return addDays(next.departDate, isOvernight ? 1 : dayOffset);
}

export function createSegmentSchema(
  getFieldMessage: ErrorMessages['getFieldMessage'],
): z.ZodType<SegmentInput, SegmentValues> {
  const requiredText = z.string().trim().min(1, getFieldMessage('required'));
  const airportCode = z
    .string()
    .refine(findAirport, getFieldMessage('unknown_airport'));
  return z
    .object({
      leg: z.enum(['outbound', 'return']),
      airline: requiredText,
      flightNo: requiredText
        .overwrite(normalizeDigits)
        .regex(/^\d{1,4}$/, getFieldMessage('invalid')),
      from: airportCode,
      to: airportCode,
      departDate: requiredText,
      departTime: requiredText,
      arriveDate: requiredText,
      arriveTime: requiredText,
    })
    .refine(({ from, to }) => from !== to, {
      path: ['to'],
      error: getFieldMessage('same_airport'),
    })
    .transform(
      ({ departDate, departTime, arriveDate, arriveTime, ...flight }) => ({
        ...flight,
        departAt: `${departDate}T${departTime}`,
        arriveAt: `${arriveDate}T${arriveTime}`,
      }),
    );
}
