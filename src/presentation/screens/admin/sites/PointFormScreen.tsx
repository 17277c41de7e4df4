import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Point, SiteDetail } from '../../../../data/api/types';
import { useCreatePoint, useDeletePoint, useUpdatePoint } from '../../../../data/queries/siteAdministration';
import { useSite } from '../../../../data/queries/sites';
import type { StandardCode } from '../../../../data/queries/standardCodes';
import { suggestCode } from '../../../../domain/codes';
import { parseDecimal } from '../../../../domain/numbers';
import { FormScreen } from '../../../components/FormScreen';
import { FormNumberField } from '../../../components/NumberField';
import { SelectField } from '../../../components/Select';
import { FormTextField } from '../../../components/TextField';
import {
  createCodeSchema,
  createNameSchema,
  createOptionalNumberSchema,
  createUnitSchema,
  formatNumberInput,
} from '../../../formSchemas';
import type { ScreenProps } from '../../../navigation/types';
import { FieldPair } from '../common/FieldPair';
import { FormDeleteAction } from '../common/FormDeleteAction';
import { RecordLoader } from '../common/RecordLoader';
import { useRecordForm } from '../common/useRecordForm';
import { StandardCodeField } from './StandardCodeField';
import { ThresholdPreview } from './ThresholdPreview';

const STALE_AFTER_RULE = { min: 1, max: 7 * 1440, isInteger: true };

export function PointFormScreen({ route }: ScreenProps<'PointForm'>): ReactNode {
  const { t } = useTranslation();
  const { siteId, pointId } = route.params;
  const title = t(pointId ? 'admin.point.edit' : 'admin.point.create');
  return (
    <RecordLoader title={title} query={useSite(siteId)}>
      {site => {
        const point = site.points.find(({ id }) => id === pointId);
        return pointId && !point ? undefined : <PointForm title={title} site={site} point={point} />;
      }}
    </RecordLoader>
  );
}

function PointForm({ title, site, point }: { title: string; site: SiteDetail; point?: Point }): ReactNode {
  const { t } = useTranslation();
  const createPoint = useCreatePoint(site.id);
  const updatePoint = useUpdatePoint();
  const deletePoint = useDeletePoint();
  const form = useRecordForm(
    z.object({
      name: createNameSchema(t),
      code: createCodeSchema(t),
      unit: createUnitSchema(t),
      low: createOptionalNumberSchema(t),
      high: createOptionalNumberSchema(t),
      deviceId: z.string().transform(id => id || null),
      staleAfterMin: createOptionalNumberSchema(t, STALE_AFTER_RULE),
    }),
    {
      name: point?.name ?? '',
      code: point?.code ?? suggestCode('point', site.points),
      unit: point?.unit ?? '',
      low: formatNumberInput(point?.low),
      high: formatNumberInput(point?.high),
      deviceId: point?.deviceId ?? '',
      staleAfterMin: formatNumberInput(point?.staleAfterMin),
    },
  );
  const { control } = form;
  const [code, unit, low, high] = useWatch({ control, name: ['code', 'unit', 'low', 'high'] });
  const device = useController({ control, name: 'deviceId' });
  const isUnitLocked = Boolean(point?.lastAt);

  function fillStandardCode(standardCode: StandardCode | undefined): void {
    const values = standardCode ?? { code: suggestCode('point', site.points), name: '', unit: '' };
    for (const name of ['code', 'name', 'unit'] as const) {
      form.setValue(name, values[name], { shouldDirty: true });
      form.clearErrors(name);
    }
  }

  return (
    <FormScreen
      title={title}
      subtitle={site.name}
      form={form}
      save={(values, changes) =>
        point ? updatePoint.mutateAsync({ id: point.id, ...changes }) : createPoint.mutateAsync(values)
      }
    >
      {!point && <StandardCodeField code={code} onSelect={fillStandardCode} />}
      <FormTextField control={control} name="name" label={t('admin.fields.name')} />
      <FormTextField
        control={control}
        name="code"
        label={t('admin.fields.code')}
        hint={t(point ? 'admin.codeChangeHint' : 'admin.codeHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="unit"
        label={t('admin.fields.unit')}
        hint={t(isUnitLocked ? 'admin.point.unitLocked' : 'admin.point.unitHint')}
        readOnly={isUnitLocked}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FieldPair>
        <FormNumberField control={control} name="low" label={t('admin.fields.low')} suffix={unit} />
        <FormNumberField control={control} name="high" label={t('admin.fields.high')} suffix={unit} />
      </FieldPair>
      <ThresholdPreview low={parseDecimal(low)} high={parseDecimal(high)} unit={unit} />
      <SelectField
        label={t('admin.fields.device_id')}
        value={device.field.value}
        onChange={device.field.onChange}
        error={device.fieldState.error?.message}
        options={[
          { value: '', label: t('admin.point.noDevice') },
          ...site.devices.map(({ id, name }) => ({ value: id, label: name })),
        ]}
      />
      <FormNumberField
        control={control}
        name="staleAfterMin"
        label={t('admin.fields.stale_after_min')}
        placeholder={t('admin.optional')}
        hint={t('admin.point.staleAfterHint')}
        suffix={t('admin.units.minutes')}
        isPositiveInteger
      />
      {point && (
        <FormDeleteAction
          label={t('admin.point.delete')}
          recordName={point.name}
          consequences={t('admin.point.deleteConsequences', { returnObjects: true })}
          runAction={() => deletePoint.mutateAsync(point.id)}
          form={form}
        />
      )}
    </FormScreen>
  );
}
