import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand';

import type { Unsubscribe } from '../../domain/platform';
import { isPermanentRefusal } from '../api/errors';
import type { CoreServices } from '../services';
import { selectIsOnline } from '../stores/connectionStore';
import { createBackoff } from './backoff';
import {
  createUploadStorage,
  getSessionOwner,
  isSameOwner,
  type NewUploadItem,
  UnsendableItemError,
  type UploadItem,
  type UploadOwner,
} from './uploadItems';

export interface UploadContext<Payload> {
  /** Throws unless the item's owner is signed in. Call it before each request that follows an `await`. */
  assertOwnerSignedIn(): void;
  /** Stores partial progress, so that the next attempt resumes from it. */
  savePayload(payload: Payload): Promise<void>;
  /** `fraction` is from 0 to 1. */
  reportProgress(fraction: number): void;
}

export interface UploadHandler<Payload> {
  /** Must be idempotent: it runs again after a lost response or a restart. The owner is signed in on entry. */
  send(payload: Payload, context: UploadContext<Payload>): Promise<unknown>;
  /** Runs after the item was uploaded or discarded and has left the storage. */
  cleanUp?(payload: Payload): Promise<unknown>;
}

export interface UploadQueueState {
  /** The signed-in user's items, oldest first. */
  items: readonly UploadItem[];
  activeUpload: { groupId: string; progress: number | null } | null;
  /** The error of each group whose latest attempt failed and will be repeated. */
  errorByGroupId: Readonly<Record<string, unknown>>;
}

export interface UploadQueue {
  store: StoreApi<UploadQueueState>;
  registerHandler<Payload>(kind: string, handler: UploadHandler<Payload>): void;
  /** Resolves once `item` is stored, and rejects if it cannot be. `owner` defaults to the signed-in user. */
  enqueue(item: NewUploadItem, owner?: UploadOwner): Promise<void>;
  /** Changes `item` and clears its refusal. Resolves to false if it has been uploaded meanwhile. */
  replacePayload(item: UploadItem, payload: unknown): Promise<boolean>;
  retryGroup(groupId: string): Promise<void>;
  discardGroup(groupId: string): Promise<void>;
  /** Loads the stored items and uploads whenever the server is reachable, with no screen mounted. */
  start(): Promise<Unsubscribe>;
}

