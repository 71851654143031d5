import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Notice } from '../../components/ui';
import { useFormatters } from '../../libs/format';
import type { TripRequest } from '../../types/api.generated';
import { getRequestPhase } from './requestPhase';

const APPEARANCES = {
  choosing: { icon: 'timer-outline', tone: 'accent' },
  noOffers: { icon: 'tag-off-outline', tone: 'neutral' },
  selected: { icon: 'check-circle-outline', tone: 'success' },
  cancelled: { icon: 'close-circle-outline', tone: 'neutral' },
  left: { icon: 'account-multiple-remove-outline', tone: 'neutral' },
  expired: { icon: 'timer-off-outline', tone: 'neutral' },
} as const;

interface RequestOutcomeProps {
  tripRequest: TripRequest;
  hasOffers: boolean;
}

/** Says how the window ended: as a notice above the offers, or in their place. */
export function RequestOutcome({
  tripRequest,
  hasOffers,
}: RequestOutcomeProps): ReactElement | null {
  const { t } = useTranslation('requestDetail');
  const { formatInstant } = useFormatters();
  const phase = getRequestPhase(tripRequest);

  if (phase === 'open') {
    return null;
  }
  const Presentation = hasOffers ? Notice : EmptyState;
  return (
    <Presentation
      {...APPEARANCES[phase]}
      title={t(`outcome.${phase}.title`)}
      message={t(`outcome.${phase}.message`, {
        deadline: formatInstant(tripRequest.selectionEndsAt),
      })}
    />
  );
}
