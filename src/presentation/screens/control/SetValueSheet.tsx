import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Device } from '../../../data/api/types';
import { FormNumberField } from '../../components/NumberField';
import { ConfirmSheet } from '../../components/Sheet';
import { createNumberSchema } from '../../formSchemas';
import { ACTION_ICONS, formatSetpoint } from './appearance';

interface SetValueSheetProps {
  device: Device;
  limits: { min: number; max: number };
  onSubmit: (value: number) => void;
  onClose: () => void;
}

export function SetValueSheet({ device, limits, onSubmit, onClose }: SetValueSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ value: createNumberSchema(t, limits) })),
    defaultValues: { value: '' },
  });
  const submitValue = handleSubmit(({ value }) => onSubmit(value));
  return (
    <ConfirmSheet
      icon={ACTION_ICONS.set}
      title={t('control.actions.set')}
      description={device.name}
      confirmLabel={t('control.setValue.continue')}
      isDismissible={!formState.isDirty}
      onConfirm={submitValue}
      onClose={onClose}
    >
      <FormNumberField
        control={control}
        name="value"
        label={t('control.setValue.label')}
        hint={t('control.setValue.limits', {
          min: formatSetpoint(limits.min, null),
          max: formatSetpoint(limits.max, device.setpointUnit),
        })}
        suffix={device.setpointUnit}
        onSubmitEditing={() => submitValue()}
      />
    </ConfirmSheet>
  );
}
