import type {
  LegDirection,
  MarketItemDetail,
  SegmentInput,
} from '../../../types/api.generated';

/** The route and date that the traveller asked for in one direction. */
export interface RequestedLeg {
  direction: LegDirection;
  from: string;
  to: string;
  date: string;
}

/** A pool may always have a return leg, and takes its dates from its first members. */
export function getRequestedLegs({
  item,
  members,
}: MarketItemDetail): RequestedLeg[] {
  const trips = item.trip ? [item.trip] : members.map(member => member.trip);
  const departDate = trips[0]?.departDate ?? '';
  const returnDate = trips.find(trip => trip.returnDate)?.returnDate;
  const legs: RequestedLeg[] = [
    {
      direction: 'outbound',
      from: item.origin,
      to: item.destination,
      date: departDate,
    },
  ];
  if (returnDate || item.pool) {
    legs.push({
      direction: 'return',
      from: item.destination,
      to: item.origin,
      date: returnDate ?? departDate,
    });
  }
  return legs;
}

export function hasTimes(segment: SegmentInput): boolean {
  return segment.departAt !== '' && segment.arriveAt !== '';
}

export function hasLeg(
  segments: SegmentInput[],
  direction: LegDirection,
): boolean {
  return segments.some(segment => segment.leg === direction);
}

/** A part of a requested leg that no segment covers. */
export interface RouteGap {
  from: string;
  to: string;
  /** The segment that lands at `from`. */
  previous: SegmentInput | undefined;
}

/** Returns the last gap in `requestedLeg`, or `undefined` if `segments` connect its airports. */
export function findRouteGap(
  requestedLeg: RequestedLeg,
  segments: SegmentInput[],
): RouteGap | undefined {
  const legSegments = segments.filter(
    segment => segment.leg === requestedLeg.direction,
  );
  return [undefined, ...legSegments]
    .map((previous, nextIndex) => ({
      from: previous?.to ?? requestedLeg.from,
      to: legSegments[nextIndex]?.from ?? requestedLeg.to,
      previous,
    }))
    .filter(({ from, to }) => from !== to)
    .at(-1);
}

/** Puts outbound segments before return segments, and keeps the order within each leg. */
export function sortByLeg(segments: SegmentInput[]): SegmentInput[] {
  return [
    ...segments.filter(segment => segment.leg === 'outbound'),
    ...segments.filter(segment => segment.leg === 'return'),
  ];
}

/** Adds `segment` before the flight that it connects to, or else at the end of its leg. */
export function insertSegment(
  segments: SegmentInput[],
  segment: SegmentInput,
): SegmentInput[] {
  const nextIndex = segments.findIndex(
    ({ leg, from }) => leg === segment.leg && from === segment.to,
  );
  const index = nextIndex === -1 ? segments.length : nextIndex;
  return [...segments.slice(0, index), segment, ...segments.slice(index)];
}

/** Replaces the legs that `pastedSegments` cover, so that each leg can be pasted separately. */
export function replaceLegs(
  segments: SegmentInput[],
  pastedSegments: SegmentInput[],
): SegmentInput[] {
  const keptSegments = segments.filter(
    segment => !hasLeg(pastedSegments, segment.leg),
  );
  return sortByLeg([...keptSegments, ...pastedSegments]);
}
