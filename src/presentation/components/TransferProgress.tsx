import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/ThemeContext';
import { radius, spacing } from '../theme/tokens';
import { Column, Row } from './Layout';
import { Text } from './Text';

export function TransferProgress({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  const percentText = `${percent}%` as const;
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      gap={spacing.xs}
    >
      <Row justify="space-between">
        <Text size="small" color="text2">
          {label}
        </Text>
        <Text size="small" weight="600" color="primary">
          {percentText}
        </Text>
      </Row>
      <View style={styles.track}>
        <View style={[styles.bar, { width: percentText }]} />
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles(theme => ({
  track: { backgroundColor: theme.border, borderRadius: radius.pill, height: 6, overflow: 'hidden' },
  bar: { backgroundColor: theme.tones.primary.graphic, height: '100%' },
}));
