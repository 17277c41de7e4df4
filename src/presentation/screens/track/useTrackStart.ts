import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useCurrentUser, useServices } from '../../../data/ServicesContext';
import type { LocationPermission } from '../../../domain/adapters/location';

/** What keeps a track from starting: the unread warning, the location switch, or too low a permission. */
export type StartBlockReason = 'batteryWarning' | 'locationDisabled' | Exclude<LocationPermission, 'always'>;

export interface TrackStart {
  blockReason: StartBlockReason | null;
  isPending: boolean;
  hasFailed: boolean;
  requestStart: () => void;
  acceptBatteryWarning: () => void;
  dismissBlockReason: () => void;
}

export function useTrackStart(): TrackStart {
  const { t } = useTranslation();
  const { adapters, trackRecorder } = useServices();
  const { geolocation, keyValueStorage, locationPermissions } = adapters;
  const warningKey = `trackBatteryWarningAccepted/${useCurrentUser().id}`;
  const [blockReason, setBlockReason] = useState<StartBlockReason | null>(null);

  async function startTrack({
    acceptsWarning,
  }: {
    acceptsWarning: boolean;
  }): Promise<StartBlockReason | null> {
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
    onMutate: () => setBlockReason(null),
    onSuccess: setBlockReason,
  });

  // The user changes both settings outside the app, so they are checked again on the return to it.
  useEffect(() => {
    async function recheckSettings(): Promise<void> {
      if (blockReason === 'locationDisabled' && (await geolocation.isEnabled())) {
        setBlockReason(null);
      } else if (blockReason === 'denied' || blockReason === 'whenInUse') {
        const permission = await locationPermissions.getPermission();
        setBlockReason(permission === 'always' ? null : permission);
      }
    }
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && recheckSettings(),
    );
    return () => subscription.remove();
  }, [geolocation, locationPermissions, blockReason]);

  return {
    blockReason,
    isPending: start.isPending,
    hasFailed: start.isError,
    requestStart: () => start.mutate({ acceptsWarning: false }),
    acceptBatteryWarning: () => start.mutate({ acceptsWarning: true }),
    dismissBlockReason: () => setBlockReason(null),
  };
}
