import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { useLocalization } from '@/context/LocalizationContext';
import { signInEmailSchema } from '@/domain/forms/signIn';
import type { SignInRequests } from '@/hooks/useSignIn';

import { StepLayout } from './StepLayout';

interface EmailStepProps {
  initialEmail: string;
  requests: SignInRequests;
  onSubmit(email: string): Promise<void>;
  onBack(): void;
}

export function EmailStep({ initialEmail, requests, onSubmit, onBack }: EmailStepProps): ReactNode {
  const { t } = useLocalization();
  const { failure, runningRequest, clearFailure } = requests;
  const form = useForm({ resolver: zodResolver(signInEmailSchema), defaultValues: { email: initialEmail } });
  const submitForm = (): void => void form.handleSubmit(({ email }) => onSubmit(email))();

  return (
    <StepLayout
      title={t('auth.email.title')}
      body={t('auth.email.body')}
      failure={failure}
      footer={<Button label={t('auth.sendCode')} isBusy={runningRequest !== null} onPress={submitForm} />}
      onBack={onBack}
    >
      <FormField
        control={form.control}
        name="email"
        label={t('auth.email.label')}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        keyboardType="email-address"
        returnKeyType="send"
        submitBehavior="submit"
        onChangeText={clearFailure}
        onSubmitEditing={submitForm}
        {...(failure?.isInputRefused && { error: failure.text })}
      />
    </StepLayout>
  );
}
