import { useAdapters } from '@/context/AdaptersContext';
import { useLocalization } from '@/context/LocalizationContext';

import { useToast } from './useToast';

/** Returns a function that opens a URL in another app, and tells the user when no app handles it. */
export function useOpenUrl(): (url: string) => void {
  const { system } = useAdapters();
  const { t } = useLocalization();
  const { showFailure } = useToast();
  return (url) => void system.openUrl(url).catch(() => showFailure(t('common.openFailed')));
}
