import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useUploadDocument } from '../../../data/queries/documents';
import type { PickedFile } from '../../../domain/adapters/files';
import { MEGABYTE } from '../../../domain/fileSize';
import { FileField } from '../../components/FileField';
import { FormScreen } from '../../components/FormScreen';
import { TransferProgress } from '../../components/TransferProgress';
import { MAX_NAME_LENGTH } from '../../formSchemas';
import type { ScreenProps } from '../../navigation/types';
import { STANDARD_CATEGORIES } from './appearance';
import { ALL_SITES, createDocumentSchema, DocumentFields } from './DocumentFields';

const LIMIT_MB = 50;

function suggestTitle(file: PickedFile | null): string {
  const stem = file?.name.replace(/\.\w{1,5}$/, '') ?? '';
  return Array.from(stem).slice(0, MAX_NAME_LENGTH).join('');
}

export function UploadDocumentScreen({ route }: ScreenProps<'UploadDocument'>): ReactNode {
  const { t } = useTranslation();
  const upload = useUploadDocument();
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const fileSchema = z
    .custom<PickedFile | null>()
    .pipe(
      z.object({ path: z.string(), name: z.string(), sizeBytes: z.number() }, t('documents.file.required')),
    )
    .refine(
      file => file.sizeBytes <= LIMIT_MB * MEGABYTE,
      t('documents.file.tooLarge', { limitMb: LIMIT_MB }),
    );
  const form = useForm({
    resolver: zodResolver(createDocumentSchema(t).extend({ file: fileSchema })),
    defaultValues: {
      file: null,
      title: '',
      category:
        STANDARD_CATEGORIES.find(category => category === route.params.category) ?? STANDARD_CATEGORIES[0],
      siteId: route.params.siteId ?? ALL_SITES,
    },
  });
  const { field: fileField, fieldState } = useController({ control: form.control, name: 'file' });

  function setFile(file: PickedFile): void {
    const options = { shouldDirty: true, shouldValidate: true };
    if (['', suggestTitle(fileField.value)].includes(form.getValues('title'))) {
      form.setValue('title', suggestTitle(file), options);
    }
    form.setValue('file', file, options);
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('documents.upload.title')}
        submitLabel={t('documents.upload.submit')}
        form={form}
        save={values => {
          controllerRef.current = new AbortController();
          setProgress(0);
          return upload.mutateAsync({
            ...values,
            signal: controllerRef.current.signal,
            onProgress: setProgress,
          });
        }}
      >
        <FileField
          label={t('documents.fields.file')}
          hint={t('documents.upload.hint', { limitMb: LIMIT_MB })}
          error={fieldState.error?.message}
          value={fileField.value}
          disabled={upload.isPending}
          onChange={setFile}
        />
        {upload.isPending && <TransferProgress label={t('documents.upload.uploading')} fraction={progress} />}
        <DocumentFields />
      </FormScreen>
    </FormProvider>
  );
}
