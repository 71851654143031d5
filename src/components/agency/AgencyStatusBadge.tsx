import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../libs/theme';
import type { AgencyStatus } from '../../types/api.generated';
import { Badge, type IconName } from '../ui';

const BADGE_PROPS: Record<AgencyStatus, { icon: IconName; tone: Tone }> = {
  pending: { icon: 'timer-sand', tone: 'accent' },
  verified: { icon: 'check-decagram', tone: 'info' },
  rejected: { icon: 'close-circle-outline', tone: 'danger' },
  suspended: { icon: 'pause-circle-outline', tone: 'danger' },
};

export function AgencyStatusBadge({
  status,
}: {
  status: AgencyStatus;
}): ReactElement {
  const { t } = useTranslation('agency');
  return <Badge label={t(`status.${status}`)} {...BADGE_PROPS[status]} />;
}
