import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Site } from '../../../data/api/types';
import { useCurrentUser } from '../../../data/ServicesContext';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { brand, COMPACT_SPACING, darkTheme, MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { SITE_STATUS_TONES, SITE_STATUSES } from './appearance';
import type { SiteFilter } from './siteFilter';

interface SiteSummaryCardProps {
  sites: readonly Site[];
  selectedStatus: SiteFilter['status'];
  onSelectStatus: (status: SiteFilter['status']) => void;
}

export function SiteSummaryCard({ sites, selectedStatus, onSelectStatus }: SiteSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const groups = SITE_STATUSES.map(status => ({
    status,
    count: sites.filter(site => site.status === status).length,
    backgroundColor: darkTheme.tones[SITE_STATUS_TONES[status]].text,
  }));
  const attentionCount = sites.filter(site => site.status !== 'online').length;
  return (
    <Column gap={spacing.sm} style={styles.card}>
      <Column>
        <Text size="small" style={styles.text}>
          {t(user.role === 'admin' ? 'sites.allSites' : 'sites.mySites')}
        </Text>
        <Text size="large" weight="700" style={styles.text}>
          {attentionCount > 0
            ? t('sites.needAttention', { count: attentionCount, total: sites.length })
            : t('sites.allNormal')}
        </Text>
      </Column>
      <Row gap={2}>
        {groups.map(
          ({ status, count, backgroundColor }) =>
            count > 0 && <View key={status} style={[styles.bar, { flex: count, backgroundColor }]} />,
        )}
      </Row>
      <Row wrap style={styles.chips}>
        {groups.map(({ status, count, backgroundColor }) => (
          <Touchable
            key={status}
            aria-selected={status === selectedStatus}
            onPress={() => onSelectStatus(status === selectedStatus ? 'all' : status)}
            style={styles.touchTarget}
          >
            <View style={[styles.chip, status === selectedStatus && styles.selectedChip]}>
              <View style={[styles.dot, { backgroundColor }]} />
              <Text size="small" weight="500" style={styles.text}>
                {t('sites.statusCount', { count, status: t(`sites.statuses.${status}`) })}
              </Text>
            </View>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: brand.blue,
    borderRadius: radius.lg,
    marginBottom: spacing.xs,
    padding: spacing.md,
  },
  text: { color: brand.white },
  bar: { borderRadius: radius.pill, height: 6, minWidth: 6 },
  // The margins cancel the part of each touch target that is outside its chip.
  chips: { marginBottom: -spacing.sm, marginTop: -6, rowGap: 0 },
  touchTarget: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  chip: {
    alignItems: 'center',
    backgroundColor: brand.translucentWhite,
    borderColor: 'transparent',
    borderRadius: radius.pill,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: COMPACT_SPACING - 2,
    paddingVertical: 3,
  },
  selectedChip: { borderColor: brand.white },
  dot: { borderRadius: radius.pill, height: 10, width: 10 },
});
