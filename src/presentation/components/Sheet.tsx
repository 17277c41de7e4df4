import { type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';

import { useIsOnline } from '../../data/ServicesContext';
import { createThemedStyles } from '../theme/ThemeContext';
import { COMPACT_SPACING, radius, spacing, type Tone } from '../theme/tokens';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { ErrorNotice, Notice } from './Notice';
import { Text } from './Text';

interface SheetProps extends PropsWithChildren {
  title: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  /** While false, the backdrop and Android's back button do nothing, so typed text is not lost. */
  isDismissible?: boolean;
  onClose: () => void;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({
  title,
  description,
  icon,
  tone,
  isDismissible = true,
  onClose,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const sheetRef = useRef<ActionSheetRef>(null);
  // ActionSheet keeps its old position when the window is resized, as on unfolding a phone, so it is remounted.
  const { width } = useWindowDimensions();
  useEffect(() => sheetRef.current?.show(), [width]);
  return (
    <ActionSheet
      key={width}
      ref={sheetRef}
      closable={isDismissible}
      containerStyle={styles.sheet}
      defaultOverlayOpacity={0.5}
      headerAlwaysVisible
      indicatorStyle={styles.handle}
      onClose={onClose}
    >
      <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Row gap={COMPACT_SPACING}>
          {icon && <IconTile icon={icon} tone={tone} size={44} shape="circle" />}
          <Column fill>
            <Text role="heading" size="heading" weight="700">
              {title}
            </Text>
            {description ? (
              <Text size="small" color="text2">
                {description}
              </Text>
            ) : null}
          </Column>
        </Row>
        {children}
      </ScrollView>
    </ActionSheet>
  );
}

interface ConfirmSheetProps extends SheetProps {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  /** While offline, disables the action and says why. */
  needsConnection?: boolean;
  error?: unknown;
}

/** A sheet with Cancel and one action. With tone "danger" the action is red. */
export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  onConfirm,
  isLoading,
  isConfirmDisabled,
  needsConnection = false,
  error,
  isDismissible = true,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isBlockedOffline = !useIsOnline() && needsConnection;
  return (
    <Sheet {...sheetProps} isDismissible={isDismissible && !isLoading}>
      {children}
      {isBlockedOffline ? (
        <Notice tone="neutral" icon="cloud-off" message={t('common.needsConnection')} />
      ) : (
        <ErrorNotice error={error} />
      )}
      <Row align="stretch">
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="tinted"
          size="large"
          disabled={isLoading}
          onPress={sheetProps.onClose}
          style={styles.action}
        />
        <Button
          label={confirmLabel}
          variant={sheetProps.tone === 'danger' ? 'danger' : 'solid'}
          size="large"
          isLoading={isLoading}
          disabled={isConfirmDisabled || isBlockedOffline}
          onPress={onConfirm}
          style={styles.action}
        />
      </Row>
    </Sheet>
  );
}

const useStyles = createThemedStyles(theme => ({
  sheet: { backgroundColor: theme.card, borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl },
  handle: { backgroundColor: theme.border, height: 4, marginTop: spacing.sm, width: 40 },
  content: { gap: spacing.md, padding: spacing.md, paddingBottom: spacing.lg },
  action: { flex: 1 },
}));
