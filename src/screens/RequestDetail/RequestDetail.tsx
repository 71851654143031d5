import type { ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { QueryView } from '../../components/data';
import { Screen } from '../../components/ui';
import type { StackScreenProps } from '../../navigation/routes';
import { useLiveTripRequest } from '../../store/hooks/useLiveTripRequest';
import { OfferList } from './OfferList';
import { OfferListSkeleton } from './OfferListSkeleton';
import { TopBar } from './TopBar';
import { TripHero } from './TripHero';

export function RequestDetailScreen({
  route,
}: StackScreenProps<'RequestDetail'>): ReactElement {
  const query = useLiveTripRequest(route.params.requestId);
  const scrollOffset = useSharedValue(0);

  return (
    <Screen edges={[]}>
      <TopBar
        tripRequest={query.currentData?.tripRequest}
        scrollOffset={scrollOffset}
      />
      {!query.currentData && <TripHero />}
      <QueryView query={query} skeleton={<OfferListSkeleton />}>
        {data => (
          <OfferList {...data} query={query} scrollOffset={scrollOffset} />
        )}
      </QueryView>
    </Screen>
  );
}
