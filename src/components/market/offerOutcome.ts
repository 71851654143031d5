import { getOfferState, type OfferState } from '../../libs/offers';
import type { Tone } from '../../libs/theme';
import type { AgencyOffer } from '../../types/api.generated';
import type { IconName } from '../ui';

type OfferOutcome = OfferState | 'revised';

export const OUTCOME_STYLES: Record<
  OfferOutcome,
  { tone: Tone; icon: IconName }
> = {
  live: { tone: 'info', icon: 'access-point' },
  revised: { tone: 'info', icon: 'access-point' },
  selected: { tone: 'success', icon: 'check-circle' },
  lost: { tone: 'neutral', icon: 'close-circle-outline' },
  withdrawn: { tone: 'neutral', icon: 'undo' },
  expired: { tone: 'neutral', icon: 'timer-off-outline' },
};

/** A pool's offer stays live after a member selects it, but its agency sees it as selected. */
export function getOfferOutcome({
  offer,
  bookingIds,
}: AgencyOffer): OfferOutcome {
  if (bookingIds.length > 0) {
    return 'selected';
  }
  const state = getOfferState(offer);
  return state === 'live' && offer.status === 'revised' ? 'revised' : state;
}
