import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AgencyStatusView } from '../../components/agency';
import { NotificationBell } from '../../components/notifications';
import { Header, Screen } from '../../components/ui';
import { useCurrentUser } from '../../store/hooks';
import { MarketList } from './MarketList';

export function MarketScreen(): ReactElement {
  const { t } = useTranslation('market');
  const isVerified = useCurrentUser().agency?.status === 'verified';

  return (
    <Screen>
      <Header
        title={t('title')}
        end={<NotificationBell />}
        hasDivider={!isVerified}
      />
      {isVerified ? <MarketList /> : <AgencyStatusView />}
    </Screen>
  );
}
