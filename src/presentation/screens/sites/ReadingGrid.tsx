import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Point } from '../../../data/api/types';
import { spacing } from '../../theme/tokens';
import { ReadingTile } from './ReadingTile';

const SINGLE_COLUMN_FONT_SCALE = 1.4;

export function ReadingGrid({ points }: { points: readonly Point[] }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.grid}>
      {points.map(point => (
        <View key={point.id} style={[styles.cell, fontScale >= SINGLE_COLUMN_FONT_SCALE && styles.wideCell]}>
          <ReadingTile point={point} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs, width: '50%' },
  wideCell: { width: '100%' },
});
