import type { ApiError, ApiErrorCode } from './apiError';
import { DownloadError } from './fileCache.service';
import type {
  CachedFile,
  DownloadOptions,
  FileCache,
  RemoteFile,
} from './fileCache.service';
import type { HttpClient } from './http.service';

const ERROR_CODES_BY_STATUS: Record<number, ApiErrorCode> = {
  401: 'unauthenticated',
  403: 'forbidden',
  404: 'not_found',
};

interface DownloadServices {
  fileCache: Pick<FileCache, 'download'>;
  httpClient: Pick<HttpClient, 'getAccessToken' | 'refreshAccessToken'>;
}

/**
 * Downloads `file` as the signed-in user, refreshing an expired access token
 * once. A failed transfer rejects with an `ApiError`.
 */
export async function downloadFile(
  { fileCache, httpClient }: DownloadServices,
  file: RemoteFile,
  options: Omit<DownloadOptions, 'accessToken'>,
): Promise<CachedFile> {
  const downloadWithToken = (accessToken: string) =>
    fileCache.download(file, { ...options, accessToken }).catch(error => {
      throw error instanceof DownloadError
        ? convertDownloadError(error)
        : error;
    });

  const accessToken = (await httpClient.getAccessToken()) ?? '';
  try {
    return await downloadWithToken(accessToken);
  } catch (error) {
    const refreshedToken =
      (error as ApiError).code === 'unauthenticated' &&
      (await httpClient.refreshAccessToken(accessToken));
    if (!refreshedToken) {
      throw error;
    }
    return downloadWithToken(refreshedToken);
  }
}

function convertDownloadError({
  failure,
  status = 0,
}: DownloadError): ApiError {
  const code =
    failure === 'http'
      ? ERROR_CODES_BY_STATUS[status] ?? 'unavailable'
      : failure;
  return { code, fieldErrors: [] };
}
