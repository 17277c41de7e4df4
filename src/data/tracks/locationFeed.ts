import type { LocationAdapters, LocationFix, ServiceNotification } from '../../domain/adapters/location';
import type { Unsubscribe } from '../../domain/platform';
import { isUsableFix } from '../../domain/trackPath';

export type LocationStatus = 'searching' | 'good' | 'weak' | 'disabled' | 'denied' | 'foregroundOnly';

/** The GPS watch and the background service that keeps it alive. */
export interface LocationFeed {
  /** Starts whatever is not running, as far as the phone's settings allow, and returns the status. */
  refresh(notification: ServiceNotification): Promise<LocationStatus>;
  stop(): Promise<void>;
}

const SIGNAL_TIMEOUT_MS = 30_000;

/** `onFix` receives usable fixes only. */
export function createLocationFeed(
  { backgroundService, geolocation, locationPermissions }: LocationAdapters,
  onFix: (fix: LocationFix) => void,
): LocationFeed {
  let watch: { unsubscribe: Unsubscribe; startTime: number; lastFixTime: number | null } | null = null;
  let isServiceRunning = false;

  function handleFix(fix: LocationFix): void {
    if (watch && isUsableFix(fix)) {
      watch.lastFixTime = Date.now();
      onFix(fix);
    }
  }

  function stopWatch(): void {
    watch?.unsubscribe();
    watch = null;
  }

  async function startService(notification: ServiceNotification): Promise<void> {
    try {
      await backgroundService.start(notification);
      isServiceRunning = true;
    } catch {
      // Android refuses to start a service from the background. The next refresh tries again.
    }
  }

  return {
    async refresh(notification) {
      // iOS reports every permission as denied while location is switched off.
      const isEnabled = await geolocation.isEnabled();
      const permission = await locationPermissions.getPermission();
      if (permission === 'always' && !isServiceRunning) {
        await startService(notification);
      }
      if (!isEnabled || permission === 'denied') {
        stopWatch();
        return isEnabled ? 'denied' : 'disabled';
      }
      watch ??= { unsubscribe: geolocation.watchFixes(handleFix), startTime: Date.now(), lastFixTime: null };
      if (permission !== 'always' || !isServiceRunning) {
        return 'foregroundOnly';
      }
      if (Date.now() - (watch.lastFixTime ?? watch.startTime) > SIGNAL_TIMEOUT_MS) {
        return 'weak';
      }
      return watch.lastFixTime === null ? 'searching' : 'good';
    },

    async stop() {
      stopWatch();
      if (isServiceRunning) {
        isServiceRunning = false;
        await backgroundService.stop().catch(console.error);
      }
    },
  };
}
