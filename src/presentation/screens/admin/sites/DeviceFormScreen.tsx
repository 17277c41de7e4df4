import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Device, SiteDetail } from '../../../../data/api/types';
import {
  useCreateDevice,
  useDeleteDevice,
  useUpdateDevice,
} from '../../../../data/queries/siteAdministration';
import { useSite } from '../../../../data/queries/sites';
import { suggestCode } from '../../../../domain/codes';
import { ChoiceGrid } from '../../../components/ChoiceGrid';
import { FormScreen } from '../../../components/FormScreen';
import { RowGroup } from '../../../components/ListRow';
import { FormNumberField } from '../../../components/NumberField';
import { SwitchRow } from '../../../components/SwitchRow';
import { FormTextField } from '../../../components/TextField';
import {
  createCodeSchema,
  createNameSchema,
  createOptionalNumberSchema,
  createUnitSchema,
  formatNumberInput,
} from '../../../formSchemas';
import type { ScreenProps } from '../../../navigation/types';
import { DEVICE_KIND_ICONS } from '../../sites/appearance';
import { FieldPair } from '../common/FieldPair';
import { FormDeleteAction } from '../common/FormDeleteAction';
import { RecordLoader } from '../common/RecordLoader';
import { useRecordForm } from '../common/useRecordForm';

const DEVICE_KINDS = Object.keys(DEVICE_KIND_ICONS) as Device['kind'][];
const SETPOINT_FIELDS = ['minSet', 'maxSet', 'setpointUnit'] as const;

export function DeviceFormScreen({ route }: ScreenProps<'DeviceForm'>): ReactNode {
  const { t } = useTranslation();
  const { siteId, deviceId } = route.params;
  const title = t(deviceId ? 'admin.device.edit' : 'admin.device.create');
  return (
    <RecordLoader title={title} query={useSite(siteId)}>
      {site => {
        const device = site.devices.find(({ id }) => id === deviceId);
        return deviceId && !device ? undefined : <DeviceForm title={title} site={site} device={device} />;
      }}
    </RecordLoader>
  );
}

function DeviceForm({
  title,
  site,
  device,
}: {
  title: string;
  site: SiteDetail;
  device?: Device;
}): ReactNode {
  const { t } = useTranslation();
  const createDevice = useCreateDevice(site.id);
  const updateDevice = useUpdateDevice();
  const deleteDevice = useDeleteDevice();
  const form = useRecordForm(
    z.object({
      kind: z.enum(DEVICE_KINDS),
      name: createNameSchema(t),
      code: createCodeSchema(t),
      controllable: z.boolean(),
      minSet: createOptionalNumberSchema(t),
      maxSet: createOptionalNumberSchema(t),
      setpointUnit: createUnitSchema(t).transform(unit => unit || null),
    }),
    {
      kind: device?.kind ?? 'pump',
      name: device?.name ?? '',
      code: device?.code ?? suggestCode('pump', site.devices),
      controllable: device?.controllable ?? false,
      minSet: formatNumberInput(device?.minSet),
      maxSet: formatNumberInput(device?.maxSet),
      setpointUnit: device?.setpointUnit ?? '',
    },
  );
  const { control } = form;
  const kindField = useController({ control, name: 'kind' }).field;
  const controllableField = useController({ control, name: 'controllable' }).field;

  function changeKind(kind: Device['kind']): void {
    if (!device && form.getValues('code') === suggestCode(kindField.value, site.devices)) {
      form.setValue('code', suggestCode(kind, site.devices), { shouldDirty: true });
    }
    kindField.onChange(kind);
  }

  function changeControllable(isControllable: boolean): void {
    // A hidden field must not hold an edit that blocks Save.
    SETPOINT_FIELDS.forEach(name => form.resetField(name));
    controllableField.onChange(isControllable);
  }

  return (
    <FormScreen
      title={title}
      subtitle={site.name}
      form={form}
      save={(values, changes) =>
        device ? updateDevice.mutateAsync({ id: device.id, ...changes }) : createDevice.mutateAsync(values)
      }
    >
      <ChoiceGrid
        label={t('admin.fields.kind')}
        value={kindField.value}
        onChange={changeKind}
        options={DEVICE_KINDS.map(kind => ({
          value: kind,
          label: t(`sites.deviceKinds.${kind}`),
          icon: DEVICE_KIND_ICONS[kind],
        }))}
      />
      <FormTextField control={control} name="name" label={t('admin.fields.name')} />
      <FormTextField
        control={control}
        name="code"
        label={t('admin.fields.code')}
        hint={t(device ? 'admin.codeChangeHint' : 'admin.codeHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <RowGroup>
        <SwitchRow
          icon="settings-remote"
          title={t('admin.fields.controllable')}
          subtitle={t('admin.device.controllableHint')}
          value={controllableField.value}
          onChange={changeControllable}
        />
      </RowGroup>
      {controllableField.value && (
        <>
          <FieldPair>
            <FormNumberField control={control} name="minSet" label={t('admin.fields.min_set')} />
            <FormNumberField control={control} name="maxSet" label={t('admin.fields.max_set')} />
          </FieldPair>
          <FormTextField
            control={control}
            name="setpointUnit"
            label={t('admin.fields.setpoint_unit')}
            hint={t('admin.device.setpointHint')}
            autoCapitalize="none"
            autoCorrect={false}
          />
        </>
      )}
      {device && (
        <FormDeleteAction
          label={t('admin.device.delete')}
          recordName={device.name}
          consequences={t('admin.device.deleteConsequences', { returnObjects: true })}
          runAction={() => deleteDevice.mutateAsync(device.id)}
          form={form}
        />
      )}
    </FormScreen>
  );
}
