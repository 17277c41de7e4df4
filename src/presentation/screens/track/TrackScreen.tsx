import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSites } from '../../../data/queries/sites';
import { useRecording } from '../../../data/tracks/useRecorder';
import { EMPTY_PATH } from '../../../domain/trackPath';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useStackNavigation } from '../../navigation/types';
import { COMPACT_SPACING } from '../../theme/tokens';
import { BatterySheet } from './BatterySheet';
import { PermissionDeniedScreen } from './PermissionDeniedScreen';
import { RecorderNotices } from './RecorderNotices';
import { RecordingCard } from './RecordingCard';
import { TrackMap } from './TrackMap';
import { type TrackStart, useTrackStart } from './useTrackStart';

function StartCard({ start }: { start: TrackStart }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Column gap={COMPACT_SPACING}>
        <Row gap={COMPACT_SPACING}>
          <IconTile icon="route" />
          <Column fill>
            <Text weight="600">{t('track.idleTitle')}</Text>
            <Text size="small" color="text2">
              {t('track.idleDescription')}
            </Text>
          </Column>
        </Row>
        {start.obstacle === 'locationDisabled' && (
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
      </Column>
    </Card>
  );
}

export function TrackScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const recording = useRecording();
  const start = useTrackStart();
  const { dataUpdatedAt } = useSites();
  if (start.obstacle === 'denied' || start.obstacle === 'whenInUse') {
    return (
      <PermissionDeniedScreen
        isAllowedWhenInUse={start.obstacle === 'whenInUse'}
        onDismiss={start.dismissObstacle}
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
        header={<RecorderNotices />}
        footer={recording ? <RecordingCard recording={recording} /> : <StartCard start={start} />}
      />
      {start.obstacle === 'batteryWarning' && (
        <BatterySheet onConfirm={start.acceptBatteryWarning} onClose={start.dismissObstacle} />
      )}
    </Screen>
  );
}
