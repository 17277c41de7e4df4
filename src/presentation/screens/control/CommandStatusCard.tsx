import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Command } from '../../../data/queries/commands';
import { clamp } from '../../../domain/clamp';
import { Card } from '../../components/Card';
import { FractionBar } from '../../components/FractionBar';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { COMPACT_SPACING } from '../../theme/tokens';
import { COMMAND_STATUS_TONES, describeFailure, getCommandTitle } from './appearance';

// After this long, a finished command appears only in the history.
const RESULT_DISPLAY_DURATION_MS = 10 * 60_000;

const STATUS_ICONS: Record<Command['status'], IconName> = {
  pending: 'hourglass-top',
  done: 'check',
  failed: 'close',
  timeout: 'timer-off',
};

function describeOutcome(t: TFunction, command: Command, now: number): string[] {
  if (command.status !== 'pending') {
    return command.status === 'done' ? [t('control.outcomes.done')] : describeFailure(t, command, now);
  }
  if (now >= Date.parse(command.expiresAt)) {
    return [t('control.outcomes.overdue')];
  }
  return [t(command.deliveredAt ? 'control.outcomes.delivered' : 'control.outcomes.waiting')];
}

/** The newest command: its countdown while it is pending, and then its outcome. */
export function CommandStatusCard({ command }: { command: Command }): ReactNode {
  const { t } = useTranslation();
  const now = useNow(1000);
  if (command.resolvedAt && now - Date.parse(command.resolvedAt) > RESULT_DISPLAY_DURATION_MS) {
    return null;
  }
  const expiresAt = Date.parse(command.expiresAt);
  const totalMs = expiresAt - Date.parse(command.createdAt);
  const remainingMs = clamp(expiresAt - now, 0, totalMs);
  const tone = COMMAND_STATUS_TONES[command.status];
  return (
    <Card style={styles.card}>
      <Row gap={COMPACT_SPACING} align="flex-start">
        <IconTile icon={STATUS_ICONS[command.status]} tone={tone} shape="circle" />
        <Column fill aria-live="polite">
          <Text weight="600" color={tone}>
            {`${getCommandTitle(t, command)} · ${t(`control.statuses.${command.status}`)}`}
          </Text>
          {describeOutcome(t, command, now).map(sentence => (
            <Text key={sentence} size="small" color="text2">
              {sentence}
            </Text>
          ))}
        </Column>
      </Row>
      {command.status === 'pending' && (
        <Row gap={COMPACT_SPACING}>
          <Column fill>
            <FractionBar fraction={remainingMs / totalMs} />
          </Column>
          <Text role="timer" size="small" weight="600" color="primary">
            {t('control.secondsLeft', { count: Math.ceil(remainingMs / 1000) })}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: COMPACT_SPACING },
});
