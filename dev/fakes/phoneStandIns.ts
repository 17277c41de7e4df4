import type { Geolocation } from '../../src/domain/adapters/location';
import type { PlatformAdapters } from '../../src/domain/platform';
import { createFakeLocationAdapters } from './location';
import { PUSH_SCRIPT_NAMES } from './notifications/pushScripts';
import { createScriptedPush } from './notifications/scriptedPush';
import { createMemoryStorage } from './storage';

/** Returns `nativeAdapters` with a simulated route and scripted push, which the menu items control. */
export function addPhoneStandIns(
  nativeAdapters: PlatformAdapters,
  addMenuItem: (title: string, handler: () => void) => void,
): PlatformAdapters {
  const { createPushGateway, emitScriptedPush } = createScriptedPush();
  const fakeLocation = createFakeLocationAdapters(createMemoryStorage());
  const fakeGeolocation = fakeLocation.adapters.geolocation;
  let isRouteSimulated = false;

  const geolocation: Geolocation = {
    isEnabled: nativeAdapters.geolocation.isEnabled,
    getCurrentFix: () => (isRouteSimulated ? fakeGeolocation : nativeAdapters.geolocation).getCurrentFix(),
    // The native watch runs during a simulation too, because it keeps iOS from suspending the app.
    watchFixes(listener) {
      const stopFunctions = [
        nativeAdapters.geolocation.watchFixes(fix => !isRouteSimulated && listener(fix)),
        fakeGeolocation.watchFixes(listener),
      ];
      return () => stopFunctions.forEach(stop => stop());
    },
  };

  addMenuItem('Toggle simulated route', () => {
    isRouteSimulated = !isRouteSimulated;
    fakeLocation.controls.setRouteSimulated(isRouteSimulated);
  });
  PUSH_SCRIPT_NAMES.forEach(name => addMenuItem(`Scripted push: ${name}`, () => emitScriptedPush(name)));
  return { ...nativeAdapters, createPushGateway, geolocation };
}
