import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Runs `onBack` in place of Android's back action while the component is mounted. */
export function useBackButton(onBack: () => void): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
