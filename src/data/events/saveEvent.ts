import { v4 as createUuid } from 'uuid';

import { FileStorageError } from '../../domain/adapters/files';
import { getData } from '../api/client';
import type { Site } from '../api/types';
import type { Services } from '../services';
import { cacheEvent, type SiteEvent } from './eventCache';
import {
  deletePhotoFiles,
  type EventPhoto,
  getPhotoUrl,
  isPickedPhoto,
  toQueuedPhoto,
  uploadPhoto,
} from './eventPhotos';
import { EVENT_UPLOAD_KIND, isEventItem, type QueuedEvent } from './eventUpload';

export interface EventContent {
  type: SiteEvent['type'];
  note: string;
  photos: EventPhoto[];
}

/** Copies the picked `photos` to persistent storage and runs `writeItem`. Unused copies are deleted. */
async function storeWithPhotos(
  { adapters: { fileStorage } }: Services,
  photos: readonly EventPhoto[],
  writeItem: () => Promise<boolean>,
): Promise<boolean> {
  const pickedPhotos = photos.filter(isPickedPhoto);
  let isStored = false;
  try {
    for (const photo of pickedPhotos) {
      await fileStorage.copyFile(photo.path, toQueuedPhoto(photo).path);
    }
    isStored = await writeItem();
    return isStored;
  } catch (cause) {
    throw new FileStorageError(`The event could not be stored: ${cause}`);
  } finally {
    if (!isStored) {
      await deletePhotoFiles(fileStorage, pickedPhotos.map(toQueuedPhoto));
    }
  }
}

/** A new event always goes through the queue, so saving is the same with and without a network. */
export async function addEvent(
  services: Services,
  site: Pick<Site, 'id' | 'name'>,
  content: EventContent,
): Promise<void> {
  const payload: QueuedEvent = {
    ...content,
    id: createUuid(),
    siteId: site.id,
    siteName: site.name,
    photos: content.photos.map(toQueuedPhoto),
    uploadedPhotoIds: [],
    occurredAt: new Date(services.serverClock.getTime()).toISOString(),
    isEdited: false,
  };
  await storeWithPhotos(services, content.photos, async () => {
    await services.uploadQueue.enqueue({
      kind: EVENT_UPLOAD_KIND,
      groupType: 'event',
      groupId: payload.id,
      payload,
    });
    return true;
  });
}

/** Returns false if the event is not in the queue, or left it meanwhile. */
async function updateQueuedEvent(
  services: Services,
  eventId: string,
  content: EventContent,
): Promise<boolean> {
  const { adapters, uploadQueue } = services;
  const item = uploadQueue.store
    .getState()
    .items.filter(isEventItem)
    .find(({ groupId }) => groupId === eventId);
  if (!item) {
    return false;
  }
  const photos = content.photos.map(toQueuedPhoto);
  const payload: QueuedEvent = { ...item.payload, ...content, photos, isEdited: true };
  const isStored = await storeWithPhotos(services, content.photos, () =>
    uploadQueue.replacePayload(item, payload),
  );
  if (isStored) {
    const removedPhotos = item.payload.photos.filter(photo => !photos.some(({ id }) => id === photo.id));
    await deletePhotoFiles(adapters.fileStorage, removedPhotos);
  }
  return isStored;
}

async function updateServerEvent(services: Services, eventId: string, content: EventContent): Promise<void> {
  for (const photo of content.photos.filter(isPickedPhoto)) {
    await uploadPhoto(services, photo);
  }
  const event = await getData(
    services.api.PATCH('/events/{event_id}', {
      params: { path: { event_id: eventId } },
      body: { type: content.type, note: content.note, photoUrls: content.photos.map(getPhotoUrl) },
    }),
  );
  cacheEvent(services.queryClient, event);
}

/** Changes the event wherever it is now: it can leave the queue while its form is open. */
export async function updateEvent(services: Services, eventId: string, content: EventContent): Promise<void> {
  if (!(await updateQueuedEvent(services, eventId, content))) {
    await updateServerEvent(services, eventId, content);
  }
}
