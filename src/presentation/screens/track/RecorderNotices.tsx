import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../data/ServicesContext';
import { useIsRecording, useRecorder } from '../../../data/tracks/useRecorder';
import { Notice } from '../../components/Notice';

function LocationNotice(): ReactNode {
  const { t } = useTranslation();
  const { locationPermissions } = useServices().adapters;
  const status = useRecorder(state => state.locationStatus);
  switch (status) {
    case 'good':
      return null;
    case 'searching':
      return <Notice tone="neutral" icon="gps-not-fixed" message={t('track.location.searching')} />;
    case 'weak':
      return <Notice tone="warning" icon="gps-not-fixed" message={t('track.location.weak')} />;
    case 'disabled':
      return <Notice tone="danger" icon="gps-off" message={t('track.location.disabled')} />;
    case 'denied':
    case 'foregroundOnly':
      return (
        <Notice
          tone="danger"
          icon="location-off"
          message={t(`track.location.${status}`)}
          actionLabel={t('common.openSettings')}
          onPress={locationPermissions.openSettings}
        />
      );
  }
}

export function RecorderNotices(): ReactNode {
  const { t } = useTranslation();
  const { trackRecorder } = useServices();
  const isRecording = useIsRecording();
  const hasStorageError = useRecorder(state => state.hasStorageError);
  const notice = useRecorder(state => state.notice);
  return (
    <>
      {isRecording && <LocationNotice />}
      {hasStorageError && <Notice tone="danger" message={t('track.storageError')} />}
      {notice && (
        <Notice
          tone="neutral"
          message={t(`track.notices.${notice}`)}
          actionLabel={t('track.dismiss')}
          onPress={trackRecorder.dismissNotice}
        />
      )}
    </>
  );
}
