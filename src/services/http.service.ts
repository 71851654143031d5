import axios, { isAxiosError, type AxiosResponse } from 'axios';
import type { Session } from '../types/api.generated';
import { toApiError } from './apiError';
import type { TokenStore } from './token.service';

/** For an upload, this is the longest time without progress. */
const REQUEST_TIMEOUT_MS = 15_000;

export interface HttpRequest {
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  params?: object;
  data?: unknown;
  idempotencyKey?: string;
  /** Receives the completed fraction, from 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
}

export interface HttpClient {
  /** Resolves to the response body, or rejects with an `ApiError`. */
  sendRequest<Body>(request: HttpRequest): Promise<Body>;
  getAccessToken(): Promise<string | null>;
  /**
   * Resolves to a replacement for `rejectedToken`, or to `null` if the session
   * has ended. Rejects with an `ApiError` if the server is unreachable.
   */
  refreshAccessToken(rejectedToken: string): Promise<string | null>;
}

interface HttpClientOptions {
  baseUrl: string;
  tokenStore: TokenStore;
  timeoutMs?: number;
  onSessionExpired: () => void;
  onServerTime: (serverTimeMs: number) => void;
}

export function createHttpClient({
  baseUrl,
  tokenStore,
  timeoutMs = REQUEST_TIMEOUT_MS,
  onSessionExpired,
  onServerTime,
}: HttpClientOptions): HttpClient {
  let pendingRefresh: Promise<void> | undefined;

  function reportServerTime(response: AxiosResponse | undefined): void {
    const serverTime = response?.headers['x-server-time'];
    if (serverTime) {
      onServerTime(Date.parse(serverTime));
    }
  }

  async function sendOnce<Body>(
    { idempotencyKey, onUploadProgress, ...request }: HttpRequest,
    accessToken: string | null,
  ): Promise<Body> {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    let timeoutId = setTimeout(abortRequest, timeoutMs);
    try {
      const response = await axios.request<Body>({
        ...request,
        baseURL: baseUrl,
        signal: controller.signal,
        headers: {
          Authorization: accessToken ? `Bearer ${accessToken}` : undefined,
          'Idempotency-Key': idempotencyKey,
        },
        onUploadProgress:
          onUploadProgress &&
          (({ progress }) => {
            clearTimeout(timeoutId);
            timeoutId = setTimeout(abortRequest, timeoutMs);
            onUploadProgress(progress ?? 0);
          }),
      });
      reportServerTime(response);
      return response.data;
    } catch (error) {
      reportServerTime(isAxiosError(error) ? error.response : undefined);
      throw toApiError(error);
    } finally {
      clearTimeout(timeoutId);
    }
  }

  async function getAccessToken(): Promise<string | null> {
    return (await tokenStore.getTokens())?.accessToken ?? null;
  }

  /** Resolves to `null` if the server refuses `refreshToken`. */
  async function fetchSession(refreshToken: string): Promise<Session | null> {
    try {
      return await sendOnce<Session>(
        { url: '/auth/refresh', method: 'POST', data: { refreshToken } },
        null,
      );
    } catch (error) {
      if (toApiError(error).code === 'unauthenticated') {
        return null;
      }
      throw error;
    }
  }

  async function rotateTokens(refreshToken: string): Promise<void> {
    const session = await fetchSession(refreshToken);
    const currentTokens = await tokenStore.getTokens();
    if (currentTokens?.refreshToken !== refreshToken) {
      return; // The user signed out or in while the call was in flight.
    }
    if (session) {
      await tokenStore.saveTokens(session);
    } else {
      await tokenStore.clearTokens();
      onSessionExpired();
    }
  }

  async function refreshAccessToken(
    rejectedToken: string,
  ): Promise<string | null> {
    const tokens = await tokenStore.getTokens();
    if (tokens?.accessToken === rejectedToken) {
      pendingRefresh ??= rotateTokens(tokens.refreshToken).finally(() => {
        pendingRefresh = undefined;
      });
      await pendingRefresh;
    }
    return getAccessToken();
  }

  async function sendRequest<Body>(request: HttpRequest): Promise<Body> {
    const accessToken = await getAccessToken();
    try {
      return await sendOnce<Body>(request, accessToken);
    } catch (error) {
      if (!accessToken || toApiError(error).code !== 'unauthenticated') {
        throw error;
      }
      const refreshedToken = await refreshAccessToken(accessToken);
      if (!refreshedToken) {
        throw error;
      }
      return sendOnce<Body>(request, refreshedToken);
    }
  }

  return { sendRequest, getAccessToken, refreshAccessToken };
}
