import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs';
import { DOWNLOAD_IDLE_TIMEOUT_MS, DownloadError } from '../fileCache.service';
import type { DownloadOptions } from '../fileCache.service';

const PROGRESS_INTERVAL_MS = 100;

/**
 * Downloads `url` to `path`. The idle timer runs here because, on iOS, the
 * library's promise never settles after a resumable interruption.
 */
export function downloadToPath(
  path: string,
  { url, accessToken, onProgress }: DownloadOptions,
): Promise<void> {
  let idleTimer: ReturnType<typeof setTimeout>;

  return new Promise<void>((resolve, reject) => {
    const restartIdleTimer = () => {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(() => {
        reject(new DownloadError('timeout'));
        stopDownload(job.jobId);
      }, DOWNLOAD_IDLE_TIMEOUT_MS);
    };

    const job = downloadFile({
      fromUrl: url,
      toFile: path,
      headers: { Authorization: `Bearer ${accessToken}` },
      cacheable: false,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress({ bytesWritten, contentLength }) {
        restartIdleTimer();
        if (contentLength > 0) {
          onProgress?.(bytesWritten / contentLength);
        }
      },
    });
    restartIdleTimer();

    job.promise.then(
      ({ statusCode }) =>
        statusCode === 200
          ? resolve()
          : reject(new DownloadError('http', statusCode)),
      () => reject(new DownloadError('network')),
    );
  }).finally(() => clearTimeout(idleTimer));
}
