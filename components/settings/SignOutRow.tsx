import { useState, type ReactNode } from 'react';

import { formatEmail } from '@/components/account/formatEmail';
import { SignOutSheet } from '@/components/account/SignOutSheet';
import { Row } from '@/components/ui/Row';
import { useLocalization } from '@/context/LocalizationContext';
import { useSession } from '@/context/SessionContext';

export function SignOutRow(): ReactNode {
  const { t } = useLocalization();
  const { session } = useSession();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        icon="log-out-outline"
        title={t('settings.signOut')}
        subtitle={session && formatEmail(session.email)}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SignOutSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
