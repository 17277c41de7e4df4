import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { GatewayStatus } from '../../../data/queries/gateway';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { StatTile } from '../../components/StatTile';
import { TitledCard } from '../../components/TitledCard';
import { useNow } from '../../hooks/useNow';
import { formatAge, formatDuration } from '../../i18n/timeFormat';

// A smaller offset cannot be told from the time that a report takes to be sampled and sent.
const MAX_NORMAL_OFFSET_S = 90;
const NO_VALUE = '–';

const APPEARANCE_BY_STATE = {
  reporting: { icon: 'sensors', tone: 'success' },
  silent: { icon: 'sensors-off', tone: 'warning' },
  neverReported: { icon: 'router', tone: 'neutral' },
} as const;

function getConnectionState(status: GatewayStatus): keyof typeof APPEARANCE_BY_STATE {
  if (status.lastReportAt === null) {
    return 'neverReported';
  }
  return status.isOnline ? 'reporting' : 'silent';
}

function isClockWrong(offsetS: number | null): boolean {
  return offsetS !== null && Math.abs(offsetS) > MAX_NORMAL_OFFSET_S;
}

function describeClockOffset(t: TFunction, offsetS: number | null, unitCount: 1 | 2): string {
  if (offsetS === null) {
    return NO_VALUE;
  }
  if (!isClockWrong(offsetS)) {
    return t('gateway.clock.correct');
  }
  // Rounding makes a wrong time zone read "8 h" instead of "7 h 59 min".
  const duration = formatDuration(t, Math.round(Math.abs(offsetS) / 60) * 60_000, unitCount);
  return t(offsetS > 0 ? 'gateway.clock.ahead' : 'gateway.clock.behind', { duration });
}

export function GatewaySummary({ status }: { status: GatewayStatus }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const state = getConnectionState(status);
  const hasWrongClock = isClockWrong(status.clockOffsetS);
  return (
    <>
      <TitledCard
        {...APPEARANCE_BY_STATE[state]}
        title={t(`gateway.states.${state}.title`)}
        subtitle={t(`gateway.states.${state}.hint`)}
      />
      <Row>
        <StatTile
          label={t('gateway.lastReport')}
          value={status.lastReportAt ? formatAge(t, status.lastReportAt, now) : NO_VALUE}
        />
        <StatTile
          label={t('gateway.clock.title')}
          value={describeClockOffset(t, status.clockOffsetS, 1)}
          color={hasWrongClock ? 'warning' : undefined}
        />
      </Row>
      {hasWrongClock && (
        <Notice
          tone="warning"
          icon="schedule"
          message={t('gateway.clock.hint', { offset: describeClockOffset(t, status.clockOffsetS, 2) })}
        />
      )}
      {status.logger?.sendsAggregatesOnly && (
        <Notice tone="warning" message={t('gateway.logger.aggregatesOnly')} />
      )}
    </>
  );
}
