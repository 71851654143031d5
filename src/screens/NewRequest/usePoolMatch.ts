import { skipToken } from '@reduxjs/toolkit/query';
import { getMonth } from '../../components/calendar/calendarMonths';
import type { TripValues } from '../../components/tripForm/tripValues';
import { useFindMatchingPoolQuery } from '../../store/api/pools.api';
import type { Pool } from '../../types/api.generated';

/** What posting the trip would do. */
export type PoolMatch =
  | { status: 'private' | 'loading' | 'newPool' | 'alreadyMember' }
  | { status: 'failed'; retry: () => void }
  | { status: 'openPool'; pool: Pool };

export function usePoolMatch({
  privacy,
  origin,
  destination,
  departDate,
  cabin,
  tripType,
}: TripValues): PoolMatch {
  const {
    currentData: pool,
    isError,
    isFetching,
    refetch,
  } = useFindMatchingPoolQuery(
    privacy === 'pool'
      ? { origin, destination, month: getMonth(departDate), cabin, tripType }
      : skipToken,
  );

  if (privacy === 'private') {
    return { status: 'private' };
  }
  if (pool === undefined) {
    return isError && !isFetching
      ? { status: 'failed', retry: refetch }
      : { status: 'loading' };
  }
  if (pool === null) {
    return { status: 'newPool' };
  }
  return pool.ownRequestId
    ? { status: 'alreadyMember' }
    : { status: 'openPool', pool };
}