export function createUploadQueue(services: CoreServices): UploadQueue {
  const { adapters, connectionStore, serverClock, sessionStore } = services;
  const storage = createUploadStorage(adapters.keyValueStorage);
  const store = createStore<UploadQueueState>(() => ({ items: [], activeUpload: null, errorByGroupId: {} }));
  const handlers = new Map<string, UploadHandler<unknown>>();
  const backoff = createBackoff(processItems);
  // The items of all owners by ID, in sequence order.
  let itemsById = new Map<string, UploadItem>();
  // Groups that must not upload because they are being changed or discarded.
  const lockedGroupIds = new Set<string>();
  let activeSend = Promise.resolve();
  let nextSequence = 0;
  let isStarted = false;
  let isProcessing = false;

  const getOwner = (): UploadOwner | null => getSessionOwner(sessionStore.getState());
  const getGroupItems = (groupId: string): UploadItem[] =>
    store.getState().items.filter(item => item.groupId === groupId);

  function publishItems(): void {
    const owner = getOwner();
    store.setState({ items: [...itemsById.values()].filter(item => isSameOwner(item.owner, owner)) });
  }

  function setGroupError(groupId: string, error: unknown): void {
    const errorByGroupId = { ...store.getState().errorByGroupId, [groupId]: error };
    if (error === null) {
      delete errorByGroupId[groupId];
      backoff.reset(groupId);
    }
    store.setState({ errorByGroupId });
  }

  /** A failed write is tolerated: after a restart the older version only repeats an idempotent request. */
  async function updateItem(itemId: string, changes: Partial<UploadItem>): Promise<void> {
    const item = itemsById.get(itemId);
    if (item) {
      const updatedItem = { ...item, ...changes };
      itemsById.set(itemId, updatedItem);
      publishItems();
      await storage.saveItem(updatedItem).catch(console.error);
    }
  }

  async function removeItem(item: UploadItem): Promise<void> {
    await storage.removeItem(item);
    itemsById.delete(item.id);
    publishItems();
    await handlers.get(item.kind)?.cleanUp?.(item.payload).catch(console.error);
  }

  /** Returns the oldest item that is first in its group and can be sent now. */
  function findNextItem(): UploadItem | undefined {
    if (!isStarted || !selectIsOnline(connectionStore.getState())) {
      return undefined;
    }
    const owner = getOwner();
    const blockedGroupIds = new Set(lockedGroupIds);
    for (const item of itemsById.values()) {
      if (isSameOwner(item.owner, owner) && !blockedGroupIds.has(item.groupId)) {
        if (!item.refusal && handlers.has(item.kind) && !backoff.isDelayed(item.groupId)) {
          return item;
        }
        blockedGroupIds.add(item.groupId);
      }
    }
    return undefined;
  }

  async function sendItem(item: UploadItem): Promise<void> {
    const { groupId } = item;
    store.setState({ activeUpload: { groupId, progress: null } });
    try {
      await handlers.get(item.kind)!.send(item.payload, {
        assertOwnerSignedIn() {
          if (!isSameOwner(item.owner, getOwner())) {
            throw new Error(`The owner of upload item ${item.id} is not signed in`);
          }
        },
        savePayload: payload => updateItem(item.id, { payload }),
        reportProgress: progress => store.setState({ activeUpload: { groupId, progress } }),
      });
      await removeItem(item);
      setGroupError(groupId, null);
    } catch (error) {
      if (isPermanentRefusal(error) || error instanceof UnsendableItemError) {
        setGroupError(groupId, null);
        await updateItem(item.id, { refusal: { code: error.code, message: error.message } });
      } else if (isStarted && isSameOwner(item.owner, getOwner())) {
        setGroupError(groupId, error);
        backoff.recordFailure(groupId);
      }
    }
  }

  async function processItems(): Promise<void> {
    if (isProcessing) {
      return;
    }
    isProcessing = true;
    for (let item = findNextItem(); item; item = findNextItem()) {
      activeSend = sendItem(item);
      await activeSend;
    }
    isProcessing = false;
    if (store.getState().activeUpload) {
      store.setState({ activeUpload: null });
    }
  }

  async function enqueue(newItem: NewUploadItem, owner = getOwner()): Promise<void> {
    if (!owner) {
      throw new Error(`Upload item of kind ${newItem.kind} has no owner: no user is signed in`);
    }
    const item: UploadItem = {
      ...newItem,
      id: createUuid(),
      owner,
      sequence: nextSequence++,
      enqueuedAt: serverClock.getTime(),
      refusal: null,
    };
    await storage.saveItem(item);
    itemsById.set(item.id, item);
    publishItems();
    processItems();
  }

  /** Runs `change` after the group's running upload has ended, and starts none of its uploads meanwhile. */
  async function changeGroup<Result>(groupId: string, change: () => Promise<Result>): Promise<Result> {
    lockedGroupIds.add(groupId);
    try {
      if (store.getState().activeUpload?.groupId === groupId) {
        await activeSend;
      }
      const result = await change();
      setGroupError(groupId, null);
      return result;
    } finally {
      lockedGroupIds.delete(groupId);
      processItems();
    }
  }

  function replacePayload(item: UploadItem, payload: unknown): Promise<boolean> {
    return changeGroup(item.groupId, async () => {
      if (!itemsById.has(item.id)) {
        return false;
      }
      const updatedItem = { ...item, payload, refusal: null };
      await storage.saveItem(updatedItem);
      itemsById.set(item.id, updatedItem);
      publishItems();
      return true;
    });
  }

  async function retryGroup(groupId: string): Promise<void> {
    setGroupError(groupId, null);
    for (const item of getGroupItems(groupId).filter(({ refusal }) => refusal)) {
      await updateItem(item.id, { refusal: null });
    }
    processItems();
  }

  function discardGroup(groupId: string): Promise<void> {
    return changeGroup(groupId, async () => {
      // Newest first, so that an interruption leaves the refused item in front of the rest.
      for (const item of getGroupItems(groupId).reverse()) {
        await removeItem(item);
      }
    });
  }

  async function start(): Promise<Unsubscribe> {
    // An unreadable storage must not block start-up. Its items are loaded again at the next launch.
    const items = (await storage.loadItems().catch(console.error)) ?? [];
    itemsById = new Map(items.map(item => [item.id, item]));
    nextSequence = items.reduce((sequence, item) => Math.max(sequence, item.sequence + 1), 0);
    isStarted = true;
    const unsubscribeSession = sessionStore.subscribe(() => {
      publishItems();
      processItems();
    });
    const unsubscribeConnection = connectionStore.subscribe((state, previousState) => {
      if (state.isConnected && !previousState.isConnected) {
        backoff.resetAll();
      }
      processItems();
    });
    publishItems();
    processItems();
    return () => {
      isStarted = false;
      backoff.resetAll();
      unsubscribeSession();
      unsubscribeConnection();
    };
  }

  return {
    store,
    registerHandler: (kind, handler) => handlers.set(kind, handler as UploadHandler<unknown>),
    enqueue,
    replacePayload,
    retryGroup,
    discardGroup,
    start,
  };
}
