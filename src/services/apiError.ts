import { AxiosError, isAxiosError, isCancel } from 'axios';
import type { FieldError, Problem, ProblemCode } from '../types/api.generated';

export type ApiErrorCode = ProblemCode | 'network' | 'timeout';

/** A failed call. It is a plain object, so that the store can hold it. */
export interface ApiError {
  code: ApiErrorCode;
  fieldErrors: FieldError[];
  limit?: number;
  retryAfterSeconds?: number;
}

/** Converts any thrown value. An `ApiError` is returned unchanged. */
export function toApiError(error: unknown): ApiError {
  if (isApiError(error)) {
    return error;
  }
  if (!isAxiosError<Partial<Problem> | undefined>(error)) {
    return { code: 'internal', fieldErrors: [] };
  }
  if (!error.response) {
    return { code: isTimeout(error) ? 'timeout' : 'network', fieldErrors: [] };
  }
  const { data: problem, headers } = error.response;
  return {
    // A response without a code comes from a proxy that cannot reach the server.
    code: problem?.code ?? 'unavailable',
    fieldErrors: problem?.errors ?? [],
    limit: problem?.limit,
    retryAfterSeconds: Number(headers['retry-after']) || undefined,
  };
}

function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'fieldErrors' in error;
}

/** The HTTP client aborts a call only when its timeout elapses. */
function isTimeout(error: AxiosError): boolean {
  return error.code === AxiosError.ETIMEDOUT || isCancel(error);
}
