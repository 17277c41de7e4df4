import { MaterialIcons, type MaterialIconsIconName } from '@react-native-vector-icons/material-icons/static';
import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import { type ContentColor, getContentColor } from './Text';

export type IconName = MaterialIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
  style?: StyleProp<TextStyle>;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 24, color = 'text1', style }: IconProps): ReactNode {
  const theme = useTheme();
  return (
    <MaterialIcons aria-hidden name={name} size={size} color={getContentColor(theme, color)} style={style} />
  );
}
