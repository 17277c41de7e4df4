import BackgroundActions from 'react-native-background-actions';

import type { BackgroundService } from '../../domain/adapters/location';

/** The library stops the service when its task settles, so the task stays pending until `stop`. */
function waitIndefinitely(): Promise<void> {
  return new Promise(() => undefined);
}

// iOS's `expiration` event is ignored: location updates keep the app running after it.
export const backgroundService: BackgroundService = {
  start: ({ title, description }) =>
    BackgroundActions.start(waitIndefinitely, {
      taskName: 'TrackRecording',
      taskTitle: title,
      taskDesc: description,
      taskIcon: { name: 'ic_notification', type: 'drawable' },
      foregroundServiceType: ['location'],
    }),
  stop: () => BackgroundActions.stop(),
};
