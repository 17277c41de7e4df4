import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import { MIN_TOUCH_SIZE, radius, spacing, type Theme } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { type ContentColor, getContentColor, Text } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant = 'solid' | 'tinted' | 'outline' | 'text' | 'danger';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'large';
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getAppearance(theme: Theme, variant: ButtonVariant): { surface: ViewStyle; color: ContentColor } {
  switch (variant) {
    case 'solid':
      return { surface: { backgroundColor: theme.tones.primary.graphic }, color: 'onPrimary' };
    case 'danger':
      return { surface: { backgroundColor: theme.tones.danger.graphic }, color: 'onPrimary' };
    case 'tinted':
      return { surface: { backgroundColor: theme.tones.primary.tint }, color: 'primary' };
    case 'outline':
      return {
        surface: { backgroundColor: theme.card, borderColor: theme.tones.primary.text, borderWidth: 1 },
        color: 'primary',
      };
    case 'text':
      return { surface: { paddingHorizontal: spacing.sm }, color: 'primary' };
  }
}

export function Button({
  label,
  onPress,
  variant = 'solid',
  size = 'regular',
  icon,
  isLoading,
  disabled,
  style,
}: ButtonProps): ReactNode {
  const theme = useTheme();
  const { surface, color } = getAppearance(theme, variant);
  const contentColor = disabled ? 'text3' : color;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        size === 'large' && styles.large,
        surface,
        disabled && variant !== 'text' && { backgroundColor: theme.border, borderColor: theme.border },
        style,
      ]}
    >
      {/* The label keeps its space, so that the button does not resize while loading. */}
      <Row gap={6} style={isLoading && styles.hidden}>
        {icon && <Icon name={icon} size={20} color={contentColor} />}
        <Text weight="600" color={contentColor} align="center" style={styles.label}>
          {label}
        </Text>
      </Row>
      {isLoading && (
        <ActivityIndicator color={getContentColor(theme, contentColor)} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: radius.md,
    justifyContent: 'center',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  large: { minHeight: 52 },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
