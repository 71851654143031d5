import type { PickedFile } from '../filePicker.service';

interface PickerResult {
  uri: string;
  name?: string | null;
  type?: string | null;
  size?: number | null;
}

/** Fills in the metadata that Android's content providers may omit. */
export function toPickedFile({
  uri,
  name,
  type,
  size,
}: PickerResult): PickedFile {
  const fileName = name ?? uri.slice(uri.lastIndexOf('/') + 1);
  const mime = type ?? 'application/octet-stream';
  return {
    fileName,
    mime,
    size: size ?? 0,
    formPart: { uri, name: fileName, type: mime },
  };
}
