import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useCurrentUser, useServices } from '../../../data/ServicesContext';
import type { LocationPermission } from '../../../domain/adapters/location';

/** What keeps a track from starting: the unread warning, the location switch, or too low a permission. */
export type StartObstacle = 'batteryWarning' | 'locationDisabled' | Exclude<LocationPermission, 'always'>;

export interface TrackStart {
  obstacle: StartObstacle | null;
  isPending: boolean;
  hasFailed: boolean;
  requestStart: () => void;
  acceptBatteryWarning: () => void;
  dismissObstacle: () => void;
}

export function useTrackStart(): TrackStart {
  const { t } = useTranslation();
  const { adapters, trackRecorder } = useServices();
  const { geolocation, keyValueStorage, locationPermissions } = adapters;
  const warningKey = `trackBatteryWarningAccepted/${useCurrentUser().id}`;
  const [obstacle, setObstacle] = useState<StartObstacle | null>(null);

  async function startTrack({ acceptsWarning }: { acceptsWarning: boolean }): Promise<StartObstacle | null> {
    if (acceptsWarning) {
      await keyValueStorage.setItem(warningKey, 'true');
    } else if ((await keyValueStorage.getItem(warningKey)) === null) {
      return 'batteryWarning';
    }
    if (!(await geolocation.isEnabled())) {
      return 'locationDisabled';
    }
    const permission = await locationPermissions.requestPermission('always');
    if (permission !== 'always') {
      return permission;
    }
    await trackRecorder.startRecording({
      title: t('track.notification.title'),
      description: t('track.notification.description'),
    });
    return null;
  }

  const start = useMutation({
    mutationFn: startTrack,
    onMutate: () => setObstacle(null),
    onSuccess: setObstacle,
  });

  // The user changes both settings outside the app, so they are checked again on the return to it.
  useEffect(() => {
    async function recheckSettings(): Promise<void> {
      if (obstacle === 'locationDisabled' && (await geolocation.isEnabled())) {
        setObstacle(null);
      } else if (obstacle === 'denied' || obstacle === 'whenInUse') {
        const permission = await locationPermissions.getPermission();
        setObstacle(permission === 'always' ? null : permission);
      }
    }
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && recheckSettings(),
    );
    return () => subscription.remove();
  }, [geolocation, locationPermissions, obstacle]);

  return {
    obstacle,
    isPending: start.isPending,
    hasFailed: start.isError,
    requestStart: () => start.mutate({ acceptsWarning: false }),
    acceptBatteryWarning: () => start.mutate({ acceptsWarning: true }),
    dismissObstacle: () => setObstacle(null),
  };
}
