import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSites } from '../../../data/queries/sites';
import { useRecording } from '../../../data/tracks/useRecorder';
import { EMPTY_PATH } from '../../../domain/trackPath';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { TitledCard } from '../../components/TitledCard';
import { useStackNavigation } from '../../navigation/types';
import { BatterySheet } from './BatterySheet';
import { PermissionDeniedScreen } from './PermissionDeniedScreen';
import { RecorderNotices } from './RecorderNotices';
import { RecordingCard } from './RecordingCard';
import { TrackMap } from './TrackMap';
import { type TrackStart, useTrackStart } from './useTrackStart';

function StartCard({ start }: { start: TrackStart }): ReactNode {
  const { t } = useTranslation();
  return (
    <TitledCard icon="route" title={t('track.idleTitle')} subtitle={t('track.idleDescription')}>
      {start.blockReason === 'locationDisabled' && (
        <Notice tone="warning" icon="gps-off" message={t('track.location.disabled')} />
      )}
      {start.hasFailed && <Notice tone="danger" message={t('track.startFailed')} />}
      <Button
        label={t('track.start')}
        icon="play-arrow"
        size="large"
        isLoading={start.isPending}
        onPress={start.requestStart}
      />
    </TitledCard>
  );
}

export function TrackScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const recording = useRecording();
  const start = useTrackStart();
  const { dataUpdatedAt } = useSites();
  if (start.blockReason === 'denied' || start.blockReason === 'whenInUse') {
    return (
      <PermissionDeniedScreen
        isAllowedWhenInUse={start.blockReason === 'whenInUse'}
        onDismiss={start.dismissBlockReason}
      />
    );
  }
  return (
    <Screen
      title={t('common.tabs.track')}
      actions={[
        {
          icon: 'history',
          label: t('track.history.title'),
          onPress: () => navigation.navigate('TrackHistory'),
        },
      ]}
      dataUpdatedAt={dataUpdatedAt}
    >
      <TrackMap
        // A new recording resets the camera, so that it follows the path.
        key={recording?.id}
        path={recording?.path ?? EMPTY_PATH}
        notices={<RecorderNotices />}
        card={recording ? <RecordingCard recording={recording} /> : <StartCard start={start} />}
      />
      {start.blockReason === 'batteryWarning' && (
        <BatterySheet onConfirm={start.acceptBatteryWarning} onClose={start.dismissBlockReason} />
      )}
    </Screen>
  );
}
