import { useEffect, useState } from 'react';

import { useIsOnline, useServices } from '../ServicesContext';
import { downloadFile } from './transfers';

export interface LocalFile {
  /** Set once the file is on the phone. An Image takes it as `source={{ uri }}`. */
  uri?: string;
  progress: number;
  error?: unknown;
  retry(): void;
}

/**
 * Returns the URI of the file at `path`. A missing file is first downloaded from `serverPath`.
 * This is not a query, because a URI must not be persisted with the query cache.
 */
export function useLocalFile(path: string, serverPath?: string): LocalFile {
  const services = useServices();
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [state, setState] = useState<Omit<LocalFile, 'retry'> & { path: string }>({ path, progress: 0 });

  useEffect(() => {
    const { fileStorage } = services.adapters;
    const controller = new AbortController();
    const updateState = (changes: Partial<LocalFile>): void => {
      if (!controller.signal.aborted) {
        setState({ path, progress: 0, ...changes });
      }
    };
    async function loadFile(): Promise<string> {
      if (serverPath && !(await fileStorage.hasFile(path))) {
        const onProgress = (progress: number): void => updateState({ progress });
        onProgress(0);
        await downloadFile(services, { serverPath, path, signal: controller.signal, onProgress });
      }
      return fileStorage.getUri(path);
    }
    loadFile().then(
      uri => updateState({ uri, progress: 1 }),
      error => updateState({ error }),
    );
    return () => controller.abort();
  }, [services, path, serverPath, attemptCount]);

  const retry = (): void => setAttemptCount(count => count + 1);
  const [wasOnline, setWasOnline] = useState(isOnline);
  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    if (isOnline && state.error) {
      retry();
    }
  }
  return state.path === path ? { ...state, retry } : { progress: 0, retry };
}
