import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { NetworkError } from '../../../data/api/errors';
import type { EventPhoto } from '../../../data/events/eventPhotos';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import { usePhotoFile } from './usePhotoFile';

export const THUMBNAIL_SIZE = 72;

interface PhotoThumbnailProps {
  photo: EventPhoto;
  index: number;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function PhotoThumbnail({ photo, index, onPress, style }: PhotoThumbnailProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { uri, error } = usePhotoFile(photo, 'thumbnail');
  const [undecodableUri, setUndecodableUri] = useState<string>();
  const isBroken = Boolean(error) || (uri !== undefined && uri === undecodableUri);
  const errorIcon = error instanceof NetworkError ? 'cloud-off' : 'broken-image';
  return (
    <Touchable
      aria-label={t('events.photos.open', { number: index + 1 })}
      onPress={onPress}
      style={[styles.tile, style]}
    >
      {uri && !isBroken ? (
        <Image source={{ uri }} onError={() => setUndecodableUri(uri)} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={isBroken ? errorIcon : 'image'} color="text3" />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(theme => ({
  tile: {
    alignItems: 'center',
    backgroundColor: theme.border,
    borderColor: theme.border,
    borderRadius: radius.field,
    borderWidth: 1,
    height: THUMBNAIL_SIZE,
    justifyContent: 'center',
    overflow: 'hidden',
    width: THUMBNAIL_SIZE,
  },
}));
