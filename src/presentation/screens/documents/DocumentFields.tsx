import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Document } from '../../../data/queries/documents';
import { useSites } from '../../../data/queries/sites';
import { FormChoiceGrid } from '../../components/ChoiceGrid';
import { RefetchErrorNotice } from '../../components/QueryState';
import { SelectField } from '../../components/Select';
import { FormTextField } from '../../components/TextField';
import { createNameSchema } from '../../formSchemas';
import { listCategoryChoices } from './appearance';

/** The `siteId` field's value for a document without a site. */
export const ALL_SITES = 'all';

type DocumentSchema = z.ZodObject<{
  title: z.ZodString;
  category: z.ZodString;
  siteId: z.ZodType<string | null, string>;
}>;

export function createDocumentSchema(t: TFunction): DocumentSchema {
  return z.object({
    title: createNameSchema(t),
    category: z.string(),
    siteId: z.string().transform(value => (value === ALL_SITES ? null : value)),
  });
}

/** The fields of `createDocumentSchema`, for a FormProvider. `document` is the one being edited. */
export function DocumentFields({ document }: { document?: Document }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<z.input<DocumentSchema>>();
  const { field: siteField, fieldState } = useController({ control, name: 'siteId' });
  const sitesQuery = useSites();
  const siteOptions = [
    { value: ALL_SITES, label: t('documents.allSites') },
    ...(sitesQuery.data ?? []).map(site => ({ value: site.id, label: site.name })),
  ];
  // A deleted site is missing from the list.
  if (document?.siteId && !siteOptions.some(option => option.value === document.siteId)) {
    siteOptions.push({ value: document.siteId, label: document.siteName ?? '' });
  }
  return (
    <>
      <FormTextField control={control} name="title" label={t('documents.fields.title')} />
      <FormChoiceGrid
        control={control}
        name="category"
        label={t('documents.fields.category')}
        options={listCategoryChoices(t, document ? [document.category] : [])}
      />
      <SelectField
        label={t('documents.fields.site')}
        hint={t(
          siteField.value === ALL_SITES ? 'documents.fields.allSitesHint' : 'documents.fields.oneSiteHint',
        )}
        error={fieldState.error?.message}
        options={siteOptions}
        value={siteField.value}
        onChange={siteField.onChange}
      />
      <RefetchErrorNotice query={sitesQuery} />
    </>
  );
}
