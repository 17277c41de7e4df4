import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Device } from '../../../data/api/types';
import { useReleaseLockout, useSetLockout } from '../../../data/queries/deviceOperation';
import { Notice } from '../../components/Notice';
import { ConfirmSheet } from '../../components/Sheet';
import { FormTextField } from '../../components/TextField';
import { createRequiredTextSchema, MAX_NOTE_LENGTH } from '../../formSchemas';

interface LockoutSheetProps {
  device: Device;
  onClose: () => void;
}

export function SetLockoutSheet({ device, onClose }: LockoutSheetProps): ReactNode {
  const { t } = useTranslation();
  const setLockout = useSetLockout(device);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ reason: createRequiredTextSchema(t, MAX_NOTE_LENGTH) })),
    defaultValues: { reason: '' },
  });
  return (
    <ConfirmSheet
      icon="lock"
      tone="warning"
      title={t('control.lockout.lockTitle', { name: device.name })}
      description={t('control.lockout.lockDescription')}
      confirmLabel={t('control.lockout.lock')}
      isDismissible={!formState.isDirty}
      isLoading={setLockout.isPending}
      needsConnection
      error={setLockout.error}
      onConfirm={handleSubmit(values => setLockout.mutate(values, { onSuccess: onClose }))}
      onClose={onClose}
    >
      <FormTextField control={control} name="reason" label={t('control.lockout.reason')} multiline />
      <Notice tone="warning" message={t('control.lockout.isolation')} />
      {device.state === 'running' && <Notice tone="danger" message={t('control.lockout.stillRunning')} />}
    </ConfirmSheet>
  );
}

export function ReleaseLockoutSheet({ device, onClose }: LockoutSheetProps): ReactNode {
  const { t } = useTranslation();
  const releaseLockout = useReleaseLockout(device);
  return (
    <ConfirmSheet
      icon="lock-open"
      title={t('control.lockout.releaseTitle', { name: device.name })}
      description={t('control.lockout.lockedBy', { name: device.lockout?.userName })}
      confirmLabel={t('control.lockout.releaseConfirm')}
      isLoading={releaseLockout.isPending}
      needsConnection
      error={releaseLockout.error}
      onConfirm={() => releaseLockout.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    >
      <Notice tone="warning" message={t('control.lockout.releaseWarning')} />
    </ConfirmSheet>
  );
}
