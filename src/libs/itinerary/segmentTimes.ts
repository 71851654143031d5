import { DATE_SOURCE } from './segmentDates';

export interface SegmentTimes {
  /** Minutes after local midnight. */
  departMinutes: number;
  arriveMinutes: number;
  dayOffset: number;
  /** The arrival date, such as `18JUN`, where the line states one. */
  arriveDateText?: string;
}

/** A first time that is longer before the second is not a check-in time. */
const MAX_CHECK_IN_MINUTES = 4 * 60;
const DAY_MINUTES = 24 * 60;

/** Galileo writes the change of day before the arrival time. */
const DAY_OFFSET_BY_MARKER: Record<string, number> = {
  '#': 1,
  '+': 1,
  '*': 2,
  '-': -1,
};

function createTimesPattern(timeSource: string): RegExp {
  return new RegExp(
    [
      `^(?:(${timeSource}) )?`, // check-in time
      '(?:[A-Z\\d]{1,2} )?', // terminal
      `(${timeSource})`, // departure
      '(?! - \\d{2}:?\\d{2})', // a hyphen that may be a range rather than a day marker
      '(?:( ?[#+*]| -) ?| |(?<=[A-Z]))', // day marker; only 12-hour times may be joined
      `(${timeSource})`, // arrival
      '(?: ?([-+#¥‡][1-3]))?', // day offset
      `(?: (${DATE_SOURCE}))?`, // arrival date
      '(?= |/|$)(?! [-+#¥‡]| \\d{1,2}[A-Z]{3}\\b)', // no unread offset or date may follow
    ].join(''),
  );
}

const TIMES_PATTERNS = [
  '\\d{2}:?\\d{2}',
  '\\d{1,2}:?\\d{2}(?:AM|PM|[APNM])',
].map(createTimesPattern);

/** Reads `2255`, `950P`, `1200N` (noon) or `1200M` (midnight) as minutes after midnight. */
function parseTime(timeText: string): number | undefined {
  const digits = timeText.replace(/\D/g, '');
  const hours = Number(digits.slice(0, -2));
  const minutes = Number(digits.slice(-2));
  const period = /[A-Z]/.exec(timeText)?.[0];
  if (minutes > 59) {
    return undefined;
  }
  if (period === undefined) {
    return Number(digits) <= 2400 ? hours * 60 + minutes : undefined;
  }
  const isValid =
    period === 'A' || period === 'P'
      ? hours >= 1 && hours <= 12
      : digits === '1200';
  const periodHours = period === 'P' || period === 'N' ? 12 : 0;
  return isValid ? ((hours % 12) + periodHours) * 60 + minutes : undefined;
}

function isCheckInTime(timeText: string, departMinutes: number): boolean {
  const minutes = parseTime(timeText);
  return (
    minutes !== undefined &&
    (departMinutes - minutes + DAY_MINUTES) % DAY_MINUTES <=
      MAX_CHECK_IN_MINUTES
  );
}

/** Reads the part of a normalized segment line that follows its status code. */
export function parseSegmentTimes(text: string): SegmentTimes | undefined {
  const match = TIMES_PATTERNS.map(pattern => pattern.exec(text)).find(Boolean);
  if (!match) {
    return undefined;
  }
  const [
    ,
    checkInText,
    departText = '',
    marker = '',
    arriveText = '',
    offsetText,
    arriveDateText,
  ] = match;
  const departMinutes = parseTime(departText);
  const arriveMinutes = parseTime(arriveText);
  if (departMinutes === undefined || arriveMinutes === undefined) {
    return undefined;
  }
  if (checkInText && !isCheckInTime(checkInText, departMinutes)) {
    return undefined;
  }
  const dayOffset = offsetText
    ? Number(offsetText.replace(/[#¥‡]/, '+'))
    : DAY_OFFSET_BY_MARKER[marker.trim()] ?? 0;
  return { departMinutes, arriveMinutes, dayOffset, arriveDateText };
}
