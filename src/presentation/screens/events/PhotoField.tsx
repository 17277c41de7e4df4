import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, View } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { type EventPhoto, MAX_PHOTO_COUNT, MAX_PHOTO_SIZE_MB } from '../../../data/events/eventPhotos';
import { useServices } from '../../../data/ServicesContext';
import { PhotoPickerError, type PhotoSource } from '../../../domain/adapters/files';
import { MEGABYTE } from '../../../domain/fileSize';
import { Field } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getErrorMessage } from '../../i18n/errorMessage';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { PhotoRow } from './PhotoRow';
import { THUMBNAIL_SIZE } from './PhotoThumbnail';

const MAX_PHOTO_SIZE_BYTES = MAX_PHOTO_SIZE_MB * MEGABYTE;
const SOURCES = [
  { source: 'camera', icon: 'photo-camera' },
  { source: 'library', icon: 'photo-library' },
] as const;

interface PickFailure {
  message: string;
  isPermissionDenied?: boolean;
}

function describePickError(t: TFunction, error: unknown): PickFailure {
  return error instanceof PhotoPickerError
    ? { message: t(`events.photos.${error.reason}`), isPermissionDenied: error.reason === 'permissionDenied' }
    : { message: getErrorMessage(t, error) };
}

interface PhotoFieldProps {
  photos: EventPhoto[];
  onChange: (photos: EventPhoto[]) => void;
}

export function PhotoField({ photos, onChange }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const { filePicker } = useServices().adapters;
  const [failure, setFailure] = useState<PickFailure | null>(null);

  const picking = useMutation({
    mutationFn: (source: PhotoSource) => filePicker.pickPhotos(source, MAX_PHOTO_COUNT - photos.length),
    onMutate: () => setFailure(null),
    onSuccess(files) {
      const acceptedFiles = files.filter(file => file.sizeBytes <= MAX_PHOTO_SIZE_BYTES);
      if (acceptedFiles.length < files.length) {
        setFailure({ message: t('events.photos.tooLarge', { size: MAX_PHOTO_SIZE_MB }) });
      }
      onChange([...photos, ...acceptedFiles.map(({ path }) => ({ id: createUuid(), path }))]);
    },
    onError: error => setFailure(describePickError(t, error)),
  });

  const renderRemoveButton = (photo: EventPhoto, index: number): ReactNode => (
    <Touchable
      aria-label={t('events.photos.remove', { number: index + 1 })}
      onPress={() => onChange(photos.filter(({ id }) => id !== photo.id))}
      style={styles.removeButton}
    >
      <View style={styles.removeBadge}>
        <Icon name="close" size={16} />
      </View>
    </Touchable>
  );

  return (
    <Field label={t('events.form.photos')} hint={t('events.form.photosHint', { count: MAX_PHOTO_COUNT })}>
      <PhotoRow photos={photos} renderOverlay={renderRemoveButton}>
        {photos.length < MAX_PHOTO_COUNT &&
          SOURCES.map(({ source, icon }) => (
            <Touchable
              key={source}
              aria-label={t(`events.photos.sources.${source}`)}
              disabled={picking.isPending}
              onPress={() => picking.mutate(source)}
              style={styles.addTile}
            >
              {picking.isPending && picking.variables === source ? (
                <ActivityIndicator color={theme.tones.primary.text} />
              ) : (
                <Icon name={icon} color="primary" />
              )}
              <Text size="caption" weight="500" color="primary">
                {t(`events.photos.sources.${source}`)}
              </Text>
            </Touchable>
          ))}
      </PhotoRow>
      {failure && (
        <Notice
          tone="danger"
          message={failure.message}
          {...(failure.isPermissionDenied && {
            actionLabel: t('common.openSettings'),
            onPress: () => Linking.openSettings(),
          })}
        />
      )}
    </Field>
  );
}

const useStyles = createThemedStyles(theme => ({
  addTile: {
    alignItems: 'center',
    backgroundColor: theme.card,
    borderColor: theme.fieldBorder,
    borderRadius: radius.field,
    borderStyle: 'dashed',
    borderWidth: 1,
    gap: 2,
    justifyContent: 'center',
    minHeight: THUMBNAIL_SIZE,
    minWidth: THUMBNAIL_SIZE,
    padding: spacing.xs,
  },
  removeButton: {
    alignItems: 'flex-end',
    height: MIN_TOUCH_SIZE,
    padding: spacing.sm,
    position: 'absolute',
    right: -spacing.xs,
    top: -spacing.xs,
    width: MIN_TOUCH_SIZE,
  },
  removeBadge: { backgroundColor: theme.card, borderRadius: radius.pill, padding: 3 },
}));
