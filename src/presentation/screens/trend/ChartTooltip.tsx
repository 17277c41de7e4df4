import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/ThemeContext';
import { COMPACT_SPACING, radius, spacing } from '../../theme/tokens';

interface ChartTooltipProps {
  text: string;
  centerX: number;
  chartWidth: number;
}

/** A label centred on `centerX`, and kept inside the chart. */
export function ChartTooltip({ text, centerX, chartWidth }: ChartTooltipProps): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const translateX = Math.max(0, Math.min(chartWidth - width, centerX - width / 2));
  return (
    <View
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[styles.tooltip, { transform: [{ translateX }] }]}
    >
      <Text size="caption" weight="500" color="onPrimary" align="center">
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  tooltip: {
    backgroundColor: theme.text1,
    borderRadius: radius.sm,
    left: 0,
    maxWidth: '100%',
    paddingHorizontal: COMPACT_SPACING,
    paddingVertical: spacing.xs,
    position: 'absolute',
    top: spacing.xs,
  },
}));
