import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useLocalization } from '@/context/LocalizationContext';
import { createEmailUrl, createPhoneUrl } from '@/domain/contactLinks';
import { useOpenUrl } from '@/hooks/useOpenUrl';

export function ContactButtons({ phone, email }: { phone: string | null; email: string | null }): ReactNode {
  const { t } = useLocalization();
  const openUrl = useOpenUrl();
  const phoneUrl = phone && createPhoneUrl(phone);
  return (
    <>
      {phoneUrl ? (
        <IconButton
          icon="call-outline"
          size={22}
          label={t('job.contact.call', { phone })}
          onPress={() => openUrl(phoneUrl)}
        />
      ) : null}
      {email ? (
        <IconButton
          icon="mail-outline"
          size={22}
          label={t('job.contact.email', { email })}
          onPress={() => openUrl(createEmailUrl(email))}
        />
      ) : null}
    </>
  );
}
