import type { ComponentProps, ReactNode } from 'react';
import type { KeepStateOptions } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useExitAfterSave } from '../../../hooks/useExitAfterSave';
import { useStackNavigation } from '../../../navigation/types';
import { ConfirmedAction } from './ConfirmedAction';

interface FormDeleteActionProps
  extends Pick<ComponentProps<typeof ConfirmedAction>, 'label' | 'consequences' | 'runAction'> {
  recordName: string;
  form: { reset: (values: undefined, options: KeepStateOptions) => void };
  /** How many screens show the record and close with it. */
  screenCount?: number;
}

/** Deletes the record that a form edits, then leaves without asking about the form's edits. */
export function FormDeleteAction({
  recordName,
  form,
  screenCount = 1,
  ...props
}: FormDeleteActionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { scheduleExit } = useExitAfterSave();
  return (
    <ConfirmedAction
      {...props}
      question={t('admin.deleteQuestion', { name: recordName })}
      confirmLabel={t('common.delete')}
      onDone={() => {
        form.reset(undefined, { keepDirtyValues: false });
        scheduleExit(() => navigation.pop(screenCount));
      }}
    />
  );
}
