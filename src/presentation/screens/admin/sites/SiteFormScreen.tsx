import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Site } from '../../../../data/api/types';
import { useCreateSite, useUpdateSite } from '../../../../data/queries/siteAdministration';
import { useSite } from '../../../../data/queries/sites';
import { FormChoiceGrid } from '../../../components/ChoiceGrid';
import { Field } from '../../../components/Field';
import { FormScreen } from '../../../components/FormScreen';
import { FormNumberField } from '../../../components/NumberField';
import { FormTextField } from '../../../components/TextField';
import {
  createNameSchema,
  createNumberSchema,
  createOptionalNumberSchema,
  createTextSchema,
  formatNumberInput,
} from '../../../formSchemas';
import { type ScreenProps, useStackNavigation } from '../../../navigation/types';
import { LocationPicker } from '../../map/LocationPicker';
import { SITE_TYPE_ICONS, SITE_TYPES } from '../../sites/appearance';
import { FieldPair } from '../shared/FieldPair';
import { RecordLoader } from '../shared/RecordLoader';
import { useRecordForm } from '../shared/useRecordForm';

const MAX_ADDRESS_LENGTH = 200;
// Six decimals of a degree are about 10 cm.
const COORDINATE_DECIMAL_COUNT = 6;

export function SiteFormScreen({ route }: ScreenProps<'SiteForm'>): ReactNode {
  return route.params ? <EditSiteForm siteId={route.params.siteId} /> : <SiteForm />;
}

function EditSiteForm({ siteId }: { siteId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('admin.site.edit')} query={useSite(siteId)}>
      {site => <SiteForm site={site} />}
    </RecordLoader>
  );
}

function SiteForm({ site }: { site?: Site }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const createSite = useCreateSite();
  const updateSite = useUpdateSite();
  const locationSchema = z.object({
    lat: createNumberSchema(t, { min: -90, max: 90 }),
    lng: createNumberSchema(t, { min: -180, max: 180 }),
  });
  const form = useRecordForm(
    z.object({
      name: createNameSchema(t),
      type: z.enum(SITE_TYPES),
      ...locationSchema.shape,
      addressText: createTextSchema(t, MAX_ADDRESS_LENGTH),
      inspectionIntervalDays: createOptionalNumberSchema(t, { min: 1, max: 366, isInteger: true }),
    }),
    {
      name: site?.name ?? '',
      type: site?.type ?? 'wastewater_station',
      lat: formatNumberInput(site?.lat),
      lng: formatNumberInput(site?.lng),
      addressText: site?.addressText ?? '',
      inspectionIntervalDays: formatNumberInput(site?.inspectionIntervalDays),
    },
  );
  const { control } = form;
  const [lat, lng] = useWatch({ control, name: ['lat', 'lng'] });

  function setLocation(location: { lat: number; lng: number }): void {
    for (const name of ['lat', 'lng'] as const) {
      const text = location[name].toFixed(COORDINATE_DECIMAL_COUNT);
      form.setValue(name, text, { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <FormScreen
      title={t(site ? 'admin.site.edit' : 'admin.site.create')}
      form={form}
      save={(values, changes) =>
        site ? updateSite.mutateAsync({ id: site.id, ...changes }) : createSite.mutateAsync(values)
      }
      onSaved={site ? undefined : ({ id }) => navigation.replace('AdminSite', { siteId: id })}
    >
      <FormTextField control={control} name="name" label={t('admin.fields.name')} />
      <FormChoiceGrid
        control={control}
        name="type"
        label={t('admin.fields.type')}
        options={SITE_TYPES.map(type => ({
          value: type,
          label: t(`sites.types.${type}`),
          icon: SITE_TYPE_ICONS[type],
        }))}
      />
      <Field label={t('admin.site.location')} hint={t('admin.site.locationHint')}>
        <LocationPicker value={locationSchema.safeParse({ lat, lng }).data ?? null} onChange={setLocation} />
      </Field>
      <FieldPair>
        <FormNumberField control={control} name="lat" label={t('admin.fields.lat')} />
        <FormNumberField control={control} name="lng" label={t('admin.fields.lng')} />
      </FieldPair>
      <FormTextField
        control={control}
        name="addressText"
        label={t('admin.fields.address_text')}
        placeholder={t('admin.optional')}
      />
      <FormNumberField
        control={control}
        name="inspectionIntervalDays"
        label={t('admin.fields.inspection_interval_days')}
        placeholder={t('admin.optional')}
        hint={t('admin.site.inspectionIntervalHint')}
        suffix={t('admin.units.days')}
        isPositiveInteger
      />
    </FormScreen>
  );
}
