/** A download fails after this long without receiving a byte. */
export const DOWNLOAD_IDLE_TIMEOUT_MS = 15_000;

/** A file on the server. `id` is the cache key; the content never changes. */
export interface RemoteFile {
  id: string;
  fileName: string;
  mime: string;
}

export interface CachedFile extends RemoteFile {
  /** A local URI, usable as an `Image` source. */
  uri: string;
}

export interface DownloadOptions {
  url: string;
  accessToken: string;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface FileCache {
  find(file: RemoteFile): Promise<CachedFile | null>;
  /** Rejects with `DownloadError` and caches nothing on failure. */
  download(file: RemoteFile, options: DownloadOptions): Promise<CachedFile>;
  /** Opens the system viewer. Rejects when no app can display `file.mime`. */
  open(file: CachedFile): Promise<void>;
  clear(): Promise<void>;
}

type DownloadFailure = 'timeout' | 'network' | 'http';

export class DownloadError extends Error {
  /** `status` is the HTTP status code when `failure` is `http`. */
  constructor(readonly failure: DownloadFailure, readonly status?: number) {
    super(`download failed: ${status ? `HTTP status ${status}` : failure}`);
    this.name = 'DownloadError';
  }
}
