import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import type { ToastAction } from '@/hooks/useToast';

import { Icon } from './Icon';
import { Text } from './Text';
import { FLOATING_SHADOW } from './theme';

// Below the header, so that a toast never covers the back button.
const HEADER_HEIGHT = 56;

function renderToast({
  type,
  text1,
  props: { action },
  hide,
  isVisible,
}: ToastConfigParams<{ action?: ToastAction }>): ReactNode {
  if (!isVisible) return null;
  return (
    <View
      style={FLOATING_SHADOW}
      className="mx-4 min-h-12 flex-row items-center gap-2.5 self-stretch rounded-field bg-text px-4"
    >
      <Icon name={type === 'error' ? 'alert-circle' : 'checkmark-circle'} size={20} color="background" />
      <Text size="detail" color="background" className="flex-1 py-3">
        {text1}
      </Text>
      {action && (
        <Pressable
          role="button"
          className="min-h-12 min-w-12 max-w-[40%] items-end justify-center active:opacity-60"
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <Text size="detail" weight="bold" color="background" className="underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const TOAST_CONFIG = { info: renderToast, error: renderToast };
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

export function ToastHost(): ReactNode {
  const { top } = useSafeAreaInsets();
  const animationConfig = useReducedMotion() ? NO_ANIMATION : undefined;
  return <Toast config={TOAST_CONFIG} topOffset={top + HEADER_HEIGHT} animationConfig={animationConfig} />;
}
