import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../data/ServicesContext';
import { formatTime } from '../i18n/timeFormat';
import { createThemedStyles } from '../theme/ThemeContext';
import { spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function OfflineBanner({ dataUpdatedAt }: { dataUpdatedAt?: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useIsOnline()) {
    return null;
  }
  return (
    <Row role="alert" style={styles.banner}>
      <Icon name="cloud-off" size={16} color="warning" />
      <Text size="small" color="warning" style={styles.label}>
        {dataUpdatedAt
          ? t('common.offlineSince', { time: formatTime(t, dataUpdatedAt, Date.now()) })
          : t('common.offline')}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles(theme => ({
  banner: { backgroundColor: theme.tones.warning.tint, paddingHorizontal: spacing.md, paddingVertical: 6 },
  label: { flex: 1 },
}));
