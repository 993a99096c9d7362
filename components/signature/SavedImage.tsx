import type { ReactNode } from 'react';
import { Image, View } from 'react-native';

import { useLocalization } from '@/context/LocalizationContext';
import { useAssetUri } from '@/hooks/useAssetUri';

/** The saved image, inside a `SignaturePaper` or a `SealPaper`. */
export function SavedImage({ kind }: { kind: 'signature' | 'seal' }): ReactNode {
  const { t } = useLocalization();
  const uri = useAssetUri(kind);
  return (
    <View className={`absolute ${kind === 'signature' ? 'inset-x-8 bottom-9 top-7' : 'inset-2'}`}>
      {uri && (
        <Image
          accessible
          aria-label={t(`signature.savedImage.${kind}`)}
          source={{ uri }}
          resizeMode="contain"
          className="flex-1"
        />
      )}
    </View>
  );
}
