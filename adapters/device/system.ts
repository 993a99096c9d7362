import Constants from 'expo-constants';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { colorScheme } from 'nativewind';

import type { System } from '../system';

export const deviceSystem: System = {
  appVersion: Constants.expoConfig?.version ?? '',
  getRegionalSettings() {
    const locales = getLocales();
    const { regionCode, currencyCode, decimalSeparator } = locales[0];
    return {
      languageTags: locales.map((locale) => locale.languageTag),
      // A region can also be a numeric area, such as 419 for Latin America, which names no country.
      country: regionCode?.length === 2 ? regionCode : null,
      currency: currencyCode,
      decimalSeparator: decimalSeparator === ',' ? ',' : '.',
    };
  },
  applyAppearance: (appearance) => colorScheme.set(appearance),
  playHaptic() {
    // A phone without a haptic engine rejects, and the user misses nothing.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
  },
  async openUrl(url) {
    await openURL(url);
  },
  openAppSettings: openSettings,
};
