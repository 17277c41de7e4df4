import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { EventPhoto } from '../../../data/events/eventPhotos';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { ZoomableImage } from '../../components/ZoomableImage';
import { getErrorMessage } from '../../i18n/errorMessage';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { PhotoThumbnail } from './PhotoThumbnail';
import { usePhotoFile } from './usePhotoFile';

function FullPhoto({ photo, label }: { photo: EventPhoto; label: string }): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { uri, error, retry } = usePhotoFile(photo, 'full');
  if (uri) {
    return <ZoomableImage key={uri} uri={uri} label={label} />;
  }
  return error ? (
    <EmptyState
      icon="broken-image"
      title={t('common.loadFailed')}
      description={photo.path ? t('events.photos.missing') : getErrorMessage(t, error)}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  ) : (
    <ActivityIndicator aria-label={t('common.loading')} size="large" color={theme.text3} />
  );
}

interface PhotoViewerProps {
  photos: readonly EventPhoto[];
  initialIndex: number;
  onClose: () => void;
}

/** Covers the whole screen for as long as it is mounted. */
export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  // The author can remove a photo while another user views it.
  const visibleIndex = Math.min(selectedIndex, photos.length - 1);
  const title = t('events.photos.position', { number: visibleIndex + 1, total: photos.length });
  return (
    <Modal animationType="fade" navigationBarTranslucent statusBarTranslucent onRequestClose={onClose}>
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Row style={styles.header}>
          <IconButton icon="close" label={t('events.photos.close')} onPress={onClose} />
          <Text role="heading" size="title" weight="600" align="center" style={styles.title}>
            {title}
          </Text>
        </Row>
        <View style={styles.body}>
          <FullPhoto photo={photos[visibleIndex]} label={title} />
        </View>
        {photos.length > 1 && (
          <Row justify="center" style={styles.thumbnails}>
            {photos.map((photo, index) => (
              <PhotoThumbnail
                key={photo.id}
                photo={photo}
                index={index}
                onPress={() => setSelectedIndex(index)}
                style={index === visibleIndex ? styles.selected : styles.unselected}
              />
            ))}
          </Row>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(theme => ({
  viewer: { backgroundColor: theme.page, flex: 1 },
  header: { minHeight: 56, paddingHorizontal: spacing.sm },
  title: { flex: 1, marginRight: MIN_TOUCH_SIZE + spacing.sm },
  body: { flex: 1, justifyContent: 'center' },
  thumbnails: { padding: spacing.md },
  selected: { borderColor: theme.tones.primary.text, borderWidth: 3 },
  unselected: { opacity: 0.6 },
}));
