import type { Booking, BookingStatus } from '../../../types/api.generated';
import { hasEntry } from '../timeline';

export type StepState = 'done' | 'current' | 'upcoming' | 'cancelled';

export interface StatusStep {
  name: 'selected' | BookingStatus;
  state: StepState;
}

const STEP_NAMES = [
  'selected',
  'awaiting_payment',
  'paid',
  'ticketed',
] as const;
const COMPLETABLE_STEP_NAMES = ['selected', 'paid', 'ticketed'] as const;

/** A cancelled booking shows the steps that it completed, then its cancellation. */
export function getStatusSteps(booking: Booking): StatusStep[] {
  const { status } = booking;
  if (status === 'cancelled') {
    const doneSteps = COMPLETABLE_STEP_NAMES.filter(name =>
      hasEntry(booking, name),
    ).map((name): StatusStep => ({ name, state: 'done' }));
    return [...doneSteps, { name: 'cancelled', state: 'cancelled' }];
  }
  return STEP_NAMES.map((name, index) => {
    if (index > STEP_NAMES.indexOf(status)) {
      return { name, state: 'upcoming' };
    }
    const isCurrent = name === status && status === 'awaiting_payment';
    return { name, state: isCurrent ? 'current' : 'done' };
  });
}
