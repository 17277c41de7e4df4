import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../i18n/errorMessage';
import { useTheme } from '../theme/ThemeContext';
import { COMPACT_SPACING, MIN_TOUCH_SIZE, radius, spacing, type Tone } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  tone: Tone;
  icon?: IconName;
  /** Makes the whole notice a button. It shows `actionLabel`, or else a chevron. */
  onPress?: () => void;
  actionLabel?: string;
}

const ICON_BY_TONE: Record<Tone, IconName> = {
  primary: 'info',
  success: 'check-circle',
  warning: 'warning',
  danger: 'error',
  neutral: 'info',
};

export function Notice({
  message,
  tone,
  icon = ICON_BY_TONE[tone],
  onPress,
  actionLabel,
}: NoticeProps): ReactNode {
  const backgroundColor = useTheme().tones[tone].tint;
  const content = (
    <Row style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} size={18} color={tone} />
      <Text aria-live="polite" size="small" weight="500" color={tone} style={styles.message}>
        {message}
      </Text>
      {actionLabel ? (
        <Text size="small" weight="700" color={tone} style={styles.action}>
          {actionLabel}
        </Text>
      ) : (
        onPress && <Icon name="chevron-right" size={20} color={tone} />
      )}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

/** Shows a failed action inline. Renders nothing while `error` is null. */
export function ErrorNotice({ error, onRetry }: { error: unknown; onRetry?: () => void }): ReactNode {
  const { t } = useTranslation();
  if (!error) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      message={getErrorMessage(t, error)}
      onPress={onRetry}
      actionLabel={onRetry && t('common.retry')}
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: radius.field,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: COMPACT_SPACING,
    paddingVertical: spacing.sm,
  },
  message: { flex: 1 },
  action: { textDecorationLine: 'underline' },
});
