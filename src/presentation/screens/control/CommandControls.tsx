import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { v4 as createUuid } from 'uuid';

import type { Device, SiteDetail } from '../../../data/api/types';
import type { Command, CommandRequest } from '../../../data/queries/commands';
import { useIsOnline } from '../../../data/ServicesContext';
import { type CommandAction, type ControlConditions, getBlockReason } from '../../../domain/commands';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { spacing } from '../../theme/tokens';
import { ACTION_ICONS } from './appearance';
import { CommandStatusCard } from './CommandStatusCard';
import { ConfirmCommandSheet } from './ConfirmCommandSheet';
import { SetValueSheet } from './SetValueSheet';

// iOS does not present a modal while another one is being dismissed.
const SHEET_DISMISSAL_DELAY_MS = 100;

interface CommandControlsProps {
  site: SiteDetail;
  device: Device;
  /** Newest first. */
  recentCommands: readonly Command[];
}

export function CommandControls({ site, device, recentCommands }: CommandControlsProps): ReactNode {
  const { t } = useTranslation();
  const [isEnteringValue, setIsEnteringValue] = useState(false);
  // The ID is chosen before the confirmation, so every tap on it names the same command.
  const [request, setRequest] = useState<CommandRequest | null>(null);
  const conditions: ControlConditions = {
    isControllable: device.controllable,
    isPhoneOnline: useIsOnline(),
    isSiteOnline: site.status !== 'offline',
    hasPendingCommand: recentCommands.some(command => command.status === 'pending'),
    isLockedOut: device.lockout !== null,
  };
  const blockReason = getBlockReason('start', conditions);
  const { minSet, maxSet } = device;
  const limits = minSet !== null && maxSet !== null ? { min: minSet, max: maxSet } : null;
  const actions: CommandAction[] = limits ? ['start', 'stop', 'set'] : ['start', 'stop'];

  // The history proves that the command arrived, even if its response was lost.
  if (request && recentCommands.some(command => command.id === request.id)) {
    setRequest(null);
  }

  function openConfirmation(action: CommandAction, value: number | null = null): void {
    setRequest({ id: createUuid(), action, value });
  }

  function submitValue(value: number): void {
    setIsEnteringValue(false);
    setTimeout(() => openConfirmation('set', value), SHEET_DISMISSAL_DELAY_MS);
  }

  return (
    <>
      <Row align="stretch" wrap>
        {actions.map(action => (
          <Button
            key={action}
            label={t(`control.actions.${action}`)}
            icon={ACTION_ICONS[action]}
            variant="outline"
            size="large"
            disabled={getBlockReason(action, conditions) !== null}
            onPress={() => (action === 'set' ? setIsEnteringValue(true) : openConfirmation(action))}
            style={styles.action}
          />
        ))}
      </Row>
      {recentCommands.length > 0 && <CommandStatusCard command={recentCommands[0]} />}
      {blockReason && <Notice tone="neutral" message={t(`control.blockReasons.${blockReason}`)} />}
      {isEnteringValue && limits && (
        <SetValueSheet
          device={device}
          limits={limits}
          onSubmit={submitValue}
          onClose={() => setIsEnteringValue(false)}
        />
      )}
      {request && (
        <ConfirmCommandSheet
          site={site}
          device={device}
          request={request}
          blockReason={getBlockReason(request.action, conditions)}
          onClose={() => setRequest(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
