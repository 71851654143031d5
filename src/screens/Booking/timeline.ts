import type { PartyRole } from '../../components/bookings';
import type {
  Booking,
  TimelineEntry,
  TimelineEntryType,
} from '../../types/api.generated';

export function findLastEntry(
  { timeline }: Booking,
  type: TimelineEntryType,
): TimelineEntry | undefined {
  return timeline.filter(entry => entry.type === type).at(-1);
}

export function hasEntry(
  { timeline }: Booking,
  type: TimelineEntryType,
): boolean {
  return timeline.some(entry => entry.type === type);
}

/** Returns the translation key of an entry's actor, as seen by `viewerRole`. */
export function getActorKey(
  { actorRole }: TimelineEntry,
  viewerRole: PartyRole,
): PartyRole | 'self' {
  if (actorRole === viewerRole) {
    return 'self';
  }
  return actorRole === 'agent' ? 'agent' : 'traveller';
}

export function isAwaitingTickets({ status }: Booking): boolean {
  return status === 'awaiting_payment' || status === 'paid';
}
