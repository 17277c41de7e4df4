import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import type { ContentColor } from './Text';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ContentColor;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, disabled }: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, disabled && styles.disabled]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', height: MIN_TOUCH_SIZE, justifyContent: 'center', width: MIN_TOUCH_SIZE },
  disabled: { opacity: 0.35 },
});
