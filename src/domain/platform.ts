/** The native capabilities that an entry point hands to the app. */

import type { FileAdapters } from './adapters/files';
import type { LocationAdapters } from './adapters/location';
import type { NotificationAdapters } from './adapters/notifications';

export type Unsubscribe = () => void;

export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  removeToken(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface Connectivity {
  /** Calls `listener` with the current state, and again on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface DeviceInfo {
  getAppVersion(): string;
  /** The BCP 47 tag of the system language. */
  getLanguageTag(): string;
}

export interface PlatformAdapters extends FileAdapters, LocationAdapters, NotificationAdapters {
  connectivity: Connectivity;
  deviceInfo: DeviceInfo;
  fetch(request: Request, init: { signal: AbortSignal }): Promise<Response>;
  keyValueStorage: KeyValueStorage;
  tokenStorage: TokenStorage;
}

export interface AppConfig {
  /** Empty if the build names no server; sign-in then asks for one. */
  defaultServerUrl: string;
  allowsHttp: boolean;
}
