import type { ReactNode } from 'react';

import type { FakeControls } from '../../fakes/fakeAdapters';

export function PushSection(_props: { getControls: () => FakeControls }): ReactNode {
  return null;
}
