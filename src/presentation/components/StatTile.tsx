import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { COMPACT_SPACING } from '../theme/tokens';
import { Card } from './Card';
import { Quantity } from './Quantity';
import { type ContentColor, Text } from './Text';

interface StatTileProps {
  label: string;
  value: string;
  unit?: string | null;
  color?: ContentColor;
}

/** One figure. Tiles in a Row share its width equally. */
export function StatTile({ label, value, unit, color }: StatTileProps): ReactNode {
  return (
    <Card accessibilityLabel={[label, value, unit].filter(Boolean).join(' ')} style={styles.tile}>
      <Text size="caption" color="text3">
        {label}
      </Text>
      <Quantity value={value} unit={unit} color={color} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { alignSelf: 'stretch', flex: 1, gap: 2, padding: COMPACT_SPACING },
});
