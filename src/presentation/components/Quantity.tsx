import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text, type TextProps } from './Text';

interface QuantityProps extends Pick<TextProps, 'size' | 'color'> {
  value: string;
  unit?: string | null;
}

/** A bold value with a small unit on the same baseline. */
export function Quantity({ value, unit, size = 'heading', color }: QuantityProps): ReactNode {
  return (
    <Text size={size} weight="700" color={color} style={styles.quantity}>
      {value}
      {unit ? <Text size="small" color="text2">{` ${unit}`}</Text> : null}
    </Text>
  );
}

const styles = StyleSheet.create({
  quantity: { flexShrink: 1 },
});
