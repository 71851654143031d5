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

/** Puts outbound segments before return segments, and keeps the order within each leg. */
export function sortByLeg(segments: SegmentInput[]): SegmentInput[] {
  return [
    ...segments.filter(segment => segment.leg === 'outbound'),
    ...segments.filter(segment => segment.leg === 'return'),
  ];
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
