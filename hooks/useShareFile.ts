import type { ShareRequest } from '@/adapters/documents';
import { useAdapters } from '@/context/AdaptersContext';
import { useLocalization } from '@/context/LocalizationContext';

import { useToast } from './useToast';

/** Returns a function that opens the share sheet, and resolves to false after showing that it could not. */
export function useShareFile(): (request: ShareRequest) => Promise<boolean> {
  const { shareSheet } = useAdapters();
  const { t } = useLocalization();
  const { showFailure } = useToast();
  return async (request) => {
    try {
      await shareSheet.shareFile(request);
      return true;
    } catch {
      showFailure(t('backup.shareFailed'));
      return false;
    }
  };
}
