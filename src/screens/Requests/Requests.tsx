import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationBell } from '../../components/notifications';
import { TripRequestList } from '../../components/trips/TripRequestList';
import {
  EmptyState,
  FloatingButton,
  Header,
  Screen,
  UnderlineTabs,
} from '../../components/ui';
import type { TabScreenProps } from '../../navigation/routes';
import { NoActiveRequests } from './NoActiveRequests';

const SCOPES = ['active', 'past'] as const;

export function RequestsScreen({
  navigation,
}: TabScreenProps<'Requests'>): ReactElement {
  const { t } = useTranslation('requests');
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('active');
  const newRequestAction = {
    label: t('newRequest'),
    icon: 'plus',
    onPress: () => navigation.navigate('NewRequest'),
  } as const;

  return (
    <Screen>
      <Header
        title={t('title')}
        end={<NotificationBell />}
        hasDivider={false}
      />
      <UnderlineTabs
        tabs={SCOPES.map(value => ({ value, label: t(`scopes.${value}`) }))}
        value={scope}
        onChange={setScope}
      />
      <TripRequestList
        scope={scope}
        floatingButton={<FloatingButton {...newRequestAction} />}
        emptyState={
          scope === 'active' ? (
            <NoActiveRequests action={newRequestAction} />
          ) : (
            <EmptyState
              icon="history"
              title={t('empty.past.title')}
              message={t('empty.past.message')}
              action={newRequestAction}
            />
          )
        }
      />
    </Screen>
  );
}
