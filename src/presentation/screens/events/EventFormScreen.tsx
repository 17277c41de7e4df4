import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { EventPhoto } from '../../../data/events/eventPhotos';
import { addEvent, type EventContent, updateEvent } from '../../../data/events/saveEvent';
import { useIsOnline, useServices } from '../../../data/ServicesContext';
import { FormChoiceGrid } from '../../components/ChoiceGrid';
import { FormScreen } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { FormTextField } from '../../components/TextField';
import { createRequiredTextSchema, MAX_NOTE_LENGTH } from '../../formSchemas';
import type { ScreenProps } from '../../navigation/types';
import { EVENT_TYPE_APPEARANCE, EVENT_TYPES } from './appearance';
import { PhotoField } from './PhotoField';

const EMPTY_CONTENT: EventContent = { type: 'inspection', note: '', photos: [] };

function createSchema(t: TFunction): z.ZodType<EventContent, EventContent> {
  return z.object({
    type: z.enum(EVENT_TYPES),
    note: createRequiredTextSchema(t, MAX_NOTE_LENGTH),
    photos: z.array(z.custom<EventPhoto>()),
  });
}

export function EventFormScreen({ route }: ScreenProps<'EventForm'>): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const isOnline = useIsOnline();
  const { site, event } = route.params;
  const worksOffline = !event || event.isQueued;
  const form = useForm({
    resolver: zodResolver(createSchema(t)),
    defaultValues: event?.content ?? EMPTY_CONTENT,
  });
  return (
    <FormScreen
      title={t(event ? 'events.form.editTitle' : 'events.add')}
      subtitle={site.name}
      form={form}
      worksOffline={worksOffline}
      save={content => (event ? updateEvent(services, event.id, content) : addEvent(services, site, content))}
    >
      <FormChoiceGrid
        control={form.control}
        name="type"
        label={t('events.form.type')}
        columnCount={4}
        options={EVENT_TYPES.map(value => ({
          value,
          label: t(`events.types.${value}`),
          icon: EVENT_TYPE_APPEARANCE[value].icon,
        }))}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t('events.form.note')}
        placeholder={t('events.form.notePlaceholder')}
        multiline
      />
      <Controller
        control={form.control}
        name="photos"
        render={({ field }) => <PhotoField photos={field.value} onChange={field.onChange} />}
      />
      {worksOffline && !isOnline && (
        <Notice tone="primary" icon="cloud-upload" message={t('events.form.offline')} />
      )}
    </FormScreen>
  );
}
