import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTrackUploads } from '../../../data/queries/tracks';
import { useServices } from '../../../data/ServicesContext';
import { getRecordingTime, type Recording } from '../../../data/tracks/recordingStorage';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { ConfirmSheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { useStackNavigation } from '../../navigation/types';
import { COMPACT_SPACING } from '../../theme/tokens';
import { formatDistance } from '../map/distanceFormat';
import { TrackFigure } from './TrackFigure';
import { formatElapsedTime } from './trackFormat';

function RecordingFigures({ recording }: { recording: Recording }): ReactNode {
  const { t } = useTranslation();
  // Renders each second. The recording has its own clock.
  useNow(1000);
  return (
    <Row>
      <TrackFigure
        label={t('track.elapsed')}
        value={formatElapsedTime(getRecordingTime(recording) - recording.startTime)}
      />
      <TrackFigure label={t('track.distance')} {...formatDistance(recording.path.distanceM)} />
    </Row>
  );
}

function UploadStatus({ recording }: { recording: Recording }): ReactNode {
  const { t } = useTranslation();
  const { pointCount } = recording.path;
  const waitingCount = useTrackUploads()
    .filter(upload => upload.track.id === recording.id)
    .reduce((count, upload) => count + upload.points.length, pointCount - recording.enqueuedPointCount);
  return (
    pointCount > 0 && (
      <Text size="caption" color="text3">
        {waitingCount > 0 ? t('track.waitingPoints', { count: waitingCount }) : t('track.allUploaded')}
      </Text>
    )
  );
}

export function RecordingCard({ recording }: { recording: Recording }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { trackRecorder } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const stop = useMutation({
    mutationFn: trackRecorder.stopRecording,
    onSuccess: () => navigation.navigate('TrackReplay', { trackId: recording.id }),
  });
  return (
    <Card>
      <Column gap={COMPACT_SPACING}>
        <Row wrap justify="space-between">
          <Pill hasDot tone="danger" label={t('track.recording')} />
          <UploadStatus recording={recording} />
        </Row>
        <RecordingFigures recording={recording} />
        <Button
          label={t('track.stop')}
          icon="stop"
          variant="danger"
          size="large"
          onPress={() => setIsConfirming(true)}
        />
      </Column>
      {isConfirming && (
        <ConfirmSheet
          icon="stop"
          tone="danger"
          title={t('track.stopSheet.title')}
          confirmLabel={t('track.stopSheet.confirm')}
          cancelLabel={t('track.stopSheet.cancel')}
          isLoading={stop.isPending}
          onConfirm={() => stop.mutate()}
          onClose={() => setIsConfirming(false)}
        >
          <RecordingFigures recording={recording} />
          {stop.isError && <Notice tone="danger" message={t('track.stopFailed')} />}
        </ConfirmSheet>
      )}
    </Card>
  );
}
