import type { FileAdapters } from '../../../src/domain/adapters/files';
import type { FakeEnvironment } from '../environment';
import type { FakeNetwork } from '../network';

export interface FakeFileControls {}

export function createFakeFileAdapters(
  _environment: FakeEnvironment,
  _network: FakeNetwork,
): { adapters: FileAdapters; controls: FakeFileControls } {
  return { adapters: {}, controls: {} };
}
