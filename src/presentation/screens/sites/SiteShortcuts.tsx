import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useStackNavigation } from '../../navigation/types';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';

const SHORTCUTS = [
  { routeName: 'SiteEvents', icon: 'event-note', labelKey: 'sites.detail.events' },
  { routeName: 'Trend', icon: 'show-chart', labelKey: 'sites.detail.trend' },
  { routeName: 'Documents', icon: 'description', labelKey: 'sites.detail.documents' },
] as const;

export function SiteShortcuts({ siteId }: { siteId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Row wrap align="stretch">
      {SHORTCUTS.map(({ routeName, icon, labelKey }) => (
        <Card
          key={routeName}
          accessibilityLabel={t(labelKey)}
          onPress={() => navigation.navigate(routeName, { siteId })}
          style={styles.shortcut}
        >
          <Icon name={icon} size={20} color="primary" />
          <Text size="small" weight="600">
            {t(labelKey)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    gap: 6,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    padding: spacing.sm,
  },
});
