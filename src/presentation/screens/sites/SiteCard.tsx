import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AlarmSummary, Site } from '../../../data/api/types';
import { formatQuantity } from '../../../domain/numbers';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { formatAge } from '../../i18n/timeFormat';
import { useStackNavigation } from '../../navigation/types';
import { COMPACT_SPACING, spacing } from '../../theme/tokens';
import { ALARM_LEVEL_TONES, getAlarmTitle } from '../alarms/appearance';
import { SITE_TYPE_ICONS } from './appearance';
import { DetailLine } from './DetailLine';
import { describeInspectionDue, getDaysUntilInspection, getInspectionTone } from './inspection';
import { SiteStatusPill } from './SiteStatusPill';

const TILE_SIZE = 40;

function describeAlarms(t: TFunction, topAlarm: AlarmSummary, openAlarmCount: number): string {
  const title = getAlarmTitle(t, topAlarm);
  const description =
    topAlarm.value === null ? title : `${title} ${formatQuantity(topAlarm.value, topAlarm.unit)}`;
  return openAlarmCount > 1
    ? `${description} · ${t('sites.moreAlarms', { count: openAlarmCount - 1 })}`
    : description;
}

export const SiteCard = memo(function SiteCardContent({ site }: { site: Site }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const now = useNow();
  const { topAlarm } = site;
  const inspectionDayCount = getDaysUntilInspection(site, now);
  const lastReport = site.lastReportAt ? formatAge(t, site.lastReportAt, now) : t('sites.neverReported');
  return (
    <Card onPress={() => navigation.navigate('SiteDetail', { siteId: site.id })} style={styles.card}>
      <Row gap={COMPACT_SPACING}>
        <IconTile icon={SITE_TYPE_ICONS[site.type]} size={TILE_SIZE} />
        <Column fill>
          <Text weight="500" numberOfLines={2}>
            {site.name}
          </Text>
          <Text size="small" color="text2">
            {`${t(`sites.types.${site.type}`)} · ${lastReport}`}
          </Text>
        </Column>
        <SiteStatusPill status={site.status} />
      </Row>
      {(topAlarm || inspectionDayCount !== null) && (
        <Column gap={spacing.xs} style={styles.details}>
          {topAlarm && (
            <DetailLine
              icon="error"
              tone={ALARM_LEVEL_TONES[topAlarm.level]}
              text={describeAlarms(t, topAlarm, site.openAlarmCount)}
            />
          )}
          {inspectionDayCount !== null && (
            <DetailLine
              icon="event"
              tone={getInspectionTone(inspectionDayCount)}
              text={describeInspectionDue(t, inspectionDayCount)}
            />
          )}
        </Column>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: 14 },
  details: { marginLeft: TILE_SIZE + COMPACT_SPACING },
});
