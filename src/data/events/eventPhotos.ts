import { CACHE_DIRECTORY, type FileStorage } from '../../domain/adapters/files';
import { uploadFile } from '../files/transfers';
import type { CoreServices } from '../services';

export const MAX_PHOTO_COUNT = 3;
export const MAX_PHOTO_SIZE_MB = 5;

const QUEUED_PHOTO_DIRECTORY = 'queuedPhotos';
const URL_PREFIX = '/photos/';

export interface EventPhoto {
  id: string;
  /** The file on the phone, or null for a photo that is only on the server. */
  path: string | null;
}

export type LocalPhoto = EventPhoto & { path: string };

export function getPhotoUrl(photo: EventPhoto): string {
  return URL_PREFIX + photo.id;
}

export function parsePhotoUrl(url: string): EventPhoto {
  return { id: url.slice(URL_PREFIX.length), path: null };
}

/** Returns whether `photo` is still the picker's copy, which the system may purge. */
export function isPickedPhoto(photo: EventPhoto): photo is LocalPhoto {
  return photo.path?.startsWith(`${CACHE_DIRECTORY}/`) ?? false;
}

/** Returns `photo` with its path in persistent storage. */
export function toQueuedPhoto({ id }: EventPhoto): LocalPhoto {
  return { id, path: `${QUEUED_PHOTO_DIRECTORY}/${id}` };
}

/** A file that cannot be deleted only wastes space, so this never rejects. */
export async function deletePhotoFiles(
  fileStorage: FileStorage,
  photos: readonly LocalPhoto[],
): Promise<void> {
  await Promise.all(photos.map(photo => fileStorage.deleteFile(photo.path).catch(console.error)));
}

export function uploadPhoto(
  services: CoreServices,
  { id, path }: LocalPhoto,
  onProgress?: (fraction: number) => void,
): Promise<unknown> {
  return uploadFile(services, { serverPath: '/photos', path, fields: { id }, onProgress });
}
