import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { CachedFile, FileCache, RemoteFile } from '../fileCache.service';
import { downloadToPath } from './fileDownload';
import { openInSystemViewer } from './fileViewer';

// Not the system's cache directory, which may be purged before a ticket is needed offline.
const ROOT_DIRECTORY = `${DocumentDirectoryPath}/downloads`;
// 60 characters fit the file system's limit of 255 bytes in any script.
const MAX_BASE_NAME_LENGTH = 60;

export const fileCache: FileCache = {
  async find(file) {
    return (await exists(getPath(file))) ? toCachedFile(file) : null;
  },

  async download(file, options) {
    const directory = getDirectory(file);
    const partialPath = `${directory}/partial`;
    await removeIfExists(directory);
    await mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
    try {
      await downloadToPath(partialPath, options);
      await moveFile(partialPath, getPath(file));
    } catch (error) {
      await removeIfExists(directory);
      throw error;
    }
    return toCachedFile(file);
  },

  open: file => openInSystemViewer(getPath(file), file.mime),

  clear: () => removeIfExists(ROOT_DIRECTORY),
};

function getDirectory(file: RemoteFile): string {
  return `${ROOT_DIRECTORY}/${file.id}`;
}

/**
 * Another user chose `fileName`, so path and URI syntax is removed from it. The
 * extension comes from `mime`, because iOS selects the viewer by extension.
 */
function getPath(file: RemoteFile): string {
  const baseName = file.fileName
    .replace(/\.[^.]*$/, '')
    .replace(/[^\p{L}\p{N} -]/gu, '_')
    .slice(0, MAX_BASE_NAME_LENGTH);
  const [, extension] = file.mime.split('/');
  return `${getDirectory(file)}/${baseName}.${extension}`;
}

function toCachedFile(file: RemoteFile): CachedFile {
  return { ...file, uri: encodeURI(`file://${getPath(file)}`) };
}

async function removeIfExists(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}
