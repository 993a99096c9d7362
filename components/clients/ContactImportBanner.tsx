import type { ReactNode } from 'react';

import type { ContactPickResult } from '@/adapters/pickers';
import { Banner } from '@/components/ui/Banner';
import { useAdapters } from '@/context/AdaptersContext';
import { useLocalization } from '@/context/LocalizationContext';
import { useToast } from '@/hooks/useToast';

/** Explains an import that failed. It draws nothing for any other `status`. */
export function ContactImportBanner({ status }: { status: ContactPickResult['status'] | null }): ReactNode {
  const { t } = useLocalization();
  const { system } = useAdapters();
  const { showFailure } = useToast();
  if (status !== 'denied' && status !== 'unreadable') return null;
  return (
    <Banner
      tone="warning"
      icon="lock-closed"
      text={t(`clients.import.${status}`)}
      action={{
        label: t('clients.import.openSettings'),
        onPress: () => void system.openAppSettings().catch(() => showFailure(t('common.openFailed'))),
      }}
    />
  );
}
