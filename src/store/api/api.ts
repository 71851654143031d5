import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { toApiError, type ApiError } from '../../services/apiError';
import type { HttpRequest } from '../../services/http.service';
import type { StoreServices } from '../services';

const baseQuery: BaseQueryFn<HttpRequest, unknown, ApiError> = async (
  request,
  { extra },
) => {
  const { httpClient } = extra as StoreServices;
  try {
    return { data: await httpClient.sendRequest(request) };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

/** Each `*.api.ts` file injects the endpoints of one resource. */
export const api = createApi({
  baseQuery,
  tagTypes: [
    'Agency',
    'AgencyOffer',
    'Booking',
    'CurrentUser',
    'DeletionRequest',
    'Market',
    'Notification',
    'Pool',
    'TripRequest',
  ],
  // A screen shows its cached data in the first frame, then refetches it.
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** The tag id of a resource's lists. A single resource is tagged with its own id. */
export const LIST = 'LIST';
