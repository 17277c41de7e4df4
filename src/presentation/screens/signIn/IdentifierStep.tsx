import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../../data/api/errors';
import { useRequestCode } from '../../../data/queries/auth';
import { useSession } from '../../../data/ServicesContext';
import { normalizeText } from '../../../domain/text';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { ErrorNotice, Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { spacing } from '../../theme/tokens';
import { ServerSheet } from './ServerSheet';
import { StepHeading } from './StepHeading';

interface IdentifierStepProps {
  defaultIdentifier: string;
  onCodeSent: (identifier: string) => void;
}

export function IdentifierStep({ defaultIdentifier, onCodeSent }: IdentifierStepProps): ReactNode {
  const { t } = useTranslation();
  const hasServer = useSession(state => state.serverUrl !== '');
  const hasExpired = useSession(state => state.endReason === 'expired');
  const [text, setText] = useState(defaultIdentifier);
  const [isServerSheetOpen, setIsServerSheetOpen] = useState(false);
  const requestCode = useRequestCode();
  const fieldError = requestCode.error instanceof ApiError ? requestCode.error.fields.identifier : undefined;

  function submitIdentifier(): void {
    const identifier = normalizeText(text);
    if (!hasServer) {
      setIsServerSheetOpen(true);
      return;
    }
    requestCode.mutate(identifier, {
      onSuccess: () => onCodeSent(identifier),
      onError(error) {
        // The earlier code is still valid, as when the first response was lost.
        if (error instanceof ApiError && error.code === 'code_recently_sent') {
          onCodeSent(identifier);
        }
      },
    });
  }

  return (
    <Column gap={spacing.md}>
      <StepHeading step={1} title={t('signIn.title')} description={t('signIn.description')} />
      {hasExpired && <Notice tone="warning" message={t('signIn.sessionExpired')} />}
      {!hasServer && (
        <Notice
          tone="primary"
          message={t('signIn.serverMissing')}
          onPress={() => setIsServerSheetOpen(true)}
        />
      )}
      <TextField
        label={t('signIn.identifier')}
        error={fieldError}
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitIdentifier}
      />
      {!fieldError && <ErrorNotice error={requestCode.error} onRetry={submitIdentifier} />}
      <Button
        label={t('signIn.sendCode')}
        size="large"
        isLoading={requestCode.isPending}
        onPress={submitIdentifier}
      />
      {isServerSheetOpen && <ServerSheet onClose={() => setIsServerSheetOpen(false)} />}
    </Column>
  );
}
