import type { KeyValueStorage } from '../../domain/platform';

// At most 600 kB as UTF-8. Android cannot read a value of 2 MB.
const MAX_CHUNK_LENGTH = 200_000;

export interface ChunkedStorage {
  readText(): Promise<string | null>;
  /** An interrupted write leaves the previous text readable. */
  writeText(text: string): Promise<void>;
  removeText(): Promise<void>;
}

function splitText(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length; ) {
    const end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair does not survive the conversion to UTF-8.
    const chunk = text.slice(start, (text.codePointAt(end - 1) ?? 0) > 0xffff ? end - 1 : end);
    chunks.push(chunk);
    start += chunk.length;
  }
  return chunks;
}

/** Stores one long text in several values. The value under `indexKey` lists their keys. */
export function createChunkedStorage(storage: KeyValueStorage, indexKey: string): ChunkedStorage {
  let lastOperation: Promise<unknown> = Promise.resolve();

  function runInOrder<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  async function readChunkKeys(): Promise<string[]> {
    return (await storage.getItem(indexKey))?.split(' ') ?? [];
  }

  async function removeChunksExcept(currentKeys: string[]): Promise<void> {
    for (const key of await storage.getAllKeys()) {
      if (key.startsWith(`${indexKey}:`) && !currentKeys.includes(key)) {
        await storage.removeItem(key);
      }
    }
  }

  return {
    readText: () =>
      runInOrder(async () => {
        const chunks = await Promise.all((await readChunkKeys()).map(key => storage.getItem(key)));
        return chunks.length === 0 || chunks.includes(null) ? null : chunks.join('');
      }),

    writeText: text =>
      runInOrder(async () => {
        const [firstCurrentKey] = await readChunkKeys();
        const prefix = firstCurrentKey?.startsWith(`${indexKey}:a`) ? `${indexKey}:b` : `${indexKey}:a`;
        const chunks = splitText(text);
        const keys = chunks.map((_chunk, index) => `${prefix}${index}`);
        for (const [index, chunk] of chunks.entries()) {
          await storage.setItem(keys[index], chunk);
        }
        await storage.setItem(indexKey, keys.join(' '));
        await removeChunksExcept(keys);
      }),

    removeText: () =>
      runInOrder(async () => {
        await storage.removeItem(indexKey);
        await removeChunksExcept([]);
      }),
  };
}
