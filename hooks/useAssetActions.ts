import { useState } from 'react';
import type { View } from 'react-native';

import { useLocalization } from '@/context/LocalizationContext';
import type { AssetKind } from '@/domain/assets';
import type { Account } from '@/services/account';
import { removeAsset, saveAsset } from '@/services/assets';

import { useAccountAction } from './useAccountAction';
import { useToast } from './useToast';

/** Each action shows its own failure, and resolves to whether the image changed. */
interface AssetActions {
  isSaving: boolean;
  saveView(view: View): Promise<boolean>;
  savePickedImage(): Promise<boolean>;
  removeImage(): Promise<boolean>;
}

export function useAssetActions(kind: AssetKind): AssetActions {
  const { t } = useLocalization();
  const { showFailure } = useToast();
  const runAction = useAccountAction();
  const [isSaving, setIsSaving] = useState(false);

  async function saveImage(createPng: (account: Account) => Promise<string | null>): Promise<boolean> {
    setIsSaving(true);
    const result = await runAction(async (account) => {
      const pngBase64 = await createPng(account);
      if (pngBase64 === null) return false;
      await saveAsset(account, kind, pngBase64);
      account.adapters.system.playHaptic();
      return true;
    });
    setIsSaving(false);
    return result.ok && result.value;
  }

  return {
    isSaving,
    saveView: (view) => saveImage(({ adapters }) => adapters.images.capturePng(view)),
    savePickedImage: () =>
      saveImage(async ({ adapters }) => {
        const pick = await adapters.images.pickImage();
        if (pick.status === 'unreadable') showFailure(t('common.unreadableImage'));
        return pick.status === 'picked' ? pick.pngBase64 : null;
      }),
    removeImage: async () => (await runAction((account) => removeAsset(account, kind))).ok,
  };
}
