import { useAccount } from '@/context/AccountContext';
import { useLocalization } from '@/context/LocalizationContext';
import { useSession } from '@/context/SessionContext';

import { useToast } from './useToast';

/** Returns a function that erases the open account from the phone, and shows the result. */
export function useEraseAccount(): () => Promise<void> {
  const { accountId } = useAccount();
  const { eraseAccount } = useSession();
  const { t } = useLocalization();
  const { showMessage, showFailure } = useToast();
  return () =>
    eraseAccount(accountId).then(
      () => showMessage(t('sync.erased')),
      () => showFailure(t('sync.eraseFailed')),
    );
}
