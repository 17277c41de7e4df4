import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useTrack, useTrackPoints, useTrackUploads, useWaitingTracks } from '../../../data/queries/tracks';
import type { TrackPoint } from '../../../data/tracks/trackUploads';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { getUsableData, QueryPlaceholder, RefetchErrorNotice } from '../../components/QueryState';
import { Screen, ScrollBody } from '../../components/Screen';
import { useNow } from '../../hooks/useNow';
import { formatDay } from '../../i18n/timeFormat';
import type { ScreenProps } from '../../navigation/types';
import { ReplayPlayer } from './ReplayPlayer';
import { formatTimeRange } from './trackFormat';

function useQueuedPoints(trackId: string): TrackPoint[] {
  const uploads = useTrackUploads();
  return useMemo(
    () => uploads.flatMap(({ track, points }) => (track.id === trackId ? points : [])),
    [uploads, trackId],
  );
}

export function TrackReplayScreen({ route }: ScreenProps<'TrackReplay'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { trackId, userName } = route.params;
  const waitingTrack = useWaitingTracks().find(({ id }) => id === trackId);
  const queuedPoints = useQueuedPoints(trackId);
  const trackQuery = useTrack(trackId, !waitingTrack);
  const pointsQuery = useTrackPoints(trackId, waitingTrack ? undefined : getUsableData(trackQuery));
  const track = waitingTrack ?? getUsableData(trackQuery);
  // After a restart, the queue has the only copy of a waiting track's points on this phone.
  const points = waitingTrack ? pointsQuery.data ?? queuedPoints : getUsableData(pointsQuery);

  function renderContent(): ReactNode {
    if (!track || !points) {
      return (
        <ScrollBody>
          <QueryPlaceholder query={track ? pointsQuery : trackQuery} skeletonHeights={[320, 132]} />
        </ScrollBody>
      );
    }
    const isPartial = waitingTrack !== undefined && points.length < track.pointCount;
    if (points.length === 0) {
      return isPartial ? (
        <EmptyState
          icon="cloud-upload"
          title={t('uploads.statuses.waiting')}
          description={t('track.replay.partial')}
        />
      ) : (
        <EmptyState
          icon="gps-off"
          title={t('track.replay.emptyTitle')}
          description={t('track.replay.emptyDescription')}
        />
      );
    }
    return (
      <ReplayPlayer
        track={track}
        points={points}
        notices={
          <>
            <RefetchErrorNotice query={trackQuery} />
            {waitingTrack && (
              <Notice
                tone="neutral"
                icon="cloud-upload"
                message={t(isPartial ? 'track.replay.partial' : 'track.replay.waiting')}
              />
            )}
            {track.status === 'recording' && (
              <Notice tone="neutral" message={t('track.replay.stillRecording')} />
            )}
          </>
        }
      />
    );
  }

  const period = track && `${formatDay(t, track.startAt, now)} ${formatTimeRange(track)}`;
  return (
    <Screen
      title={t('track.replay.title')}
      subtitle={[userName, period].filter(Boolean).join(' · ')}
      dataUpdatedAt={pointsQuery.dataUpdatedAt}
    >
      {renderContent()}
    </Screen>
  );
}
