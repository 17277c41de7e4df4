/** The upload queue's handler for an event: its photos, then the event. One item holds both. */
import { getData } from '../api/client';
import { ApiError } from '../api/errors';
import type { CoreServices } from '../services';
import { UnsendableItemError, type UploadItem } from '../uploads/uploadItems';
import type { UploadContext, UploadHandler } from '../uploads/uploadQueue';
import { cacheEvent, type SiteEvent } from './eventCache';
import { deletePhotoFiles, getPhotoUrl, type LocalPhoto, uploadPhoto } from './eventPhotos';

export const EVENT_UPLOAD_KIND = 'siteEvent';
export const PHOTO_MISSING_CODE = 'photo_file_missing';

export interface QueuedEvent {
  id: string;
  siteId: string;
  /** Kept so that the Uploads screen can name a site that is no longer visible. */
  siteName: string;
  type: SiteEvent['type'];
  note: string;
  photos: LocalPhoto[];
  uploadedPhotoIds: string[];
  occurredAt: string;
  /** Whether it changed in the queue. The server may hold the earlier version if a response was lost. */
  isEdited: boolean;
}

export function isEventItem(item: UploadItem): item is UploadItem<QueuedEvent> {
  return item.kind === EVENT_UPLOAD_KIND;
}

export function createEventUploadHandler(services: CoreServices): UploadHandler<QueuedEvent> {
  const { adapters, api, queryClient } = services;

  async function sendPhotos(event: QueuedEvent, context: UploadContext<QueuedEvent>): Promise<void> {
    let { uploadedPhotoIds } = event;
    for (const [index, photo] of event.photos.entries()) {
      if (!uploadedPhotoIds.includes(photo.id)) {
        if (!(await adapters.fileStorage.hasFile(photo.path))) {
          throw new UnsendableItemError(PHOTO_MISSING_CODE, `No photo file at path ${photo.path}`);
        }
        context.assertOwnerSignedIn();
        await uploadPhoto(services, photo, fraction =>
          context.reportProgress((index + fraction) / event.photos.length),
        );
        uploadedPhotoIds = [...uploadedPhotoIds, photo.id];
        await context.savePayload({ ...event, uploadedPhotoIds });
      }
    }
  }

  async function sendEvent(event: QueuedEvent, context: UploadContext<QueuedEvent>): Promise<void> {
    await sendPhotos(event, context);
    const content = { type: event.type, note: event.note, photoUrls: event.photos.map(getPhotoUrl) };
    context.assertOwnerSignedIn();
    let savedEvent = await getData(
      api.POST('/sites/{site_id}/events', {
        params: { path: { site_id: event.siteId } },
        body: { ...content, id: event.id, occurredAt: event.occurredAt },
      }),
    );
    const { type, note, photoUrls } = savedEvent;
    if (event.isEdited && JSON.stringify({ type, note, photoUrls }) !== JSON.stringify(content)) {
      context.assertOwnerSignedIn();
      savedEvent = await getData(
        api.PATCH('/events/{event_id}', { params: { path: { event_id: event.id } }, body: content }),
      );
    }
    // The query cache belongs to whoever is signed in.
    context.assertOwnerSignedIn();
    cacheEvent(queryClient, savedEvent);
  }

  return {
    async send(event, context) {
      try {
        await sendEvent(event, context);
      } catch (error) {
        if (!(error instanceof ApiError && error.code === 'photo_not_found')) {
          throw error;
        }
        // The server removes unattached photos after a week, and the phone still has its copies.
        const restartedEvent = { ...event, uploadedPhotoIds: [] };
        await context.savePayload(restartedEvent);
        await sendEvent(restartedEvent, context);
      }
    },
    cleanUp: event => deletePhotoFiles(adapters.fileStorage, event.photos),
  };
}
