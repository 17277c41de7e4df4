import type { Schemas } from '../api/types';

export type RealtimeEvent = Schemas['RealtimeProtocol']['serverEvent'];
