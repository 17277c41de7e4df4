import type { ReactNode } from 'react';

import type { FakeControls } from '../../fakes/fakeAdapters';
import { PUSH_SCRIPT_NAMES } from '../../fakes/notifications/pushScripts';

export function PushSection({ getControls }: { getControls: () => FakeControls }): ReactNode {
  return (
    <section>
      <h2>Notifications</h2>
      <div className="row">
        Scripted push
        {PUSH_SCRIPT_NAMES.map(name => (
          <button key={name} type="button" onClick={() => getControls().notifications.emitScriptedPush(name)}>
            {name}
          </button>
        ))}
      </div>
      <label className="row">
        Permission denied
        <input
          type="checkbox"
          onChange={event => {
            getControls().notifications.localNotifications.isPermissionGranted = !event.target.checked;
          }}
        />
      </label>
    </section>
  );
}
