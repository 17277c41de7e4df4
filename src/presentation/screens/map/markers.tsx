import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { MapMarker } from '../../../domain/adapters/location';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { MIN_TOUCH_SIZE, radius, type Tone } from '../../theme/tokens';
/** The markers that maps share. Each builder returns the geometry that belongs to its drawing. */

type MarkerDrawing = Pick<MapMarker, 'content' | 'size' | 'anchorY'>;

const PIN_SIZE = { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE };
export const LABEL_SIZE = { width: 104, height: 20 };
export type LabelSide = 'below' | 'above';
/** From a pin's coordinate down to the top of its label. */
export const LABEL_OFFSETS: Record<LabelSide, number> = { below: 2, above: -58 };

const PIN_OUTLINE = 'M22 43C15 33 8 26 8 18a14 14 0 0 1 28 0c0 8-7 15-14 25Z';
const DOT_SIZE = { width: 48, height: 48 };

interface PinProps {
  tone: Tone;
  /** Shown instead of the dot, so that colour alone does not carry the status. */
  icon?: IconName;
  isSelected?: boolean;
}

const Pin = memo(function PinContent({ tone, icon, isSelected }: PinProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <>
      <Svg {...PIN_SIZE}>
        <Path
          d={PIN_OUTLINE}
          fill={theme.tones[tone].graphic}
          stroke={isSelected ? theme.text1 : theme.card}
          strokeLinejoin="round"
          strokeWidth={isSelected ? 2.5 : 2}
        />
        {!icon && <Circle cx={22} cy={18} r={5} fill={theme.onPrimary} />}
      </Svg>
      {icon && <Icon name={icon} size={16} color="onPrimary" style={styles.pinIcon} />}
    </>
  );
});

const Label = memo(function LabelContent({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <Text size="caption" weight="500" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.label}>
      {text}
    </Text>
  );
});

const Cluster = memo(function ClusterContent({ count, tone }: { count: number; tone: Tone }): ReactNode {
  const colors = useTheme().tones[tone];
  const styles = useStyles();
  return (
    <View style={[styles.cluster, { backgroundColor: colors.tint, borderColor: colors.graphic }]}>
      <Text size="small" weight="700" color={tone} maxFontSizeMultiplier={1.2}>
        {count}
      </Text>
    </View>
  );
});

type DotKind = 'start' | 'position';

function Dot({ kind }: { kind: DotKind }): ReactNode {
  const { card, tones } = useTheme();
  const color = tones.primary.graphic;
  const center = { cx: DOT_SIZE.width / 2, cy: DOT_SIZE.height / 2 };
  return (
    <Svg {...DOT_SIZE}>
      {kind === 'position' && <Circle {...center} r={23} fill={color} fillOpacity={0.16} />}
      <Circle
        {...center}
        r={7.5}
        fill={kind === 'start' ? card : color}
        stroke={kind === 'start' ? color : card}
        strokeWidth={3}
      />
    </Svg>
  );
}

export function drawPin(props: PinProps): MarkerDrawing {
  return { content: <Pin {...props} />, size: PIN_SIZE, anchorY: PIN_SIZE.height };
}

export function drawLabel(text: string, side: LabelSide): MarkerDrawing {
  // The drawing extends to its coordinate, since Google Maps requires an anchor within the marker.
  const offset = LABEL_OFFSETS[side];
  const paddingTop = Math.max(offset, 0);
  const anchorY = paddingTop - offset;
  return {
    content: (
      <View style={{ paddingTop }}>
        <Label text={text} />
      </View>
    ),
    size: { width: LABEL_SIZE.width, height: Math.max(paddingTop + LABEL_SIZE.height, anchorY) },
    anchorY,
  };
}

export function drawCluster(count: number, tone: Tone): MarkerDrawing {
  return { content: <Cluster count={count} tone={tone} />, size: PIN_SIZE, anchorY: PIN_SIZE.height / 2 };
}

export function drawDot(kind: DotKind): MarkerDrawing {
  return { content: <Dot kind={kind} />, size: DOT_SIZE, anchorY: DOT_SIZE.height / 2 };
}

const useStyles = createThemedStyles(theme => ({
  pinIcon: { left: 14, position: 'absolute', top: 10 },
  label: {
    alignSelf: 'center',
    backgroundColor: theme.page,
    borderRadius: radius.sm,
    maxWidth: LABEL_SIZE.width,
    overflow: 'hidden',
    paddingHorizontal: 3,
  },
  cluster: {
    alignItems: 'center',
    borderRadius: radius.pill,
    borderWidth: 2.5,
    flex: 1,
    justifyContent: 'center',
    margin: 2,
  },
}));
