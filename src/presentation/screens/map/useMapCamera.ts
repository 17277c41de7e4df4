import { useCallback, useMemo, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import type { MapSurfaceProps } from '../../../domain/adapters/location';
import type { Bounds } from '../../../domain/geography';
import { type Camera, fitBounds, type Size, type Viewport } from '../../../domain/viewport';

const CHINA_BOUNDS: Bounds = { south: 21, west: 98, north: 42, east: 123 };

export interface MapCamera {
  viewport: Viewport;
  moveCamera: MapSurfaceProps['onMove'];
  fitContent: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** A camera that follows `contentBounds` until it is moved, and again after `fitContent`. */
export function useMapCamera(contentBounds: Bounds | null): MapCamera {
  const window = useWindowDimensions();
  const [size, setSize] = useState<Size>({ width: window.width, height: window.height / 2 });
  const [movedCamera, setMovedCamera] = useState<Camera | null>(null);
  const fittedCamera = useMemo(() => fitBounds(contentBounds ?? CHINA_BOUNDS, size), [contentBounds, size]);
  const camera = movedCamera ?? fittedCamera;
  return {
    viewport: useMemo(() => ({ ...camera, ...size }), [camera, size]),
    moveCamera: getCamera =>
      setMovedCamera(current => {
        const { center, zoom } = getCamera({ ...(current ?? fittedCamera), ...size });
        return { center, zoom };
      }),
    fitContent: useCallback(() => setMovedCamera(null), []),
    onLayout({ nativeEvent: { layout } }) {
      // A hidden screen reports an empty layout.
      if (layout.width > 0 && layout.height > 0) {
        setSize({ width: layout.width, height: layout.height });
      }
    },
  };
}
