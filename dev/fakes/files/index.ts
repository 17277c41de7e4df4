import { v4 as createUuid } from 'uuid';

import {
  CACHE_DIRECTORY,
  type FileAdapters,
  type FileStorage,
  FileStorageError,
  type FileTransfer,
  type PickedFile,
} from '../../../src/domain/adapters/files';
import type { FakeEnvironment } from '../environment';
import type { FakeNetwork } from '../network';
import { browserHost } from './browserHost';
import { createMemoryHost } from './memoryHost';

interface ScriptedFile {
  name: string;
  content?: string;
  /** Overrides the size of `content`. */
  sizeBytes?: number;
}

export interface FakeFileControls {
  /** Scripts the result of the next picker. Otherwise a browser shows its file input, and Jest cancels. */
  setNextPick(result: ScriptedFile[] | Error): void;
  setDiskFull(isFull: boolean): void;
  listPaths(): Promise<string[]>;
  /** Every upload that received a response. */
  uploads: { url: string; fileName: string; fields: Record<string, string> }[];
  sharedFiles: { fileName: string; mimeType: string }[];
}

export function createFakeFileAdapters(
  environment: FakeEnvironment,
  network: FakeNetwork,
): { adapters: FileAdapters; controls: FakeFileControls } {
  const host = typeof document === 'undefined' ? createMemoryHost(environment.storage) : browserHost;
  let nextPick: ScriptedFile[] | Error | undefined;
  let isDiskFull = false;
  const controls: FakeFileControls = {
    setNextPick(result) {
      nextPick = result;
    },
    setDiskFull(isFull) {
      isDiskFull = isFull;
    },
    listPaths: host.listPaths,
    uploads: [],
    sharedFiles: [],
  };

  async function readFile(path: string): Promise<Blob> {
    const blob = await host.readBlob(path);
    if (!blob) {
      throw new FileStorageError(`No file at path ${path}`);
    }
    return blob;
  }

  async function writeFile(path: string, blob: Blob): Promise<void> {
    if (isDiskFull) {
      throw new FileStorageError(`No space left for path ${path}`);
    }
    await host.writeBlob(path, blob);
  }

  async function listPathsUnder(directory: string): Promise<string[]> {
    return (await host.listPaths()).filter(path => path.startsWith(`${directory}/`));
  }

  async function storePickedFile(name: string, blob: Blob, sizeBytes = blob.size): Promise<PickedFile> {
    const path = `${CACHE_DIRECTORY}/picked/${createUuid()}`;
    await writeFile(path, blob);
    return { path, name, sizeBytes };
  }

  async function pickFiles(accept: string, maxCount: number): Promise<PickedFile[]> {
    const script = nextPick;
    nextPick = undefined;
    if (script instanceof Error) {
      throw script;
    }
    const files = script
      ? script.map(({ name, content = name, sizeBytes }) =>
          storePickedFile(name, new Blob([content]), sizeBytes),
        )
      : (await host.chooseFiles({ accept, multiple: maxCount > 1 })).map(file =>
          storePickedFile(file.name, file),
        );
    return (await Promise.all(files)).slice(0, maxCount);
  }

  const fileStorage: FileStorage = {
    copyFile: async (sourcePath, targetPath) => writeFile(targetPath, await readFile(sourcePath)),
    async moveFile(sourcePath, targetPath) {
      await fileStorage.copyFile(sourcePath, targetPath);
      await host.deleteBlob(sourcePath);
    },
    async deleteFile(path) {
      await Promise.all([path, ...(await listPathsUnder(path))].map(host.deleteBlob));
    },
    hasFile: async path => (await host.listPaths()).includes(path),
    async listFiles(directory) {
      const paths = await listPathsUnder(directory);
      return [...new Set(paths.map(path => path.slice(directory.length + 1).split('/')[0]))];
    },
    readText: async path => (await readFile(path)).text(),
    getUri: async path => host.createUri(path, await readFile(path)),
  };

  const fileTransfer: FileTransfer = {
    async download({ url, headers, path, signal, onProgress }) {
      const response = await network.fetch(new Request(url, { headers }), { signal });
      if (!response.ok) {
        return { status: response.status, bodyText: await response.text() };
      }
      await writeFile(path, await response.blob());
      onProgress(1);
      return { status: response.status, bodyText: '' };
    },
    async upload({ url, headers, path, fileName, fields, signal, onProgress }) {
      const body = new FormData();
      Object.entries(fields).forEach(([name, value]) => body.append(name, value));
      body.append('file', await readFile(path), fileName);
      const response = await network.fetch(new Request(url, { method: 'POST', headers, body }), { signal });
      controls.uploads.push({ url, fileName, fields });
      onProgress(1);
      return { status: response.status, bodyText: await response.text() };
    },
  };

  return {
    adapters: {
      fileStorage,
      fileTransfer,
      filePicker: {
        pickPhotos: (_source, maxCount) => pickFiles('image/*', maxCount),
        pickDocument: async () => (await pickFiles('', 1))[0] ?? null,
      },
      fileSharing: {
        async shareFile({ path, fileName, mimeType }) {
          host.saveFile(fileName, await readFile(path));
          controls.sharedFiles.push({ fileName, mimeType });
        },
      },
      PdfView: host.PdfView,
      HtmlView: host.HtmlView,
    },
    controls,
  };
}
