import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationBell } from '../../components/notifications';
import { Header, Screen } from '../../components/ui';
import { MarketList } from './MarketList';

export function MarketScreen(): ReactElement {
  const { t } = useTranslation('market');

  return (
    <Screen>
      <Header
        title={t('title')}
        end={<NotificationBell />}
        hasDivider={false}
      />
      <MarketList />
    </Screen>
  );
}
