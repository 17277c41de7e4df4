import type { FileAdapters } from '../../domain/adapters/files';

export const fileAdapters: FileAdapters = {};
