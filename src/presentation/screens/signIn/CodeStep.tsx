import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isPermanentRefusal } from '../../../data/api/errors';
import { useRequestCode, useVerifyCode } from '../../../data/queries/auth';
import { Button } from '../../components/Button';
import { CODE_LENGTH, CodeInput } from '../../components/CodeInput';
import { Column, Row } from '../../components/Layout';
import { ErrorNotice } from '../../components/Notice';
import { spacing } from '../../theme/tokens';
import { StepHeading } from './StepHeading';

const RESEND_DELAY_S = 60;

interface CodeStepProps {
  identifier: string;
  onChangeIdentifier: () => void;
}

/** Counts by the clock, because timers pause while the user is in the mail app. */
function useResendCountdown(): [remainingS: number, restart: () => void] {
  const [sentAt, setSentAt] = useState(Date.now);
  const [elapsedS, setElapsedS] = useState(0);
  useEffect(() => {
    const updateElapsed = (): void =>
      setElapsedS(Math.min(RESEND_DELAY_S, Math.floor((Date.now() - sentAt) / 1000)));
    updateElapsed();
    const timer = setInterval(updateElapsed, 1000);
    return () => clearInterval(timer);
  }, [sentAt]);
  return [RESEND_DELAY_S - elapsedS, () => setSentAt(Date.now())];
}

export function CodeStep({ identifier, onChangeIdentifier }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [remainingS, restartCountdown] = useResendCountdown();
  const requestCode = useRequestCode();
  const verifyCode = useVerifyCode();

  function changeCode(newCode: string): void {
    if (newCode === code || verifyCode.isPending) {
      return;
    }
    setCode(newCode);
    verifyCode.reset();
    if (newCode.length === CODE_LENGTH) {
      verifyCode.mutate({ identifier, code: newCode });
    }
  }

  function retryVerification(): void {
    if (isPermanentRefusal(verifyCode.error)) {
      changeCode('');
    } else {
      verifyCode.mutate({ identifier, code });
    }
  }

  function resendCode(): void {
    changeCode('');
    requestCode.mutate(identifier, { onSuccess: restartCountdown });
  }

  return (
    <Column gap={spacing.md}>
      <StepHeading
        step={2}
        title={t('signIn.codeTitle')}
        description={t(identifier.includes('@') ? 'signIn.codeByEmail' : 'signIn.codeByPhone', {
          identifier,
        })}
      />
      <CodeInput label={t('signIn.code')} value={code} onChange={changeCode} />
      <ErrorNotice error={verifyCode.error} onRetry={retryVerification} />
      <ErrorNotice error={requestCode.error} onRetry={resendCode} />
      <Button
        label={t('signIn.verify')}
        size="large"
        disabled={code.length < CODE_LENGTH}
        isLoading={verifyCode.isPending}
        onPress={() => verifyCode.mutate({ identifier, code })}
      />
      <Row wrap justify="space-between">
        <Button
          variant="text"
          icon="chevron-left"
          label={t('signIn.changeIdentifier')}
          onPress={onChangeIdentifier}
        />
        <Button
          variant="text"
          label={remainingS > 0 ? t('signIn.resendIn', { count: remainingS }) : t('signIn.resend')}
          disabled={remainingS > 0}
          isLoading={requestCode.isPending}
          onPress={resendCode}
        />
      </Row>
    </Column>
  );
}
