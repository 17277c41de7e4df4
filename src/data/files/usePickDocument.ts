import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { PickedFile } from '../../domain/adapters/files';
import { useServices } from '../ServicesContext';

/** Opens the document picker. The picked copy is deleted when it is replaced or the screen closes. */
export function usePickDocument(
  onPick: (file: PickedFile) => void,
): UseMutationResult<PickedFile | null, Error, void> {
  const { filePicker, fileStorage } = useServices().adapters;
  const [path, setPath] = useState<string>();
  useEffect(
    () => () => {
      if (path) {
        fileStorage.deleteFile(path).catch(console.error);
      }
    },
    [fileStorage, path],
  );
  return useMutation({
    mutationFn: () => filePicker.pickDocument(),
    onSuccess(file) {
      if (file) {
        setPath(file.path);
        onPick(file);
      }
    },
  });
}
