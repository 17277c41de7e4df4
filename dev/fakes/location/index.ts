import type {
  LocationAdapters,
  LocationFix,
  LocationPermission,
  ServiceNotification,
} from '../../../src/domain/adapters/location';
import type { KeyValueStorage } from '../../../src/domain/platform';
import { getSimulatedPosition } from './simulatedRoute';

export type FakeSignal = 'good' | 'weak' | 'off';

export interface FakeLocationControls {
  /** Sets what the user answers in the system's prompt. After a first prompt, it acts as the settings app. */
  setPermissionOutcome(outcome: LocationPermission): void;
  setSignal(signal: FakeSignal): void;
  /** While true, each watch receives one fix a second along a simulated route. */
  setRouteSimulated(isSimulated: boolean): void;
  emitFix(fix: LocationFix): void;
  /** The notification of the background service, or null while it is stopped. */
  getServiceNotification(): ServiceNotification | null;
  getOpenSettingsCount(): number;
}

const PERMISSION_KEY = 'fakeLocationPermission';
const FIX_INTERVAL_MS = 1_000;
const SIMULATED_SPEED_M_PER_S = 12;

export function createFakeLocationAdapters(storage: KeyValueStorage): {
  adapters: LocationAdapters;
  controls: FakeLocationControls;
} {
  const listeners = new Set<(fix: LocationFix) => void>();
  let permissionOutcome: LocationPermission | null = null;
  let signal: FakeSignal = 'good';
  let routeTimer: ReturnType<typeof setInterval> | undefined;
  let routeDistanceM = 0;
  let serviceNotification: ServiceNotification | null = null;
  let openSettingsCount = 0;

  const getRouteFix = (): LocationFix => ({
    ...getSimulatedPosition(routeDistanceM),
    accuracyM: signal === 'weak' ? 120 : 8,
  });

  function emitFix(fix: LocationFix): void {
    if (signal !== 'off') {
      listeners.forEach(listener => listener(fix));
    }
  }

  // Stored, so that a grant survives a restart as it does on a phone.
  async function getPermission(): Promise<LocationPermission> {
    const answer = (await storage.getItem(PERMISSION_KEY)) as LocationPermission | null;
    return answer === null ? 'denied' : permissionOutcome ?? answer;
  }

  return {
    adapters: {
      backgroundService: {
        async start(notification) {
          serviceNotification = notification;
        },
        async stop() {
          serviceNotification = null;
        },
      },
      geolocation: {
        isEnabled: async () => signal !== 'off',
        getCurrentFix: async () => getRouteFix(),
        watchFixes(listener) {
          listeners.add(listener);
          return () => listeners.delete(listener);
        },
      },
      locationPermissions: {
        getPermission,
        async requestPermission() {
          await storage.setItem(PERMISSION_KEY, permissionOutcome ?? 'always');
          return getPermission();
        },
        async openSettings() {
          openSettingsCount += 1;
        },
      },
      NativeMap: null,
    },
    controls: {
      setPermissionOutcome(outcome) {
        permissionOutcome = outcome;
      },
      setSignal(value) {
        signal = value;
      },
      setRouteSimulated(isSimulated) {
        clearInterval(routeTimer);
        if (isSimulated) {
          routeTimer = setInterval(() => {
            routeDistanceM += SIMULATED_SPEED_M_PER_S;
            emitFix(getRouteFix());
          }, FIX_INTERVAL_MS);
        }
      },
      emitFix,
      getServiceNotification: () => serviceNotification,
      getOpenSettingsCount: () => openSettingsCount,
    },
  };
}
