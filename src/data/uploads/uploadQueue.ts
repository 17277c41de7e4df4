import type { Unsubscribe } from '../../domain/platform';
import type { CoreServices } from '../services';

export interface UploadQueue {
  start(): Promise<Unsubscribe>;
}

export function createUploadQueue(_services: CoreServices): UploadQueue {
  return { start: async () => () => undefined };
}
