import type { ReactNode } from 'react';

import type { FakeControls } from '../../fakes/fakeAdapters';

export function NetworkSection({ getControls }: { getControls: () => FakeControls }): ReactNode {
  return (
    <section>
      <label className="row">
        Phone offline
        <input
          type="checkbox"
          onChange={event => getControls().network.setConnected(!event.target.checked)}
        />
      </label>
    </section>
  );
}
