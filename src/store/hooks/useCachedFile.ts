import { useCallback, useEffect, useMemo, useState } from 'react';
import { toApiError, type ApiError } from '../../services/apiError';
import { downloadFile } from '../../services/download.service';
import type { CachedFile, RemoteFile } from '../../services/fileCache.service';
import { useServices } from '../services';

interface CachedFileState {
  /** Set once the file is on the device. */
  cachedFile?: CachedFile;
  /** The completed fraction, from 0 to 1, while a download runs. */
  progress?: number;
  error?: ApiError;
  /** True when no installed app could display the file. */
  hasNoViewer?: boolean;
}

interface CachedFileActions {
  /** Downloads the file unless it is cached. Resolves to `null` on failure. */
  loadFile: () => Promise<CachedFile | null>;
  /** Loads the file, then shows it in the system viewer. */
  openFile: () => Promise<void>;
}

/** The device's copy of the file at the API path `path`. */
export function useCachedFile(
  { id, fileName, mime }: RemoteFile,
  path: string,
): CachedFileState & CachedFileActions {
  const { dependencies, httpClient } = useServices();
  const { config, fileCache } = dependencies;
  const file = useMemo(() => ({ id, fileName, mime }), [id, fileName, mime]);
  const url = config.apiUrl + path;
  const [state, setState] = useState<CachedFileState>({});

  useEffect(() => {
    void fileCache
      .find(file)
      .then(cachedFile => cachedFile && setState({ cachedFile }));
    return () => setState({});
  }, [file, fileCache]);

  const loadFile = useCallback(async () => {
    const onProgress = (progress: number) => setState({ progress });
    try {
      let cachedFile = await fileCache.find(file);
      if (!cachedFile) {
        onProgress(0);
        cachedFile = await downloadFile({ fileCache, httpClient }, file, {
          url,
          onProgress,
        });
      }
      setState({ cachedFile });
      return cachedFile;
    } catch (error) {
      setState({ error: toApiError(error) });
      return null;
    }
  }, [file, fileCache, httpClient, url]);

  async function openFile(): Promise<void> {
    const cachedFile = await loadFile();
    if (cachedFile) {
      await fileCache
        .open(cachedFile)
        .catch(() => setState({ cachedFile, hasNoViewer: true }));
    }
  }

  return { ...state, loadFile, openFile };
}
