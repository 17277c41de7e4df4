import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatQuantity } from '../../../../domain/numbers';
import type { Thresholds } from '../../../../domain/readings';
import { getCriticalBoundary } from '../../../../domain/thresholds';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { COMPACT_SPACING, spacing } from '../../../theme/tokens';
import { AlarmLevelPill } from '../../alarms/AlarmLevelPill';

/** States which readings would raise a warning and which a critical alarm. */
export function ThresholdPreview({ low, high, unit }: Thresholds & { unit: string }): ReactNode {
  const { t } = useTranslation();
  if (low === null && high === null) {
    return <Notice tone="neutral" message={t('admin.point.noLimitsHint')} />;
  }
  if (low !== null && high !== null && low >= high) {
    return <Notice tone="warning" message={t('admin.point.limitsOutOfOrder')} />;
  }
  // A threshold of 0 has no warning band: any breach of it is critical.
  const boundaries = [
    { level: 'critical', key: 'above', value: high === null ? null : getCriticalBoundary('high', high) },
    { level: 'warning', key: 'above', value: high === 0 ? null : high },
    { level: 'warning', key: 'below', value: low === 0 ? null : low },
    { level: 'critical', key: 'below', value: low === null ? null : getCriticalBoundary('low', low) },
  ] as const;
  return (
    <Card style={styles.card}>
      {boundaries.map(
        ({ level, key, value }) =>
          value !== null && (
            <Row key={`${level}-${key}`} justify="space-between">
              <Text weight="500" style={styles.condition}>
                {t(`admin.point.${key}`, { value: formatQuantity(value, unit) })}
              </Text>
              <AlarmLevelPill level={level} />
            </Row>
          ),
      )}
      <Text size="small" color="text3">
        {t('admin.point.criticalHint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: COMPACT_SPACING },
  condition: { flex: 1 },
});
