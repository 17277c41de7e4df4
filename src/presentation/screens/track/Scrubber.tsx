import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { clamp } from '../../../domain/clamp';
import { createThemedStyles } from '../../theme/ThemeContext';
import { MIN_TOUCH_SIZE, radius } from '../../theme/tokens';

const THUMB_SIZE = 20;
const ACCESSIBILITY_STEP = 0.05;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ScrubberProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  valueText: string;
  onChange: (value: number) => void;
}

export function Scrubber({ label, value, valueText, onChange }: ScrubberProps): ReactNode {
  const styles = useStyles();
  const [railWidth, setRailWidth] = useState(1);
  const changeValue = (newValue: number): void => onChange(clamp(newValue, 0, 1));
  const seekToTouch = ({ x }: { x: number }): void => changeValue((x - THUMB_SIZE / 2) / railWidth);
  const pan = usePanGesture({ runOnJS: true, minDistance: 0, onBegin: seekToTouch, onUpdate: seekToTouch });
  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(value * 100)}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          changeValue(
            value + (nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP),
          )
        }
        style={styles.container}
      >
        <View
          onLayout={({ nativeEvent }) => setRailWidth(Math.max(1, nativeEvent.layout.width))}
          style={styles.rail}
        >
          <View style={[styles.progress, { width: value * railWidth }]} />
          <View style={[styles.thumb, { left: value * railWidth - THUMB_SIZE / 2 }]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(theme => ({
  container: { height: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: THUMB_SIZE / 2 },
  rail: { backgroundColor: theme.border, borderRadius: radius.pill, height: 4, justifyContent: 'center' },
  progress: { backgroundColor: theme.tones.primary.graphic, borderRadius: radius.pill, height: 4 },
  thumb: {
    backgroundColor: theme.tones.primary.graphic,
    borderColor: theme.card,
    borderRadius: radius.pill,
    borderWidth: 2,
    height: THUMB_SIZE,
    position: 'absolute',
    width: THUMB_SIZE,
  },
}));
