import { useLocalization } from '@/context/LocalizationContext';
import type { AssetKind } from '@/domain/assets';
import { removeAsset, saveAsset } from '@/services/assets';

import { useAccountAction } from './useAccountAction';
import { useToast } from './useToast';

interface ImageActions {
  /** Replaces the image with one from the phone's photos. An unreadable pick keeps the old one. */
  pickImage(): Promise<unknown>;
  removeImage(): Promise<unknown>;
}

export function useImageActions(kind: AssetKind): ImageActions {
  const { t } = useLocalization();
  const { showFailure } = useToast();
  const runAction = useAccountAction();
  return {
    pickImage: () =>
      runAction(async (account) => {
        const pick = await account.adapters.images.pickImage();
        if (pick.status === 'picked') await saveAsset(account, kind, pick.pngBase64);
        if (pick.status === 'unreadable') showFailure(t('profile.logo.unreadable'));
      }),
    removeImage: () => runAction((account) => removeAsset(account, kind)),
  };
}
