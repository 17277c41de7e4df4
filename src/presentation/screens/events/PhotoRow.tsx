import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { EventPhoto } from '../../../data/events/eventPhotos';
import { Row } from '../../components/Layout';
import { PhotoThumbnail } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';

interface PhotoRowProps extends PropsWithChildren {
  photos: readonly EventPhoto[];
  renderOverlay?: (photo: EventPhoto, index: number) => ReactNode;
}

/** Thumbnails that open the viewer, followed by `children`. */
export function PhotoRow({ photos, renderOverlay, children }: PhotoRowProps): ReactNode {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  return (
    <Row wrap align="stretch">
      {photos.map((photo, index) => (
        <View key={photo.id}>
          <PhotoThumbnail photo={photo} index={index} onPress={() => setOpenIndex(index)} />
          {renderOverlay?.(photo, index)}
        </View>
      ))}
      {children}
      {openIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </Row>
  );
}
