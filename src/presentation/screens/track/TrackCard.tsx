import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Track } from '../../../data/tracks/trackUploads';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Quantity } from '../../components/Quantity';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { formatDay, formatDuration } from '../../i18n/timeFormat';
import { COMPACT_SPACING } from '../../theme/tokens';
import { formatDistance } from '../map/distanceFormat';
import { formatTimeRange, getTrackDuration } from './trackFormat';

interface TrackCardProps {
  track: Track;
  isWaiting?: boolean;
  onPress: () => void;
}

export function TrackCard({ track, isWaiting, onPress }: TrackCardProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <Card onPress={onPress}>
      <Row gap={COMPACT_SPACING}>
        <IconTile icon="route" />
        <Column fill gap={2}>
          <Row wrap>
            <Text weight="500">{formatDay(t, track.startAt, now)}</Text>
            {track.status === 'recording' && <Pill hasDot tone="danger" label={t('track.recording')} />}
            {track.endReason === 'time_limit' && (
              <Pill tone="neutral" label={t('track.history.autoStopped')} />
            )}
            {isWaiting && <Pill icon="schedule" tone="warning" label={t('uploads.statuses.waiting')} />}
          </Row>
          <Text size="small" color="text2">
            {formatTimeRange(track)}
          </Text>
        </Column>
        <Column align="flex-end">
          <Quantity size="title" {...formatDistance(track.distanceM)} />
          <Text size="small" color="text2">
            {formatDuration(t, getTrackDuration(track, now))}
          </Text>
        </Column>
        <Icon name="chevron-right" color="text3" style={styles.chevron} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  chevron: { marginHorizontal: -6 },
});
