import type { TFunction } from 'i18next';

import type { Device } from '../../../data/api/types';
import type { Command } from '../../../data/queries/commands';
import type { IconName } from '../../components/Icon';
import { formatNumberInput } from '../../formSchemas';
import { formatAge, formatDuration, formatTime } from '../../i18n/timeFormat';
import type { Tone } from '../../theme/tokens';
import { DEVICE_STATE_TONES } from '../sites/appearance';

export const ACTION_ICONS: Record<Command['action'], IconName> = {
  start: 'play-arrow',
  stop: 'stop',
  set: 'tune',
};

export const COMMAND_STATUS_TONES: Record<Command['status'], Tone> = {
  pending: 'primary',
  done: 'success',
  failed: 'danger',
  timeout: 'warning',
};

/** At an offline site "running" is only the last known state, so it is not green. */
export function getDeviceTone(device: Device, isSiteOffline: boolean): Tone {
  return isSiteOffline && device.state === 'running' ? 'neutral' : DEVICE_STATE_TONES[device.state];
}

export function formatHours(durationS: number): string {
  return (durationS / 3600).toFixed(1);
}

/** Never rounds, so the user confirms exactly the value that is sent. */
export function formatSetpoint(value: number | null, unit: string | null): string {
  return [formatNumberInput(value), unit].filter(Boolean).join(' ');
}

/** Like `formatAge`, but "12 s ago" within the first minute. */
export function formatStateAge(t: TFunction, reportedAt: string, now: number): string {
  const ageMs = now - Date.parse(reportedAt);
  return ageMs < 1000
    ? formatAge(t, reportedAt, now)
    : t('time.ago', { duration: formatDuration(t, ageMs, 1) });
}

export function getCommandTitle(t: TFunction, command: Command): string {
  return command.action === 'set'
    ? t('control.setTo', { value: formatSetpoint(command.value, command.unit) })
    : t(`control.actions.${command.action}`);
}

/** Returns the sentences that explain a failed or timed-out command, and none for any other. */
export function describeFailure(t: TFunction, command: Command, now: number): string[] {
  const { failureCause, resultAt, resultReason: reason, resultStatus } = command;
  if (command.status === 'pending' || command.status === 'done') {
    return [];
  }
  if (failureCause === 'gateway') {
    return [reason ? t('control.outcomes.refused', { reason }) : t('control.failureCauses.gateway')];
  }
  const sentences: string[] = [
    failureCause ? t(`control.failureCauses.${failureCause}`) : t('control.outcomes.timeout'),
  ];
  if (resultStatus && resultAt) {
    const status = t(`control.statuses.${resultStatus}`);
    const result = reason ? t('control.outcomes.withReason', { status, reason }) : status;
    sentences.push(t('control.outcomes.lateResult', { time: formatTime(t, resultAt, now), result }));
  } else if (failureCause && command.deliveredAt) {
    sentences.push(t('control.outcomes.mayHaveRun'));
  }
  return sentences;
}
