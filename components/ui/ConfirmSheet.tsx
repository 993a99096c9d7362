import type { PropsWithChildren, ReactNode } from 'react';

import { useLocalization } from '@/context/LocalizationContext';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends PropsWithChildren {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmSheet({
  title,
  body,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isBusy,
  onConfirm,
  onCancel,
  children,
}: ConfirmSheetProps): ReactNode {
  const { t } = useLocalization();
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onCancel} />
        </>
      }
    >
      <Text color="textMuted">{body}</Text>
      {children}
    </Sheet>
  );
}
