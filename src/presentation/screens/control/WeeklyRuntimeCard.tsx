import { format, parseISO } from 'date-fns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWeeklyRuntime, type WeeklyRuntime } from '../../../data/queries/deviceOperation';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { ErrorNotice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { formatHours } from './appearance';

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 2;

export function WeeklyRuntimeCard({ deviceId }: { deviceId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: week, error, refetch } = useWeeklyRuntime(deviceId);
  const total = week && (
    <Text size="small" color="text2">
      {t('control.runtime.summary', { hours: formatHours(week.runtimeS), count: week.startCount })}
    </Text>
  );
  const placeholder = error ? (
    <ErrorNotice error={error} onRetry={() => refetch()} />
  ) : (
    <Skeleton heights={[180]} />
  );
  return (
    <Section title={t('control.runtime.week')} trailing={total}>
      {week ? <RuntimeBars days={week.days} /> : placeholder}
    </Section>
  );
}

function RuntimeBars({ days }: Pick<WeeklyRuntime, 'days'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxRuntimeS = Math.max(1, ...days.map(day => day.runtimeS));
  return (
    <Card style={styles.card}>
      <Row gap={0} align="flex-end">
        {days.map(({ date, runtimeS, startCount }) => {
          const day = parseISO(date);
          const hours = formatHours(runtimeS);
          const summary = t('control.runtime.summary', { hours, count: startCount });
          const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * runtimeS) / maxRuntimeS);
          return (
            <Column
              key={date}
              accessible
              aria-label={`${format(day, t('time.patterns.day'))}, ${summary}`}
              fill
              align="center"
              gap={2}
            >
              <Text size="caption" weight="600">
                {hours}
              </Text>
              <View style={[styles.bar, runtimeS === 0 && styles.emptyBar, { height }]} />
              <Text size="caption" color="text3" numberOfLines={1} adjustsFontSizeToFit>
                {format(day, t('time.patterns.axisDay'))}
              </Text>
              <Text size="caption" color="text2" weight="500">
                {t('control.runtime.starts', { count: startCount })}
              </Text>
            </Column>
          );
        })}
      </Row>
      <Text size="caption" color="text3" align="center">
        {t('control.runtime.legend')}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles(theme => ({
  card: { gap: spacing.sm },
  bar: { backgroundColor: theme.tones.primary.graphic, borderRadius: 4, width: 24 },
  emptyBar: { backgroundColor: theme.border },
}));
