import type { PickedFile } from '../../services/filePicker.service';
import type { HttpRequest } from '../../services/http.service';
import type { Page } from '../../types/api';

export type Cursor = string | null;

/** The `infiniteQueryOptions` of every list. */
export const cursorPagination = {
  initialPageParam: null as Cursor,
  getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.nextCursor,
};

/** Returns the `query` of a list whose argument is its filters. */
export function createPageQuery(url: string) {
  return (options: {
    queryArg: object | void;
    pageParam: Cursor;
  }): HttpRequest => ({
    url,
    params: { ...options.queryArg, cursor: options.pageParam },
  });
}

/** The argument of a creating call. `useIdempotencyKey` provides the key. */
export interface Idempotent<Input> {
  data: Input;
  idempotencyKey: string;
}

export interface FileUpload {
  file: PickedFile;
  onProgress: (fraction: number) => void;
}

export function createUploadRequest(
  url: string,
  { file, onProgress }: FileUpload,
): HttpRequest {
  const data = new FormData();
  // React Native percent-encodes a part's file name, so the name has its own field.
  data.append('fileName', file.fileName);
  data.append('file', file.formPart as Blob);
  return { url, method: 'POST', data, onUploadProgress: onProgress };
}
