import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Skeleton } from '../../components/ui';
import { useFormatters } from '../../libs/format';
import { radius } from '../../libs/theme';
import { useServerTime } from '../../store/hooks';
import type { PoolMatch } from './usePoolMatch';

const MINUTE_MS = 60_000;
const WINDOW_DURATION_MS = 48 * 60 * MINUTE_MS;

interface WindowNoticeProps {
  poolMatch: PoolMatch;
  onChoosePrivate: () => void;
}

/** Says when offers will close, before the traveller commits. */
export function WindowNotice({
  poolMatch,
  onChoosePrivate,
}: WindowNoticeProps): ReactElement {
  const { t } = useTranslation(['newRequest', 'common']);
  const { formatInstant, formatPoolSummary } = useFormatters();
  const privateWindowEndsAt = new Date(
    useServerTime(MINUTE_MS) + WINDOW_DURATION_MS,
  ).toISOString();
  const privateAction = {
    label: t('review.postPrivately'),
    onPress: onChoosePrivate,
  };

  switch (poolMatch.status) {
    case 'private':
      return (
        <Notice
          icon="timer-outline"
          title={t('review.closesAt', {
            time: formatInstant(privateWindowEndsAt),
          })}
          message={t('review.privateMessage')}
        />
      );
    case 'loading':
      return <Skeleton height={84} borderRadius={radius.field} />;
    case 'failed':
      return (
        <Notice
          tone="danger"
          message={t('review.poolUnknown')}
          action={{ label: t('common:retry'), onPress: poolMatch.retry }}
        />
      );
    case 'newPool':
      return (
        <Notice
          tone="info"
          icon="account-group"
          title={t('review.newPoolTitle')}
          message={t('review.newPoolMessage')}
        />
      );
    case 'alreadyMember':
      return (
        <Notice
          tone="accent"
          title={t('review.alreadyMemberTitle')}
          message={t('review.alreadyMemberMessage')}
          action={privateAction}
        />
      );
    case 'openPool':
      return (
        <Notice
          tone="info"
          icon="account-group"
          title={t('review.matchingPoolTitle')}
          message={t('review.matchingPoolMessage', {
            summary: formatPoolSummary(poolMatch.pool),
            time: formatInstant(poolMatch.pool.windowEndsAt),
          })}
          action={privateAction}
        />
      );
  }
}
