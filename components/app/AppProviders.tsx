import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useColors, useIsDark } from '@/components/ui/theme';
import { ToastHost } from '@/components/ui/ToastHost';
import { LocalizationProvider } from '@/context/LocalizationContext';
import { PreferencesProvider } from '@/context/PreferencesContext';
import { SessionProvider } from '@/context/SessionContext';

export function AppProviders({ children }: PropsWithChildren): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
    ...Ionicons.font,
  });
  const isDark = useIsDark();
  const { background } = useColors();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: background }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <KeyboardProvider>
        <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
          <PreferencesProvider>
            <LocalizationProvider>
              <SessionProvider>{(areFontsLoaded || fontError) && children}</SessionProvider>
              <ToastHost />
            </LocalizationProvider>
          </PreferencesProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
