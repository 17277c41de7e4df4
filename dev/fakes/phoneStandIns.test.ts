import { createFakeAdapters } from './fakeAdapters';
import { addPhoneStandIns } from './phoneStandIns';
import { createMemoryStorage } from './storage';

const NATIVE_FIX = { lat: 1, lng: 2, accuracyM: 5 };

function createPhone() {
  const { adapters, controls } = createFakeAdapters({ languageTag: 'en', storage: createMemoryStorage() });
  const menuItems = new Map();
  return {
    adapters: addPhoneStandIns(adapters, (title, handler) => menuItems.set(title, handler)),
    emitNativeFix: () => controls.location.emitFix(NATIVE_FIX),
    selectMenuItem: title => menuItems.get(title)(),
  };
}

test("the phone's own fixes arrive by default", () => {
  const { adapters, emitNativeFix } = createPhone();
  const listener = jest.fn();
  adapters.geolocation.watchFixes(listener);

  emitNativeFix();

  expect(listener.mock.calls).toEqual([[NATIVE_FIX]]);
});

test("the simulated route replaces the phone's own fixes", () => {
  const { adapters, emitNativeFix, selectMenuItem } = createPhone();
  const listener = jest.fn();
  adapters.geolocation.watchFixes(listener);

  selectMenuItem('Toggle simulated route');
  emitNativeFix();
  jest.advanceTimersByTime(1_000);

  expect(listener.mock.calls).toMatchObject([[{ lat: expect.closeTo(30.63) }]]);
});

test('a menu item emits a scripted push', () => {
  const { adapters, selectMenuItem } = createPhone();
  const handler = jest.fn();
  adapters.createPushGateway({ subscribeToNewMessages: jest.fn() }).onMessage(handler);

  selectMenuItem('Scripted push: critical');

  expect(handler.mock.calls).toMatchObject([[[{ level: 'critical' }]]]);
});
