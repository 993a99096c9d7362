import { useLayoutEffect } from 'react';
import { BackHandler } from 'react-native';

/** Runs `onBack` in place of Android's back action while the component is mounted and `isEnabled`. */
export function useBackButton(onBack: () => void, isEnabled = true): void {
  // A layout effect, so that a press right after the first paint reaches this listener.
  useLayoutEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, onBack]);
}
