import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../libs/format';
import { useServerTime } from '../../store/hooks';
import { Badge } from '../ui';

const TICK_INTERVAL_MS = 15_000;
const URGENT_THRESHOLD_MS = 6 * 60 * 60 * 1000;

/** The time left to make or revise an offer, by the server's clock. */
export function DeadlineBadge({
  windowEndsAt,
}: {
  windowEndsAt: string;
}): ReactElement {
  const { t } = useTranslation('market');
  const { formatRemainingTime } = useFormatters();
  const remainingMs =
    Date.parse(windowEndsAt) - useServerTime(TICK_INTERVAL_MS);

  if (remainingMs <= 0) {
    return <Badge icon="lock-outline" label={t('closed')} />;
  }
  return (
    <Badge
      icon="timer-outline"
      tone={remainingMs < URGENT_THRESHOLD_MS ? 'danger' : 'neutral'}
      label={formatRemainingTime(remainingMs)}
    />
  );
}
