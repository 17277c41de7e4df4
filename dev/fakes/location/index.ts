import type { LocationAdapters } from '../../../src/domain/adapters/location';
import type { FakeEnvironment } from '../environment';
import type { FakeNetwork } from '../network';

export interface FakeLocationControls {}

export function createFakeLocationAdapters(
  _environment: FakeEnvironment,
  _network: FakeNetwork,
): { adapters: LocationAdapters; controls: FakeLocationControls } {
  return { adapters: {}, controls: {} };
}
