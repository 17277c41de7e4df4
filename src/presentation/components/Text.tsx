import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import { FONT_FAMILY, type Theme, type Tone, typeScale } from '../theme/tokens';

export type ContentColor = 'text1' | 'text2' | 'text3' | 'onPrimary' | Tone;

export interface TextProps extends NativeTextProps {
  size?: keyof typeof typeScale;
  weight?: '400' | '500' | '600' | '700';
  color?: ContentColor;
  align?: 'left' | 'center' | 'right';
}

export function getContentColor(theme: Theme, color: ContentColor): string {
  return color === 'text1' || color === 'text2' || color === 'text3' || color === 'onPrimary'
    ? theme[color]
    : theme.tones[color].text;
}

export function Text({
  size = 'body',
  weight = '400',
  color = 'text1',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const theme = useTheme();
  return (
    <NativeText
      {...props}
      style={[
        {
          ...typeScale[size],
          color: getContentColor(theme, color),
          fontFamily: FONT_FAMILY,
          fontVariant: ['tabular-nums'],
          fontWeight: weight,
          textAlign: align,
        },
        style,
      ]}
    />
  );
}
