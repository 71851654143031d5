export const UPLOAD_MIME_TYPES = [
  'application/pdf',
  'image/jpeg',
  'image/png',
  'image/webp',
  'image/heic',
  'image/heif',
];

export interface PickedFile {
  fileName: string;
  mime: string;
  /** In bytes; 0 when the platform does not report it. */
  size: number;
  /** The value for `FormData.append`. */
  formPart: { uri: string; name: string; type: string } | Blob;
}

/**
 * Each method resolves to `null` on cancellation and rejects with
 * `PermissionDeniedError` when the system refuses access.
 */
export interface FilePicker {
  pickDocument(): Promise<PickedFile | null>;
  pickLibraryPhoto(): Promise<PickedFile | null>;
  takePhoto(): Promise<PickedFile | null>;
}

export type Permission = 'camera' | 'photoLibrary';

export class PermissionDeniedError extends Error {
  constructor(readonly permission: Permission) {
    super(`permission ${permission} was denied`);
    this.name = 'PermissionDeniedError';
  }
}
