import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeContext';
import type { Tone } from '../../theme/tokens';

const WIDTH = 56;
const HEIGHT = 22;
const INSET = 2;

export function Sparkline({ values, tone }: { values: readonly number[]; tone: Tone }): ReactNode {
  const stroke = useTheme().tones[tone].graphic;
  if (values.length < 2) {
    return null;
  }
  const max = Math.max(...values);
  const span = max - Math.min(...values);
  const points = values.map((value, index) => {
    const depth = span === 0 ? 0.5 : (max - value) / span;
    return `${(index / (values.length - 1)) * WIDTH},${INSET + depth * (HEIGHT - 2 * INSET)}`;
  });
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
        <Polyline
          points={points.join(' ')}
          fill="none"
          stroke={stroke}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // A long value takes its space from the sparkline.
  container: { flex: 1, maxWidth: WIDTH },
});
