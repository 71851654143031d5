import type { ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { QueryView } from '../../components/data';
import { Screen } from '../../components/ui';
import type { StackScreenProps } from '../../navigation/routes';
import { selectListedTripRequest } from '../../store/api/tripRequests.api';
import { useAppSelector } from '../../store/hooks';
import { useLiveTripRequest } from '../../store/hooks/useLiveTripRequest';
import { OfferList } from './OfferList';
import { OfferListSkeleton } from './OfferListSkeleton';
import { TopBar } from './TopBar';
import { TripHero } from './TripHero';

export function RequestDetailScreen({
  route,
}: StackScreenProps<'RequestDetail'>): ReactElement {
  const { requestId } = route.params;
  const query = useLiveTripRequest(requestId);
  const listedRequest = useAppSelector(state =>
    selectListedTripRequest(state, requestId),
  );
  const scrollOffset = useSharedValue(0);

  return (
    <Screen edges={[]}>
      <TopBar
        tripRequest={query.currentData?.tripRequest}
        scrollOffset={scrollOffset}
      />
      {!query.currentData && <TripHero trip={listedRequest} />}
      <QueryView query={query} skeleton={<OfferListSkeleton />}>
        {data => (
          <OfferList {...data} query={query} scrollOffset={scrollOffset} />
        )}
      </QueryView>
    </Screen>
  );
}
