import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useExitAfterSave } from '../../../hooks/useExitAfterSave';
import { useStackNavigation } from '../../../navigation/types';
import { ConfirmedAction } from './ConfirmedAction';

interface FormDeleteActionProps
  extends Pick<ComponentProps<typeof ConfirmedAction>, 'label' | 'consequences' | 'perform'> {
  recordName: string;
  discardEdits: () => void;
}

/** Deletes the record that a form edits, then leaves without asking about the form's edits. */
export function FormDeleteAction({ recordName, discardEdits, ...props }: FormDeleteActionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { scheduleExit } = useExitAfterSave();
  return (
    <ConfirmedAction
      {...props}
      question={t('admin.deleteQuestion', { name: recordName })}
      confirmLabel={t('common.delete')}
      onDone={() => {
        discardEdits();
        scheduleExit(() => navigation.goBack());
      }}
    />
  );
}
