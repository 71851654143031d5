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
import { OpenPoolList } from './OpenPoolList';
import { PoolFilterChips, type PoolFilters } from './PoolFilterChips';

const SECTIONS = ['open', 'own'] as const;

export function PoolsScreen({
  navigation,
}: TabScreenProps<'Pools'>): ReactElement {
  const { t } = useTranslation('pools');
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('open');
  const [filters, setFilters] = useState<PoolFilters>({});

  function startPool(): void {
    const { origin, destination } = filters;
    navigation.navigate('NewRequest', {
      prefill: {
        privacy: 'pool',
        ...(origin && { origin }),
        ...(destination && { destination }),
      },
    });
  }

  const startAction = {
    label: t('start'),
    icon: 'plus',
    onPress: startPool,
  } as const;

  return (
    <Screen>
      <Header
        title={t('title')}
        end={<NotificationBell />}
        hasDivider={false}
      />
      <UnderlineTabs
        tabs={SECTIONS.map(value => ({ value, label: t(`tabs.${value}`) }))}
        value={section}
        onChange={setSection}
      />
      {section === 'open' ? (
        <>
          <PoolFilterChips filters={filters} onChange={setFilters} />
          <OpenPoolList
            filters={filters}
            startAction={startAction}
            onClearFilters={() => setFilters({})}
          />
        </>
      ) : (
        <TripRequestList
          scope="pooled"
          floatingButton={<FloatingButton {...startAction} />}
          emptyState={
            <EmptyState
              icon="account-group-outline"
              title={t('empty.own.title')}
              message={t('empty.own.message')}
              action={{
                label: t('empty.own.action'),
                onPress: () => setSection('open'),
              }}
            />
          }
        />
      )}
    </Screen>
  );
}
