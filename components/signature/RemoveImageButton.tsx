import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useLocalization } from '@/context/LocalizationContext';
import { useAssetActions } from '@/hooks/useAssetActions';

interface RemoveImageButtonProps {
  kind: 'signature' | 'seal';
  /** For layout only. */
  className?: string;
}

export function RemoveImageButton({ kind, className }: RemoveImageButtonProps): ReactNode {
  const { t } = useLocalization();
  const { removeImage } = useAssetActions(kind);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('signature.remove.confirm')}
        accessibilityLabel={t(`signature.remove.${kind}Label`)}
        variant="secondary"
        className={className}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t(`signature.remove.${kind}Title`)}
          body={t('signature.remove.body')}
          confirmLabel={t('signature.remove.confirm')}
          isDestructive
          onConfirm={() => {
            setIsConfirming(false);
            void removeImage();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
