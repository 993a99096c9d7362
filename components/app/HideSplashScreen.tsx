import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

// The splash stays until fonts, preferences and the database are ready.
void SplashScreen.preventAutoHideAsync();

/** Hides the splash screen when it mounts, along with the first real content. */
export function HideSplashScreen(): null {
  useEffect(() => SplashScreen.hide(), []);
  return null;
}
