import { parseDateValue } from '../../../libs/format';
import type { ParsedSegment } from '../../../libs/itinerary/parseItinerary';
import type { SegmentInput } from '../../../types/api.generated';
import type { RequestedLeg } from './segments';

/** Without times, only a departure from the trip's destination is known to follow a stay. */
function getGapMs(
  previous: ParsedSegment,
  next: ParsedSegment,
  destination: string,
): number {
  if (previous.arriveAt && next.departAt) {
    return parseDateValue(next.departAt).diff(
      parseDateValue(previous.arriveAt),
    );
  }
  return next.from === destination ? Infinity : 0;
}

function findReturnIndex(
  segments: ParsedSegment[],
  destination: string,
): number {
  if (segments[0]?.from === destination) {
    return 0;
  }
  if (segments.length === 1 || segments.at(-1)?.to === destination) {
    return segments.length;
  }
  const gaps = segments.map((segment, index) => {
    const previous = segments[index - 1];
    return previous ? getGapMs(previous, segment, destination) : -Infinity;
  });
  return gaps.indexOf(Math.max(...gaps));
}

/**
 * Starts the return leg after the longest gap between flights, unless the segments only lead to
 * the trip's destination or only leave from it.
 */
export function assignLegs(
  segments: ParsedSegment[],
  requestedLegs: RequestedLeg[],
): SegmentInput[] {
  const returnLeg = requestedLegs.find(leg => leg.direction === 'return');
  const returnIndex = returnLeg
    ? findReturnIndex(segments, returnLeg.from)
    : segments.length;
  return segments.map((segment, index) => ({
    ...segment,
    leg: index < returnIndex ? 'outbound' : 'return',
    departAt: segment.departAt ?? '',
    arriveAt: segment.arriveAt ?? '',
  }));
}
