import { Text, View } from 'react-native';

import type { KeyValueStorage } from '../../../src/domain/platform';
import type { FileHost } from './host';

const blobsByStorage = new WeakMap<KeyValueStorage, Map<string, Blob>>();

/** Hosts that share `storage` share their files, so that a test can restart the app. */
export function createMemoryHost(storage: KeyValueStorage): FileHost {
  const blobs = blobsByStorage.get(storage) ?? new Map<string, Blob>();
  blobsByStorage.set(storage, blobs);
  return {
    readBlob: async path => blobs.get(path),
    async writeBlob(path, blob) {
      blobs.set(path, blob);
    },
    async deleteBlob(path) {
      blobs.delete(path);
    },
    listPaths: async () => [...blobs.keys()],
    createUri: path => `file:///${path}`,
    chooseFiles: async () => [],
    saveFile: () => undefined,
    PdfView: ({ label }) => <View aria-label={label} />,
    HtmlView: ({ html, label }) => <Text aria-label={label}>{html}</Text>,
  };
}
