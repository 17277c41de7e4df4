import type { ReactNode } from 'react';

import type { LocationPermission } from '../../../src/domain/adapters/location';
import type { FakeControls } from '../../fakes/fakeAdapters';
import type { FakeSignal } from '../../fakes/location';

export function LocationSection({ getControls }: { getControls: () => FakeControls }): ReactNode {
  return (
    <section>
      <h2>Location</h2>
      <label className="row">
        Permission outcome
        <select
          onChange={event =>
            getControls().location.setPermissionOutcome(event.target.value as LocationPermission)
          }
        >
          <option value="always">Always</option>
          <option value="whenInUse">While using the app</option>
          <option value="denied">Denied</option>
        </select>
      </label>
      <label className="row">
        GPS
        <select onChange={event => getControls().location.setSignal(event.target.value as FakeSignal)}>
          <option value="good">Good signal</option>
          <option value="weak">Weak signal</option>
          <option value="off">Switched off</option>
        </select>
      </label>
      <label className="row">
        Drive a simulated route
        <input
          type="checkbox"
          onChange={event => getControls().location.setRouteSimulated(event.target.checked)}
        />
      </label>
    </section>
  );
}
