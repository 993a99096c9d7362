import { useState, type ReactNode } from 'react';

import { formatEmail } from '@/components/account/formatEmail';
import { Button } from '@/components/ui/Button';
import { useLocalization } from '@/context/LocalizationContext';
import { SIGN_IN_CODE_LENGTH } from '@/domain/forms/signIn';
import type { SignInRequests } from '@/hooks/useSignIn';
import { useToast } from '@/hooks/useToast';

import { CodeField } from './CodeField';
import { StepLayout } from './StepLayout';

interface CodeStepProps {
  email: string;
  requests: SignInRequests;
  onBack(): void;
}

export function CodeStep({ email, requests, onBack }: CodeStepProps): ReactNode {
  const { t } = useLocalization();
  const { showMessage } = useToast();
  const { failure, runningRequest } = requests;
  const [typedCode, setTypedCode] = useState('');
  // A refused code is cleared, ready for the next one. One that never arrived is kept for another try.
  const code = failure?.isInputRefused ? '' : typedCode;
  const isVerifying = runningRequest === 'verifyCode';

  function changeCode(newCode: string): void {
    if (isVerifying || newCode === code) return;
    setTypedCode(newCode);
    requests.clearFailure();
    if (newCode.length === SIGN_IN_CODE_LENGTH) void requests.verifyCode(email, newCode);
  }

  async function resendCode(): Promise<void> {
    setTypedCode('');
    if (await requests.sendCode(email)) showMessage(t('auth.code.resent'));
  }

  return (
    <StepLayout
      title={t('auth.code.title')}
      body={t('auth.code.body', { email: formatEmail(email) })}
      failure={failure}
      footer={
        code.length === SIGN_IN_CODE_LENGTH ? (
          <Button
            label={t(isVerifying ? 'auth.code.verifying' : 'common.tryAgain')}
            isBusy={isVerifying}
            onPress={() => void requests.verifyCode(email, code)}
          />
        ) : (
          <Button
            label={t('auth.code.resend')}
            variant="secondary"
            isBusy={runningRequest === 'sendCode'}
            onPress={() => void resendCode()}
          />
        )
      }
      onBack={onBack}
    >
      <CodeField
        code={code}
        error={failure?.isInputRefused ? failure.text : undefined}
        hint={t('auth.code.hint')}
        onChange={changeCode}
      />
    </StepLayout>
  );
}
