import axios from 'axios';
import {
  DOWNLOAD_IDLE_TIMEOUT_MS,
  DownloadError,
} from '../../../src/services/fileCache.service';
import type {
  DownloadOptions,
  FileCache,
} from '../../../src/services/fileCache.service';

const CACHE_NAME = 'files';

export const fileCache: FileCache = {
  async find(file) {
    const response = await caches.match(file.id, { cacheName: CACHE_NAME });
    return response
      ? { ...file, uri: URL.createObjectURL(await response.blob()) }
      : null;
  },

  async download(file, options) {
    const blob = await fetchBlob(options);
    const cache = await caches.open(CACHE_NAME);
    await cache.put(file.id, new Response(blob));
    return { ...file, uri: URL.createObjectURL(blob) };
  },

  // A browser download stands in for the system viewer.
  async open(file) {
    const link = document.createElement('a');
    link.href = file.uri;
    link.download = file.fileName;
    link.click();
  },

  async clear() {
    await caches.delete(CACHE_NAME);
  },
};

async function fetchBlob({
  url,
  accessToken,
  onProgress,
}: DownloadOptions): Promise<Blob> {
  const response = await axios
    .get<Blob>(url, {
      headers: { Authorization: `Bearer ${accessToken}` },
      responseType: 'blob',
      timeout: DOWNLOAD_IDLE_TIMEOUT_MS,
      validateStatus: null,
      onDownloadProgress: event => onProgress?.(event.progress ?? 0),
    })
    .catch(error => {
      const isTimeout = error.code === axios.AxiosError.ECONNABORTED;
      throw new DownloadError(isTimeout ? 'timeout' : 'network');
    });
  if (response.status !== 200) {
    throw new DownloadError('http', response.status);
  }
  return response.data;
}
