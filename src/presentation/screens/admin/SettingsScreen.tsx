import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Schemas } from '../../../data/api/types';
import { useSettings, useUpdateSettings } from '../../../data/queries/settings';
import { FormScreen } from '../../components/FormScreen';
import { FormNumberField } from '../../components/NumberField';
import { FormTextField } from '../../components/TextField';
import {
  createNumberSchema,
  createRequiredTextSchema,
  createTextSchema,
  MAX_EMAIL_LENGTH,
  MAX_PHONE_LENGTH,
} from '../../formSchemas';
import { RecordLoader } from './common/RecordLoader';
import { useRecordForm } from './common/useRecordForm';

const MINUTES_RULE = { min: 1, max: 1440, isInteger: true };
const COMMAND_TIMEOUT_RULE = { min: 5, max: 600, isInteger: true };
const MAX_TIME_ZONE_LENGTH = 64;
const DURATION_FIELDS = [
  { name: 'offlineAfterMin', textKey: 'offline_after_min', unit: 'minutes' },
  { name: 'escalateAfterMin', textKey: 'escalate_after_min', unit: 'minutes' },
  { name: 'commandTimeoutS', textKey: 'command_timeout_s', unit: 'seconds' },
] as const;

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('admin.links.Settings.title')} query={useSettings()}>
      {settings => <SettingsForm settings={settings} />}
    </RecordLoader>
  );
}

function SettingsForm({ settings }: { settings: Schemas['SettingsResponse'] }): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const form = useRecordForm(
    z.object({
      supportPhone: createTextSchema(t, MAX_PHONE_LENGTH),
      supportEmail: createTextSchema(t, MAX_EMAIL_LENGTH),
      offlineAfterMin: createNumberSchema(t, MINUTES_RULE),
      escalateAfterMin: createNumberSchema(t, MINUTES_RULE),
      commandTimeoutS: createNumberSchema(t, COMMAND_TIMEOUT_RULE),
      timeZone: createRequiredTextSchema(t, MAX_TIME_ZONE_LENGTH),
    }),
    {
      ...settings,
      offlineAfterMin: String(settings.offlineAfterMin),
      escalateAfterMin: String(settings.escalateAfterMin),
      commandTimeoutS: String(settings.commandTimeoutS),
    },
  );
  const { control } = form;
  return (
    <FormScreen
      title={t('admin.links.Settings.title')}
      form={form}
      save={(_values, changes) => updateSettings.mutateAsync(changes)}
    >
      <FormTextField
        control={control}
        name="supportPhone"
        label={t('admin.fields.support_phone')}
        hint={t('admin.settingHints.support_phone')}
        keyboardType="phone-pad"
      />
      <FormTextField
        control={control}
        name="supportEmail"
        label={t('admin.fields.support_email')}
        hint={t('admin.settingHints.support_email')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {DURATION_FIELDS.map(({ name, textKey, unit }) => (
        <FormNumberField
          key={name}
          control={control}
          name={name}
          label={t(`admin.fields.${textKey}`)}
          hint={t(`admin.settingHints.${textKey}`)}
          suffix={t(`admin.units.${unit}`)}
          isPositiveInteger
        />
      ))}
      <FormTextField
        control={control}
        name="timeZone"
        label={t('admin.fields.time_zone')}
        hint={t('admin.settingHints.time_zone')}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormScreen>
  );
}
