import type { Unsubscribe } from '../../domain/platform';
import type { CoreServices } from '../services';
import type { UploadQueue } from '../uploads/uploadQueue';

export interface TrackRecorder {
  start(): Promise<Unsubscribe>;
}

export function createTrackRecorder(_services: CoreServices, _uploadQueue: UploadQueue): TrackRecorder {
  return { start: async () => () => undefined };
}
