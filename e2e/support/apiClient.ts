import type { Problem, Session } from '../../src/types/api.generated';
import { API_URL } from './environment';

export interface Credentials {
  email: string;
  password: string;
}

type ApiCall = <Result = unknown>(
  path: string,
  body?: object,
) => Promise<Result>;

/** Each method resolves to the response's JSON and rejects with `ApiError`. */
export type ApiClient = Record<
  'get' | 'post' | 'put' | 'patch' | 'delete',
  ApiCall
>;

export class ApiError extends Error {
  readonly status: number;
  readonly code: Problem['code'];

  constructor(method: string, path: string, problem: Problem) {
    super(`${method} ${path} failed: ${JSON.stringify(problem)}`);
    this.status = problem.status;
    this.code = problem.code;
  }
}

type SendRequest = (
  method: string,
  path: string,
  body?: object,
) => Promise<Response>;

export const anonymousApi = createApiClient(sendRequest);

export function signIn({ email, password }: Credentials): Promise<Session> {
  return anonymousApi.post<Session>('/auth/login', { email, password });
}

/** Signs in again when `accessToken` expires, as it does after `advanceClock`. */
export function createAuthorizedApi(
  credentials: Credentials,
  accessToken?: string,
): ApiClient {
  return createApiClient(async (method, path, body) => {
    const response = await sendRequest(method, path, body, accessToken);
    if (response.status !== 401) {
      return response;
    }
    accessToken = (await signIn(credentials)).accessToken;
    return sendRequest(method, path, body, accessToken);
  });
}

function createApiClient(send: SendRequest): ApiClient {
  const createCall =
    (method: string): ApiCall =>
    async (path, body) => {
      const response = await send(method, path, body);
      const result = JSON.parse((await response.text()) || 'null');
      if (!response.ok) {
        throw new ApiError(method, path, result);
      }
      return result;
    };
  return {
    get: createCall('GET'),
    post: createCall('POST'),
    put: createCall('PUT'),
    patch: createCall('PATCH'),
    delete: createCall('DELETE'),
  };
}

function sendRequest(
  method: string,
  path: string,
  body?: object,
  accessToken?: string,
): Promise<Response> {
  const headers = new Headers();
  if (accessToken) {
    headers.set('Authorization', `Bearer ${accessToken}`);
  }
  if (body === undefined || body instanceof FormData) {
    return fetch(API_URL + path, { method, headers, body });
  }
  headers.set('Content-Type', 'application/json');
  return fetch(API_URL + path, { method, headers, body: JSON.stringify(body) });
}
