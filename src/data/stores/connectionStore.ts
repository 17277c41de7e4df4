import { createStore, type StoreApi } from 'zustand';

export interface ConnectionState {
  /** Whether the phone has a network. */
  isConnected: boolean;
  /** Whether the server answered the latest request. */
  isServerReachable: boolean;
}

export type ConnectionStore = StoreApi<ConnectionState>;

export function createConnectionStore(): ConnectionStore {
  return createStore<ConnectionState>(() => ({ isConnected: true, isServerReachable: true }));
}

export function selectIsOnline(state: ConnectionState): boolean {
  return state.isConnected && state.isServerReachable;
}
