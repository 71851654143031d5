import {
  addDays,
  countDaysBetween,
  parseDateValue,
} from '../format/calendarDates';
import { removeDirectionMarks } from '../format/direction';
import { normalizeDigits } from '../format/numbers';
import { DATE_SOURCE, resolveSegmentDate } from './segmentDates';
import { parseSegmentTimes, type SegmentTimes } from './segmentTimes';

export interface ParsedSegment {
  airline: string;
  flightNo: string;
  from: string;
  to: string;
  /** Airport-local, such as `2027-03-17T01:25`. Null when the line states no times. */
  departAt: string | null;
  arriveAt: string | null;
}

interface ParsedItinerary {
  segments: ParsedSegment[];
  /** The lines that resemble a segment but could not be read, as pasted. */
  unparsedLines: string[];
}

const MAX_DAY_OFFSET = 3;

/** The statuses of a segment that was cancelled or could not be confirmed. */
const CANCELLED_STATUSES = ['HX', 'NO', 'UC', 'UN', 'XX'];

/** An optional quote mark or bullet, an optional line number, then the airline code. */
const AIRLINE_SOURCE =
  '^[^A-Z\\d]{0,8}(?:\\d{1,2}[.) ]{1,3})?([A-Z][A-Z\\d]|\\d[A-Z])[ *]{0,2}';

const SEGMENT_PATTERN = new RegExp(
  [
    AIRLINE_SOURCE,
    '(\\d{1,4})(?: ?[A-Z] ?| )', // flight number and booking class
    `(${DATE_SOURCE})`,
    '(?: (?:[1-7MTWQFJS]|MO|TU|WE|TH|FR|SA|SU))?[ *]{1,3}', // weekday
    '([A-Z]{3})[ /-]?([A-Z]{3})(?:[ *]{1,3}|$)', // airports
    '(?:([A-Z]{2})\\d{1,3}(?:[ *]{1,2}|$))?', // status and seat count
    '(.*)$',
  ].join(''),
);

/** A line resembles a segment if it has a flight and a date, or airports and a status or times. */
const SEGMENT_HINT_PATTERNS = [
  new RegExp(
    `${AIRLINE_SOURCE}(?:\\d{1,5}[A-Z]?|OPEN)\\b.{0,12}\\b\\d{1,2} ?[A-Z]{3}`,
  ),
  /\b[A-Z]{6}[ *]{1,3}(?:(?:[ABDGHKPT]K|H[LNS]|NN|RR|SS)\d|\d{3,4}[AP]? \d{3,4}[AP]?\b)/,
];

function normalizeLine(line: string): string {
  return normalizeDigits(removeDirectionMarks(line).normalize('NFKC'))
    .toUpperCase()
    .replace(/[–—−]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

function formatLocalTime(date: string, minutes: number): string {
  return parseDateValue(date)
    .add(minutes, 'minutes')
    .format('YYYY-MM-DDTHH:mm');
}

function resolveArriveDate(
  departDate: string,
  times: SegmentTimes,
): string | undefined {
  if (!times.arriveDateText) {
    return addDays(departDate, times.dayOffset);
  }
  const date = resolveSegmentDate(times.arriveDateText, {
    earliestDate: addDays(departDate, -1),
    nearDate: departDate,
  });
  return date && countDaysBetween(departDate, date) <= MAX_DAY_OFFSET
    ? date
    : undefined;
}

function parseSegment(
  line: string,
  earliestDate: string,
  nearDate: string,
): ParsedSegment | undefined {
  const match = SEGMENT_PATTERN.exec(line);
  if (!match) {
    return undefined;
  }
  const [
    ,
    airline = '',
    flightDigits,
    dateText = '',
    from = '',
    to = '',
    status = '',
    remainder = '',
  ] = match;
  const flight = { airline, flightNo: String(Number(flightDigits)), from, to };
  const departDate = resolveSegmentDate(dateText, { earliestDate, nearDate });
  if (!departDate || CANCELLED_STATUSES.includes(status)) {
    return undefined;
  }
  const hasTimes = /(?<![A-Z\d])\d{1,2}[:.]?\d{2}/.test(remainder);
  if (!hasTimes) {
    return { ...flight, departAt: null, arriveAt: null };
  }
  const times = parseSegmentTimes(remainder);
  const arriveDate = times && resolveArriveDate(departDate, times);
  if (!times || !arriveDate) {
    return undefined;
  }
  return {
    ...flight,
    departAt: formatLocalTime(departDate, times.departMinutes),
    arriveAt: formatLocalTime(arriveDate, times.arriveMinutes),
  };
}

/**
 * Reads the segment lines of an Amadeus, Sabre or Galileo display, and ignores other booking text.
 * The lines state no year, so each date is taken to be on or after `referenceDate` (`2027-01-09`).
 */
export function parseItinerary(
  text: string,
  referenceDate: string,
): ParsedItinerary {
  const segments: ParsedSegment[] = [];
  const unparsedLines: string[] = [];
  let previousDate = referenceDate;
  for (const pastedLine of text.split(/[\r\n\u2028\u2029]+/)) {
    const line = normalizeLine(pastedLine);
    const segment = parseSegment(line, referenceDate, previousDate);
    if (segment) {
      segments.push(segment);
      previousDate = segment.departAt?.slice(0, 10) ?? previousDate;
    } else if (SEGMENT_HINT_PATTERNS.some(pattern => pattern.test(line))) {
      unparsedLines.push(pastedLine.trim());
    }
  }
  return { segments, unparsedLines };
}
