/** The items of the upload queue, and their storage: one key for each item. */
import type { KeyValueStorage } from '../../domain/platform';
import type { SessionState } from '../stores/sessionStore';

export interface UploadOwner {
  serverUrl: string;
  userId: string;
}

export interface NewUploadItem<Payload = unknown> {
  /** Selects the handler. Kinds are stored, so a released kind must keep its name and payload shape. */
  kind: string;
  groupType: 'event' | 'track';
  /** The ID of the event or track. Items of one group upload in the order they were enqueued. */
  groupId: string;
  /** JSON. */
  payload: Payload;
}

export interface UploadItem<Payload = unknown> extends NewUploadItem<Payload> {
  id: string;
  owner: UploadOwner;
  sequence: number;
  /** Epoch milliseconds. */
  enqueuedAt: number;
  /** A permanent refusal. It blocks the item's group until the user retries or discards the group. */
  refusal: { code: string; message: string } | null;
}

export interface UploadStorage {
  /** Returns the items of all owners in sequence order. */
  loadItems(): Promise<UploadItem[]>;
  saveItem(item: UploadItem): Promise<void>;
  removeItem(item: UploadItem): Promise<void>;
}

/** Thrown by a handler for an item that no retry can send. It is treated as a permanent refusal. */
export class UnsendableItemError extends Error {
  readonly code: string;

  constructor(code: string, message: string) {
    super(message);
    this.code = code;
  }
}

const KEY_PREFIX = 'uploadQueue/';
const FORMAT_VERSION = 1;

export function getSessionOwner({ serverUrl, user }: SessionState): UploadOwner | null {
  return user && { serverUrl, userId: user.id };
}

export function isSameOwner(first: UploadOwner | null, second: UploadOwner | null): boolean {
  return first?.serverUrl === second?.serverUrl && first?.userId === second?.userId;
}

function getKey({ owner, id }: UploadItem): string {
  return `${KEY_PREFIX}${encodeURIComponent(owner.serverUrl)}/${owner.userId}/${id}`;
}

export function createUploadStorage(storage: KeyValueStorage): UploadStorage {
  let lastWrite: Promise<unknown> = Promise.resolve();

  /** Writes complete in call order, so a later item is never stored ahead of an earlier one. */
  function runInOrder(write: () => Promise<void>): Promise<void> {
    const result = lastWrite.then(write);
    lastWrite = result.catch(() => undefined);
    return result;
  }

  /** An unreadable item, or one in another app version's format, is skipped and stays in storage. */
  async function loadItem(key: string): Promise<UploadItem[]> {
    try {
      const record = JSON.parse((await storage.getItem(key)) ?? '{}');
      return record.formatVersion === FORMAT_VERSION ? [record.item] : [];
    } catch (error) {
      console.error(`Upload item ${key} is unreadable`, error);
      return [];
    }
  }

  return {
    async loadItems() {
      const keys = (await storage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
      const items = (await Promise.all(keys.map(loadItem))).flat();
      return items.sort((first, second) => first.sequence - second.sequence);
    },
    saveItem: item =>
      runInOrder(() =>
        storage.setItem(getKey(item), JSON.stringify({ formatVersion: FORMAT_VERSION, item })),
      ),
    removeItem: item => runInOrder(() => storage.removeItem(getKey(item))),
  };
}
