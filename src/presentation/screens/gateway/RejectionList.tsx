import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { GatewayRejection } from '../../../data/queries/gateway';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { TitledCard } from '../../components/TitledCard';
import { useNow } from '../../hooks/useNow';
import { formatAge } from '../../i18n/timeFormat';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';

// An older rejection has probably been fixed, so it is shown without the warning colour.
const ONGOING_DURATION_MS = 15 * 60_000;

/** `rejections` share one reason, and the latest is first. */
function RejectionCard({ rejections }: { rejections: GatewayRejection[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const [{ reason, lastAt }] = rejections;
  const isOngoing = now - Date.parse(lastAt) < ONGOING_DURATION_MS;
  const count = rejections.reduce((sum, rejection) => sum + rejection.occurrenceCount, 0);
  const codes = rejections.map(rejection => rejection.code).filter(Boolean);
  return (
    <TitledCard
      icon={isOngoing ? 'warning' : 'history'}
      tone={isOngoing ? 'warning' : 'neutral'}
      title={t(`gateway.reasons.${reason}.cause`)}
      subtitle={t('gateway.rejections.occurrences', { count, age: formatAge(t, lastAt, now) })}
    >
      {codes.length > 0 && (
        <Row wrap gap={spacing.xs}>
          {codes.map(code => (
            <Text key={code} selectable size="small" weight="500" style={styles.code}>
              {code}
            </Text>
          ))}
        </Row>
      )}
      <Text size="small" color="text2">
        {t(`gateway.reasons.${reason}.fix`)}
      </Text>
    </TitledCard>
  );
}

/** One card per cause, with the affected codes and the fix. */
export function RejectionList({ rejections }: { rejections: GatewayRejection[] }): ReactNode {
  const { t } = useTranslation();
  if (rejections.length === 0) {
    return (
      <TitledCard
        icon="task-alt"
        tone="neutral"
        title={t('gateway.rejections.none')}
        subtitle={t('gateway.rejections.noneHint')}
      />
    );
  }
  const reasons = [...new Set(rejections.map(rejection => rejection.reason))];
  return reasons.map(reason => (
    <RejectionCard key={reason} rejections={rejections.filter(rejection => rejection.reason === reason)} />
  ));
}

const useStyles = createThemedStyles(theme => ({
  code: {
    backgroundColor: theme.page,
    borderRadius: radius.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
  },
}));
