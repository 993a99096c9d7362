import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { useLocalization } from '@/context/LocalizationContext';
import { RuleError } from '@/domain/ruleError';
import { isDiskFullError } from '@/domain/storageFault';

const VISIBILITY_MS = 4000;
const ACTION_VISIBILITY_MS = 8000;

export interface ToastAction {
  label: string;
  onPress(): void;
}

interface Toasts {
  showMessage(text: string, action?: ToastAction): void;
  showFailure(text: string, action?: ToastAction): void;
  /** Shows why a write failed: the rule that refused it, a full disk, or else `fallbackText` or a general message. */
  showError(error: unknown, fallbackText?: string): void;
}

function showToast(type: 'info' | 'error', text: string, action?: ToastAction): void {
  Toast.show({ type, text1: text, props: { action }, visibilityTime: action ? ACTION_VISIBILITY_MS : VISIBILITY_MS });
  AccessibilityInfo.announceForAccessibility(text);
}

export function hideToast(): void {
  Toast.hide();
}

export function useToast(): Toasts {
  const { t } = useLocalization();
  return useMemo(
    () => ({
      showMessage: (text, action) => showToast('info', text, action),
      showFailure: (text, action) => showToast('error', text, action),
      showError(error, fallbackText = t('common.saveFailed')) {
        if (error instanceof RuleError) showToast('error', t(`errors.${error.code}`, error.values));
        else showToast('error', isDiskFullError(error) ? t('storage.diskFull') : fallbackText);
      },
    }),
    [t],
  );
}
