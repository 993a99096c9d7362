import { useNavigation } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { formatEmail } from '@/components/account/formatEmail';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Tile } from '@/components/ui/Tile';
import { useAccount } from '@/context/AccountContext';
import { useLocalization } from '@/context/LocalizationContext';
import { useSession } from '@/context/SessionContext';
import { goBack } from '@/hooks/navigation';
import { useSignIn } from '@/hooks/useSignIn';
import { useToast } from '@/hooks/useToast';
import { renewToken } from '@/services/authentication';

import { CodeStep } from './CodeStep';
import { StepLayout } from './StepLayout';

/** Replaces the token of the open account. The address is fixed, so the phone's data never changes owner. */
export function SignInAgainScreen(): ReactNode {
  const { t } = useLocalization();
  const { showMessage } = useToast();
  const navigation = useNavigation();
  const account = useAccount();
  const { session } = useSession();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const requests = useSignIn({
    offlineText: t('auth.again.offline'),
    async onVerified(result) {
      if (!(await renewToken(account, result))) return;
      showMessage(t('auth.again.done'));
      // The user may have left while the code was being checked.
      if (navigation.isFocused()) goBack();
    },
  });

  if (!session) return null;
  if (isCodeSent) return <CodeStep email={session.email} requests={requests} onBack={goBack} />;
  return (
    <StepLayout
      title={t('auth.again.title')}
      body={t('auth.again.body')}
      failure={requests.failure}
      footer={
        <Button
          label={t('auth.sendCode')}
          isBusy={requests.runningRequest !== null}
          onPress={() => void requests.sendCode(session.email).then(setIsCodeSent)}
        />
      }
      onBack={goBack}
    >
      <RowGroup>
        <Row
          leading={<Tile icon="mail" />}
          title={formatEmail(session.email)}
          subtitle={t('auth.again.codeDestination')}
        />
      </RowGroup>
    </StepLayout>
  );
}
