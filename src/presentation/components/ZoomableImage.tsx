import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

import { INITIAL_ZOOM, MAX_SCALE, panZoom, scaleZoom, type Size } from '../../domain/zoom';
import { createThemedStyles } from '../theme/ThemeContext';
import { CARD_SHADOW, radius, spacing } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Row } from './Layout';

const BUTTON_FACTOR = 2;
const DOUBLE_TAP_FACTOR = 3;

/** Fills its parent. Zooms by pinch, double tap or its two buttons. Give it `key={uri}` to reset the zoom. */
export function ZoomableImage({ uri, label }: { uri: string; label: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [viewSize, setViewSize] = useState<Size>({ width: 1, height: 1 });
  const [imageSize, setImageSize] = useState<Size>();
  const [zoom, setZoom] = useState(INITIAL_ZOOM);
  useEffect(() => {
    Image.getSize(uri, (width, height) => setImageSize({ width, height }));
  }, [uri]);

  const contentSize = imageSize ?? viewSize;
  const scaleBy = (factor: number, x = viewSize.width / 2, y = viewSize.height / 2): void => {
    const focus = { x: x - viewSize.width / 2, y: y - viewSize.height / 2 };
    setZoom(current => panZoom(scaleZoom(current, factor, focus), 0, 0, viewSize, contentSize));
  };
  const gesture = useSimultaneousGestures(
    usePinchGesture({
      disableReanimated: true,
      onUpdate: event => scaleBy(event.scaleChange, event.focalX, event.focalY),
    }),
    usePanGesture({
      disableReanimated: true,
      enabled: zoom.scale > 1,
      averageTouches: true,
      onUpdate: event =>
        setZoom(current => panZoom(current, event.changeX, event.changeY, viewSize, contentSize)),
    }),
    useTapGesture({
      disableReanimated: true,
      numberOfTaps: 2,
      onActivate: event => scaleBy(zoom.scale > 1 ? 0 : DOUBLE_TAP_FACTOR, event.x, event.y),
    }),
  );

  return (
    <View style={styles.frame} onLayout={event => setViewSize(event.nativeEvent.layout)}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.content}>
          <Image
            accessible
            accessibilityLabel={label}
            source={{ uri }}
            resizeMode="contain"
            // By default Android decodes a local image at the size of its view, which blurs when zoomed.
            resizeMethod="scale"
            style={[
              styles.content,
              { transform: [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }] },
            ]}
          />
        </View>
      </GestureDetector>
      <Row gap={0} style={styles.controls}>
        <IconButton
          icon="zoom-out"
          label={t('documents.viewer.zoomOut')}
          disabled={zoom.scale === 1}
          onPress={() => scaleBy(1 / BUTTON_FACTOR)}
        />
        <IconButton
          icon="zoom-in"
          label={t('documents.viewer.zoomIn')}
          disabled={zoom.scale === MAX_SCALE}
          onPress={() => scaleBy(BUTTON_FACTOR)}
        />
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
  controls: {
    backgroundColor: theme.card,
    borderRadius: radius.pill,
    bottom: spacing.md,
    boxShadow: CARD_SHADOW,
    paddingHorizontal: spacing.xs,
    position: 'absolute',
    right: spacing.md,
  },
}));
