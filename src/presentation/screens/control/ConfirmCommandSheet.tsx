import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isPermanentRefusal } from '../../../data/api/errors';
import type { Device, SiteDetail } from '../../../data/api/types';
import { type CommandRequest, useSendCommand } from '../../../data/queries/commands';
import type { BlockReason } from '../../../domain/commands';
import { Notice } from '../../components/Notice';
import { ConfirmSheet } from '../../components/Sheet';
import { useNow } from '../../hooks/useNow';
import { ACTION_ICONS, formatSetpoint, formatStateAge } from './appearance';

interface ConfirmCommandSheetProps {
  site: SiteDetail;
  device: Device;
  request: CommandRequest;
  /** Set if the command became impossible while the sheet was open. */
  blockReason: BlockReason | null;
  onClose: () => void;
}

export function ConfirmCommandSheet({
  site,
  device,
  request,
  blockReason,
  onClose,
}: ConfirmCommandSheetProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow(1000);
  const sendCommand = useSendCommand(device.id);
  const refusal = isPermanentRefusal(sendCommand.error) ? sendCommand.error : null;
  const state = device.stateReportedAt
    ? t('control.confirm.state', {
        state: t(`sites.deviceStates.${device.state}`),
        age: formatStateAge(t, device.stateReportedAt, now),
      })
    : t('sites.detail.noState');
  return (
    <ConfirmSheet
      icon={ACTION_ICONS[request.action]}
      tone={request.action === 'stop' ? 'danger' : 'primary'}
      title={t(`control.confirm.titles.${request.action}`, {
        name: device.name,
        value: formatSetpoint(request.value, device.setpointUnit),
      })}
      description={`${site.name} · ${state}`}
      confirmLabel={t(`control.confirm.labels.${request.action}`)}
      isLoading={sendCommand.isPending}
      isConfirmDisabled={blockReason !== null}
      error={refusal}
      onConfirm={() => sendCommand.mutate(request, { onSuccess: onClose })}
      onClose={onClose}
    >
      {device.state === 'fault' && <Notice tone="danger" message={t('control.confirm.fault')} />}
      {site.openAlarmCount > 0 && (
        <Notice
          tone="warning"
          message={
            site.criticalAlarmCount > 0
              ? t('control.confirm.criticalAlarms', { count: site.criticalAlarmCount })
              : t('control.confirm.alarms', { count: site.openAlarmCount })
          }
        />
      )}
      {sendCommand.isError && !refusal && <Notice tone="danger" message={t('control.confirm.noAnswer')} />}
      {blockReason && !refusal && (
        <Notice tone="neutral" message={t(`control.blockReasons.${blockReason}`)} />
      )}
    </ConfirmSheet>
  );
}
