import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Alarm } from '../../../data/api/types';
import { useCloseAlarm } from '../../../data/queries/alarms';
import { countCharacters } from '../../../domain/text';
import { Notice } from '../../components/Notice';
import { ConfirmSheet } from '../../components/Sheet';
import { FormTextField } from '../../components/TextField';
import { createTextSchema, MAX_NOTE_LENGTH } from '../../formSchemas';
import { getAlarmTitle } from './appearance';

const MIN_NOTE_LENGTH = 5;

function createSchema(t: TFunction): z.ZodObject<{ note: z.ZodString }> {
  return z.object({
    note: createTextSchema(t, MAX_NOTE_LENGTH).refine(
      note => countCharacters(note) >= MIN_NOTE_LENGTH,
      t('alarms.close.noteTooShort', { count: MIN_NOTE_LENGTH }),
    ),
  });
}

export function CloseAlarmSheet({ alarm, onClose }: { alarm: Alarm; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const closeAlarm = useCloseAlarm(alarm.id);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createSchema(t)),
    defaultValues: { note: '' },
  });
  return (
    <ConfirmSheet
      icon="task-alt"
      title={t('alarms.close.title')}
      description={`${getAlarmTitle(t, alarm)} · ${alarm.siteName}`}
      confirmLabel={t('alarms.close.submit')}
      needsConnection
      isDismissible={!formState.isDirty}
      isLoading={closeAlarm.isPending}
      error={closeAlarm.error}
      onConfirm={handleSubmit(values => closeAlarm.mutate(values, { onSuccess: onClose }))}
      onClose={onClose}
    >
      {alarm.conditionPersists && (
        <Notice
          tone="warning"
          message={t(
            alarm.kind === 'offline' ? 'alarms.close.outagePersists' : 'alarms.close.conditionPersists',
          )}
        />
      )}
      <FormTextField control={control} name="note" label={t('alarms.close.note')} multiline />
    </ConfirmSheet>
  );
}
