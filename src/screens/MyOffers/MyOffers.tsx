import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/data';
import { MarketItemCardSkeleton } from '../../components/market';
import { NotificationBell } from '../../components/notifications';
import {
  EmptyState,
  Header,
  Screen,
  UnderlineTabs,
  type IconName,
} from '../../components/ui';
import type { TabScreenProps } from '../../navigation/routes';
import { useRefetchOnFocus } from '../../navigation/useRefetchOnFocus';
import {
  AGENCY_OFFER_EVENTS,
  useListAgencyOffersInfiniteQuery,
} from '../../store/api/agencyOffers.api';
import { useLiveRefetch, useUserRoom } from '../../store/hooks';
import type { OfferScope } from '../../types/api.generated';
import { AgencyOfferCard } from './AgencyOfferCard';

const SCOPES: OfferScope[] = ['live', 'selected', 'ended'];
const SCOPE_ICONS: Record<OfferScope, IconName> = {
  live: 'tag-multiple-outline',
  selected: 'trophy-outline',
  ended: 'history',
};

export function MyOffersScreen({
  navigation,
}: TabScreenProps<'MyOffers'>): ReactElement {
  const { t } = useTranslation('myOffers');
  const [scope, setScope] = useState<OfferScope>('live');
  const query = useListAgencyOffersInfiniteQuery({ scope });
  useLiveRefetch(query, useUserRoom(), AGENCY_OFFER_EVENTS);
  useRefetchOnFocus(query.refetch);

  return (
    <Screen>
      <Header
        title={t('title')}
        end={<NotificationBell />}
        hasDivider={false}
      />
      <UnderlineTabs
        tabs={SCOPES.map(value => ({ value, label: t(`scope.${value}`) }))}
        value={scope}
        onChange={setScope}
      />
      <PagedList
        key={scope}
        query={query}
        getKey={({ offer }) => offer.id}
        renderItem={agencyOffer => (
          <AgencyOfferCard agencyOffer={agencyOffer} />
        )}
        itemSkeleton={<MarketItemCardSkeleton />}
        emptyState={
          <EmptyState
            icon={SCOPE_ICONS[scope]}
            title={t(`empty.${scope}.title`)}
            message={t(`empty.${scope}.message`)}
            action={{
              label: t('browseMarket'),
              onPress: () => navigation.navigate('Market'),
            }}
          />
        }
      />
    </Screen>
  );
}
