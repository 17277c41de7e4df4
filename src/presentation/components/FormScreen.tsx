import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { type FieldPath, type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../data/api/errors';
import { useExitAfterSave } from '../hooks/useExitAfterSave';
import { spacing } from '../theme/tokens';
import { Button } from './Button';
import { DiscardGuard } from './DiscardGuard';
import type { HeaderProps } from './Header';
import { ErrorNotice, Notice } from './Notice';
import { Screen, ScrollBody } from './Screen';
import { SubmitButton } from './SubmitButton';

interface FormScreenProps<Values extends FieldValues, Output, Result> extends PropsWithChildren<HeaderProps> {
  /** Its field names equal the request's, so that the server's errors appear beside their fields. */
  form: UseFormReturn<Values, unknown, Output>;
  /** `changes` has the edited fields only, so that a PATCH keeps what someone else changed meanwhile. */
  save: (values: Output, changes: Partial<Output>) => Promise<Result>;
  /** Leaves the screen. The default goes back. */
  onSaved?: (result: Result) => void;
  submitLabel?: string;
  /** Keeps Save enabled while offline, for a form that saves to the phone. */
  worksOffline?: boolean;
}

/** A scrolling form with a pinned Save button, inline refusals and a question before edits are discarded. */
export function FormScreen<Values extends FieldValues, Output extends object, Result>({
  form,
  save,
  onSaved,
  submitLabel,
  worksOffline,
  children,
  ...headerProps
}: FormScreenProps<Values, Output, Result>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dirtyFields, errors, isSubmitting } = useFormState({ control: form.control });
  const { isSaved, scheduleExit } = useExitAfterSave();
  const [formError, setFormError] = useState<unknown>(null);
  const SaveButton = worksOffline ? Button : SubmitButton;

  function showError(error: unknown): void {
    const fieldErrors = Object.entries(error instanceof ApiError ? error.fields : {}).filter(
      ([name]) => name in form.getValues(),
    );
    fieldErrors.forEach(([name, message], index) =>
      form.setError(name as FieldPath<Values>, { message }, { shouldFocus: index === 0 }),
    );
    setFormError(fieldErrors.length === 0 ? error : null);
  }

  async function saveValues(values: Output): Promise<void> {
    setFormError(null);
    const changes = Object.fromEntries(Object.entries(values).filter(([name]) => name in dirtyFields));
    try {
      const result = await save(values, changes as Partial<Output>);
      scheduleExit(() => (onSaved ? onSaved(result) : navigation.goBack()));
    } catch (error) {
      showError(error);
    }
  }

  return (
    <Screen
      {...headerProps}
      footer={
        <>
          {Object.keys(errors).length > 0 ? (
            <Notice tone="danger" message={t('forms.hasErrors')} />
          ) : (
            <ErrorNotice error={formError} />
          )}
          <SaveButton
            size="large"
            label={submitLabel ?? t('common.save')}
            isLoading={isSubmitting || isSaved}
            onPress={form.handleSubmit(saveValues)}
          />
        </>
      }
    >
      <ScrollBody gap={spacing.md}>{children}</ScrollBody>
      <DiscardGuard hasUnsavedChanges={Object.keys(dirtyFields).length > 0 && !isSaved} />
    </Screen>
  );
}
