import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import { radius, spacing, type Tone } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone: Tone;
  hasDot?: boolean;
  icon?: IconName;
}

export function Pill({ label, tone, hasDot, icon }: PillProps): ReactNode {
  const colors = useTheme().tones[tone];
  return (
    <Row gap={spacing.xs} style={[styles.pill, { backgroundColor: colors.tint }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: colors.text }]} />}
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text size="caption" weight="500" color={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radius.pill, paddingHorizontal: spacing.sm, paddingVertical: 3 },
  dot: { borderRadius: radius.pill, height: 8, width: 8 },
});
