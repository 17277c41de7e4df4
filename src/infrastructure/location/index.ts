import type { LocationAdapters } from '../../domain/adapters/location';

export const locationAdapters: LocationAdapters = {};
