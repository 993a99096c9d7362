import { useState, type ReactNode } from 'react';

import { useLocalization } from '@/context/LocalizationContext';
import { useSession } from '@/context/SessionContext';
import { useSignIn } from '@/hooks/useSignIn';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { WelcomeStep } from './WelcomeStep';

type Step = 'welcome' | 'email' | 'code';

export function SignInScreen(): ReactNode {
  const { t } = useLocalization();
  const { startSession } = useSession();
  const [step, setStep] = useState<Step>('welcome');
  const [mailedEmail, setMailedEmail] = useState('');
  const requests = useSignIn({
    offlineText: t('auth.offline'),
    onVerified: startSession,
  });

  function showStep(nextStep: Step): void {
    requests.clearFailure();
    setStep(nextStep);
  }

  async function submitEmail(email: string): Promise<void> {
    // A second request would cancel the code that is already on its way to this address.
    if (email !== mailedEmail && !(await requests.sendCode(email))) return;
    setMailedEmail(email);
    showStep('code');
  }

  if (step === 'welcome') return <WelcomeStep onStart={() => showStep('email')} />;
  if (step === 'code') return <CodeStep email={mailedEmail} requests={requests} onBack={() => showStep('email')} />;
  return (
    <EmailStep
      initialEmail={mailedEmail}
      requests={requests}
      onSubmit={submitEmail}
      onBack={() => showStep('welcome')}
    />
  );
}
