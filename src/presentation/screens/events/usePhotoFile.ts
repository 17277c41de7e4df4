import { type EventPhoto, getPhotoUrl } from '../../../data/events/eventPhotos';
import { getCachePath } from '../../../data/files/downloads';
import { type LocalFile, useLocalFile } from '../../../data/files/useLocalFile';

/** Returns the phone's own copy of `photo` if it has one, and otherwise a cached download. */
export function usePhotoFile(photo: EventPhoto, size: 'full' | 'thumbnail'): LocalFile {
  const serverPath = `${getPhotoUrl(photo)}?size=${size}`;
  return useLocalFile(photo.path ?? getCachePath(serverPath), photo.path ? undefined : serverPath);
}
