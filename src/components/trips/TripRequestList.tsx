import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useListTripRequestsInfiniteQuery } from '../../store/api/tripRequests.api';
import { useLiveRefetch, useUserRoom } from '../../store/hooks';
import type {
  RealtimeEventType,
  TripRequestScope,
} from '../../types/api.generated';
import { PagedList } from '../data';
import { FLOATING_BUTTON_INSET } from '../ui';
import { DestinationCardSkeleton } from './DestinationCard';
import { TripRequestCard } from './TripRequestCard';

const LIST_EVENT_TYPES: RealtimeEventType[] = [
  'offer.created',
  'offer.updated',
  'offer.withdrawn',
  'pool.updated',
  'request.closed',
  'request.created',
  'request.updated',
];

interface TripRequestListProps {
  scope: TripRequestScope;
  emptyState: ReactElement;
  /** Hidden while the list is empty, because `emptyState` has its own action. */
  floatingButton: ReactElement;
}

/** The signed-in traveller's requests, kept current by their user room. */
export function TripRequestList({
  scope,
  emptyState,
  floatingButton,
}: TripRequestListProps): ReactElement {
  const query = useListTripRequestsInfiniteQuery({ scope });
  useLiveRefetch(query, useUserRoom(), LIST_EVENT_TYPES);
  const isEmpty = query.currentData?.pages[0]?.items.length === 0;

  return (
    <>
      <PagedList
        key={scope}
        query={query}
        getKey={tripRequest => tripRequest.id}
        renderItem={tripRequest => (
          <TripRequestCard tripRequest={tripRequest} />
        )}
        itemSkeleton={<DestinationCardSkeleton />}
        emptyState={emptyState}
        contentContainerStyle={!isEmpty && styles.content}
      />
      {!isEmpty && floatingButton}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_INSET },
});
