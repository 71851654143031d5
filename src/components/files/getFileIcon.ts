import type { IconName } from '../ui';

export function getFileIcon(mime: string): IconName {
  return mime.startsWith('image/') ? 'image-outline' : 'file-document-outline';
}
