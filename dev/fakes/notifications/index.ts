import type { NotificationAdapters } from '../../../src/domain/adapters/notifications';
import type { FakeEnvironment } from '../environment';
import type { FakeNetwork } from '../network';

export interface FakeNotificationControls {}

export function createFakeNotificationAdapters(
  _environment: FakeEnvironment,
  _network: FakeNetwork,
): { adapters: NotificationAdapters; controls: FakeNotificationControls } {
  return { adapters: {}, controls: {} };
}
