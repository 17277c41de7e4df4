import type { ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';

import { getRangeBarLayout, type Thresholds } from '../../../domain/readings';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { radius, type Tone } from '../../theme/tokens';

const MARKER_SIZE = 12;

interface RangeBarProps {
  value: number | null;
  thresholds: Thresholds;
  tone: Tone;
  isMuted: boolean;
}

function toPercentage(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

/** The allowed range as a band, with a marker at the value. */
export function RangeBar({ value, thresholds, tone, isMuted }: RangeBarProps): ReactNode {
  const { tones } = useTheme();
  const styles = useStyles();
  const layout = getRangeBarLayout(value ?? 0, thresholds);
  return (
    <View style={styles.container}>
      <View style={styles.track} />
      {layout && (
        <View
          style={[
            styles.band,
            {
              backgroundColor: tones[isMuted ? 'neutral' : 'success'].graphic,
              left: toPercentage(layout.start),
              right: toPercentage(1 - layout.end),
            },
          ]}
        />
      )}
      {layout && value !== null && (
        <View
          style={[styles.marker, { backgroundColor: tones[tone].graphic, left: toPercentage(layout.marker) }]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  container: { height: MARKER_SIZE, justifyContent: 'center' },
  track: { backgroundColor: theme.border, borderRadius: radius.pill, height: 4 },
  band: { borderRadius: radius.pill, height: 4, opacity: 0.6, position: 'absolute' },
  marker: {
    borderColor: theme.card,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    position: 'absolute',
    width: MARKER_SIZE,
  },
}));
