import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { useLocalization } from '@/context/LocalizationContext';
import { RuleError } from '@/domain/ruleError';

const VISIBILITY_MS = 4000;
const ACTION_VISIBILITY_MS = 8000;

export interface ToastAction {
  label: string;
  onPress(): void;
}

interface Toasts {
  showMessage(text: string, action?: ToastAction): void;
  showFailure(text: string, action?: ToastAction): void;
  /** Shows why a write failed: the rule that refused it, or a general message. */
  showError(error: unknown): void;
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
      showError: (error) =>
        showToast(
          'error',
          error instanceof RuleError ? t(`errors.${error.code}`, error.values) : t('common.saveFailed'),
        ),
    }),
    [t],
  );
}
