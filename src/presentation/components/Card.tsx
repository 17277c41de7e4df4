import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../theme/ThemeContext';
import { CARD_SHADOW, radius, spacing } from '../theme/tokens';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, accessibilityLabel, style, children }: CardProps): ReactNode {
  const styles = useStyles();
  return onPress ? (
    <Touchable onPress={onPress} aria-label={accessibilityLabel} style={[styles.card, style]}>
      {children}
    </Touchable>
  ) : (
    <View
      accessible={Boolean(accessibilityLabel)}
      aria-label={accessibilityLabel}
      style={[styles.card, style]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  card: { backgroundColor: theme.card, borderRadius: radius.md, boxShadow: CARD_SHADOW, padding: spacing.md },
}));
