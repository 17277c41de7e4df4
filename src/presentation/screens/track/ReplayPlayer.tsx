import { format } from 'date-fns';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { convertToPathPoint, type Track, type TrackPoint } from '../../../data/tracks/trackUploads';
import { buildReplay, seekReplay } from '../../../domain/trackReplay';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../theme/ThemeContext';
import { COMPACT_SPACING, MIN_TOUCH_SIZE, radius } from '../../theme/tokens';
import { formatDistance } from '../map/distanceFormat';
import { Scrubber } from './Scrubber';
import { TrackFigure } from './TrackFigure';
import { formatElapsedTime } from './trackFormat';
import { TrackMap } from './TrackMap';
import { type Playback, usePlayback } from './usePlayback';

function PlaybackControls({ playback, timeText }: { playback: Playback; timeText: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isPlaying, speedFactor } = playback;
  return (
    <Row>
      <Touchable
        aria-label={t(isPlaying ? 'track.replay.pause' : 'track.replay.play')}
        onPress={playback.togglePlaying}
        style={[styles.button, styles.play]}
      >
        <Icon name={isPlaying ? 'pause' : 'play-arrow'} color="onPrimary" />
      </Touchable>
      <Column fill>
        <Scrubber
          label={t('track.replay.position')}
          value={playback.progress}
          valueText={timeText}
          onChange={playback.seekTo}
        />
      </Column>
      <Touchable
        aria-label={t('track.replay.speed', { factor: speedFactor })}
        onPress={playback.cycleSpeed}
        style={[styles.button, styles.speed]}
      >
        <Text size="small" weight="700" color="primary">{`${speedFactor}×`}</Text>
      </Touchable>
    </Row>
  );
}

interface ReplayPlayerProps {
  track: Track;
  /** At least one, in timestamp order. */
  points: readonly TrackPoint[];
  notices: ReactNode;
}

export function ReplayPlayer({ track, points, notices }: ReplayPlayerProps): ReactNode {
  const { t } = useTranslation();
  const replay = useMemo(() => buildReplay(points.map(convertToPathPoint)), [points]);
  const playback = usePlayback();
  const startTime = Date.parse(track.startAt);
  const endTime = Math.max(Date.parse(track.endAt ?? track.startAt), replay.path.lastPoint?.time ?? 0);
  const time = startTime + (endTime - startTime) * playback.progress;
  const path = seekReplay(replay, time);
  const timeText = format(time, 'HH:mm:ss');
  return (
    <TrackMap
      path={path}
      fullPath={replay.path}
      notices={notices}
      card={
        <Card>
          <Column gap={COMPACT_SPACING}>
            <Row align="flex-start">
              <TrackFigure size="title" label={t('track.distance')} {...formatDistance(path.distanceM)} />
              <TrackFigure
                size="title"
                label={t('track.elapsed')}
                value={formatElapsedTime(time - startTime)}
              />
              <TrackFigure size="title" label={t('track.replay.time')} value={timeText} />
            </Row>
            <PlaybackControls playback={playback} timeText={timeText} />
          </Column>
        </Card>
      }
    />
  );
}

const useStyles = createThemedStyles(theme => ({
  button: {
    alignItems: 'center',
    borderRadius: radius.pill,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
  },
  play: { backgroundColor: theme.tones.primary.graphic },
  speed: { backgroundColor: theme.tones.primary.tint },
}));
