import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import { toApiError, type ApiError } from '../../services/apiError';
import type { HttpRequest } from '../../services/http.service';
import type { Session, User } from '../../types/api.generated';
import type { StoreServices } from '../services';
import { signedIn, userUpdated } from '../session.slice';
import type { RootState } from '../store';

type UserQueryFn = (
  data: unknown,
  queryApi: BaseQueryApi,
) => Promise<{ data: User } | { error: ApiError }>;

/** Returns the `queryFn` of a route that responds with the signed-in user. */
export function createUserQueryFn(
  method: HttpRequest['method'],
  url: string,
): UserQueryFn {
  return async (data, { dispatch, extra, getState }) => {
    const { httpClient } = extra as StoreServices;
    const getStoredUser = () => (getState() as RootState).session.user;
    const initialUser = getStoredUser();
    try {
      const user = await httpClient.sendRequest<User>({ method, url, data });
      // A read that overlapped a change may predate it, and would undo it.
      if (method !== 'GET' || getStoredUser() === initialUser) {
        dispatch(userUpdated(user));
      }
      return { data: user };
    } catch (error) {
      return { error: toApiError(error) };
    }
  };
}

/**
 * Returns the `queryFn` of a route that responds with a session. It signs the
 * user in. The tokens go to the keystore and never enter the store.
 */
export function createSessionQueryFn(
  method: HttpRequest['method'],
  url: string,
): UserQueryFn {
  return async (data, { dispatch, extra }) => {
    const { httpClient, tokenStore } = extra as StoreServices;
    try {
      const session = await httpClient.sendRequest<Session>({
        method,
        url,
        data,
      });
      await tokenStore.saveTokens(session);
      dispatch(signedIn(session.user));
      return { data: session.user };
    } catch (error) {
      return { error: toApiError(error) };
    }
  };
}
