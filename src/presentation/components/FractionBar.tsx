import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import { radius, type Tone } from '../theme/tokens';

/** A bar that is filled to `fraction`, from 0 to 1. Decorative: the text beside it states the figure. */
export function FractionBar({ fraction, tone = 'primary' }: { fraction: number; tone?: Tone }): ReactNode {
  const theme = useTheme();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: theme.border }]}>
      <View
        style={[styles.bar, { backgroundColor: theme.tones[tone].graphic, width: `${fraction * 100}%` }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radius.pill, height: 6 },
});
