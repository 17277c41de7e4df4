import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePickDocument } from '../../data/files/usePickDocument';
import type { PickedFile } from '../../domain/adapters/files';
import { formatFileSize } from '../../domain/fileSize';
import { getErrorMessage } from '../i18n/errorMessage';
import { createThemedStyles } from '../theme/ThemeContext';
import { COMPACT_SPACING, radius, spacing } from '../theme/tokens';
import { Field, type FieldProps, useFieldStyles } from './Field';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FileFieldProps extends FieldProps {
  value: PickedFile | null;
  onChange: (file: PickedFile) => void;
  disabled?: boolean;
}

/** Opens the document picker, and shows the chosen file. */
export function FileField({ label, hint, error, value, onChange, disabled }: FileFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const picker = usePickDocument(onChange);
  const message = picker.error ? getErrorMessage(t, picker.error) : error;
  return (
    <Field label={label} hint={value ? undefined : hint} error={message}>
      <Touchable
        disabled={disabled || picker.isPending}
        onPress={() => picker.mutate()}
        style={[fieldStyles.box, !value && styles.empty, Boolean(message) && fieldStyles.invalid]}
      >
        {value ? (
          <Row gap={COMPACT_SPACING} style={styles.file}>
            <IconTile icon="insert-drive-file" />
            <Column fill>
              <Text weight="500" numberOfLines={2}>
                {value.name}
              </Text>
              <Text size="small" color="text3">
                {formatFileSize(value.sizeBytes)}
              </Text>
            </Column>
            <Text size="small" weight="600" color={disabled ? 'text3' : 'primary'}>
              {t('documents.file.replace')}
            </Text>
          </Row>
        ) : (
          <>
            <IconTile icon="upload-file" tone={disabled ? 'neutral' : 'primary'} size={48} shape="circle" />
            <Text weight="600" color={disabled ? 'text3' : 'primary'}>
              {t('documents.file.choose')}
            </Text>
          </>
        )}
      </Touchable>
    </Field>
  );
}

const useStyles = createThemedStyles(() => ({
  empty: {
    alignItems: 'center',
    borderRadius: radius.md,
    borderStyle: 'dashed',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  file: { paddingVertical: COMPACT_SPACING },
}));
