import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Site } from '../../../../data/api/types';
import { useCreateSite, useUpdateSite } from '../../../../data/queries/siteAdministration';
import { useSite } from '../../../../data/queries/sites';
import { FormChoiceGrid } from '../../../components/ChoiceGrid';
import { FormScreen } from '../../../components/FormScreen';
import { FormNumberField } from '../../../components/NumberField';
import { FormTextField } from '../../../components/TextField';
import { createNameSchema, createOptionalNumberSchema, formatNumberInput } from '../../../formSchemas';
import { type ScreenProps, useStackNavigation } from '../../../navigation/types';
import { createLocationSchema, LocationFields } from '../../map/LocationFields';
import { SITE_TYPE_ICONS, SITE_TYPES } from '../../sites/appearance';
import { RecordLoader } from '../common/RecordLoader';
import { useRecordForm } from '../common/useRecordForm';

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
  const form = useRecordForm(
    createLocationSchema(t).extend({
      name: createNameSchema(t),
      type: z.enum(SITE_TYPES),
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
      <FormProvider {...form}>
        <LocationFields />
      </FormProvider>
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
