import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { usePublishAnnouncement } from '../../../data/queries/announcements';
import { useDocuments } from '../../../data/queries/documents';
import { EmptyState } from '../../components/EmptyState';
import { FormScreen } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SelectField } from '../../components/Select';
import { FormTextField } from '../../components/TextField';
import { createNameSchema, createRequiredTextSchema, MAX_NOTE_LENGTH } from '../../formSchemas';
import type { ScreenProps } from '../../navigation/types';

export function AnnouncementScreen({ navigation }: ScreenProps<'Announcement'>): ReactNode {
  const { t } = useTranslation();
  const publishAnnouncement = usePublishAnnouncement();
  const [recipientCount, setRecipientCount] = useState<number | null>(null);
  const form = useForm({
    resolver: zodResolver(
      z.object({
        title: createNameSchema(t),
        body: createRequiredTextSchema(t, MAX_NOTE_LENGTH),
        linkId: z.string(),
      }),
    ),
    defaultValues: { title: '', body: '', linkId: '' },
  });
  const link = useController({ control: form.control, name: 'linkId' });
  // A site's document would be a dead link for everyone who is not assigned to that site.
  const documents = useDocuments().data?.filter(document => document.siteId === null) ?? [];
  const title = t('admin.links.Announcement.title');
  if (recipientCount !== null) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="check"
          tone="success"
          title={t('admin.announcement.sentTitle')}
          description={t('admin.announcement.sentDescription', { count: recipientCount })}
          action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t('admin.announcement.send')}
      save={({ linkId, ...text }) =>
        publishAnnouncement.mutateAsync(linkId ? { ...text, linkType: 'document', linkId } : text)
      }
      onSaved={result => setRecipientCount(result.recipientCount)}
    >
      <Notice tone="primary" icon="campaign" message={t('admin.announcement.audience')} />
      <FormTextField
        control={form.control}
        name="title"
        label={t('admin.announcement.heading')}
        placeholder={t('admin.announcement.headingPlaceholder')}
      />
      <FormTextField
        control={form.control}
        name="body"
        label={t('admin.announcement.body')}
        placeholder={t('admin.announcement.bodyPlaceholder')}
        multiline
      />
      {documents.length > 0 && (
        <SelectField
          label={t('admin.announcement.link')}
          hint={t('admin.announcement.linkHint')}
          value={link.field.value}
          onChange={link.field.onChange}
          error={link.fieldState.error?.message}
          options={[
            { value: '', label: t('admin.announcement.noLink') },
            ...documents.map(document => ({ value: document.id, label: document.title })),
          ]}
        />
      )}
    </FormScreen>
  );
}
