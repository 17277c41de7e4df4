import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SiteDetail } from '../../../data/api/types';
import { useCopySite } from '../../../data/queries/siteImports';
import { useSite } from '../../../data/queries/sites';
import { FormScreen } from '../../components/FormScreen';
import { ListRow, RowGroup } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { FormTextField } from '../../components/TextField';
import { createNameSchema } from '../../formSchemas';
import { type ScreenProps, useStackNavigation } from '../../navigation/types';
import { RecordLoader } from '../admin/common/RecordLoader';
import { createLocationSchema, LocationFields } from '../map/LocationFields';
import { SITE_TYPE_ICONS } from '../sites/appearance';
import { describeSiteContents } from './describeSiteContents';

export function CopySiteScreen({ route }: ScreenProps<'CopySite'>): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordLoader title={t('siteImport.copy.title')} query={useSite(route.params.siteId)}>
      {source => <CopySiteForm source={source} />}
    </RecordLoader>
  );
}

function CopySiteForm({ source }: { source: SiteDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const copySite = useCopySite(source.id);
  const form = useForm({
    resolver: zodResolver(createLocationSchema(t).extend({ name: createNameSchema(t) })),
    defaultValues: { name: '', lat: '', lng: '', addressText: '' },
  });
  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('siteImport.copy.title')}
        submitLabel={t('siteImport.copy.submit')}
        form={form}
        save={values => copySite.mutateAsync(values)}
        onSaved={site => navigation.replace('AdminSite', { siteId: site.id })}
      >
        <RowGroup>
          <ListRow
            icon={SITE_TYPE_ICONS[source.type]}
            title={source.name}
            subtitle={describeSiteContents(t, source.devices.length, source.points.length)}
          />
        </RowGroup>
        <Notice tone="primary" message={t('siteImport.copy.explanation')} />
        <FormTextField control={form.control} name="name" label={t('siteImport.copy.name')} />
        <LocationFields />
      </FormScreen>
    </FormProvider>
  );
}
