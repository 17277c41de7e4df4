import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import { radius, type Tone } from '../theme/tokens';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  shape?: 'square' | 'circle';
}

export function IconTile({ icon, tone = 'primary', size = 40, shape = 'square' }: IconTileProps): ReactNode {
  const backgroundColor = useTheme().tones[tone].tint;
  const borderRadius = shape === 'circle' ? radius.pill : radius.md;
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor, borderRadius }]}>
      <Icon name={icon} size={Math.round(size * 0.58)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
