import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { brand, darkTheme } from '../theme/tokens';

/** Water flowing over a weir. */
export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64" fill="none">
      <Rect width={64} height={64} rx={16} fill={brand.blue} />
      <Path d="M12 19h17c13 0 9 17 23 17" stroke={brand.white} strokeWidth={4.5} strokeLinecap="round" />
      <Path
        d="M12 28h15c12 0 9 17 25 17"
        stroke={darkTheme.tones.primary.graphic}
        strokeWidth={4.5}
        strokeLinecap="round"
      />
      <Path
        d="M17 35h8l7 13H17z"
        fill={brand.white}
        stroke={brand.white}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
