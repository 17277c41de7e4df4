import type { ReactNode } from 'react';
import { type FlexStyle, View, type ViewProps } from 'react-native';

import { spacing } from '../theme/tokens';

interface LayoutProps extends ViewProps {
  gap?: number;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space along the parent's main axis. */
  fill?: boolean;
}

function getFlexStyle({ gap, align, justify, fill }: LayoutProps): FlexStyle {
  return { gap, alignItems: align, justifyContent: justify, flex: fill ? 1 : undefined };
}

export function Column({ gap = 0, align, justify, fill, style, ...props }: LayoutProps): ReactNode {
  return <View {...props} style={[getFlexStyle({ gap, align, justify, fill }), style]} />;
}

export function Row({
  gap = spacing.sm,
  align = 'center',
  wrap,
  style,
  ...props
}: LayoutProps & { wrap?: boolean }): ReactNode {
  const rowStyle: FlexStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column {...props} gap={gap} align={align} style={[rowStyle, style]} />;
}
