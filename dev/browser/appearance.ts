import { colorScheme } from 'nativewind';

import type { Appearance } from '@/adapters/system';

const darkSchemeQuery = matchMedia('(prefers-color-scheme: dark)');

/** In a browser, NativeWind's `system` never turns dark, so it is resolved here and follows later changes. */
export function applyBrowserAppearance(appearance: Appearance): void {
  const systemScheme = darkSchemeQuery.matches ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  colorScheme.set(scheme);
  document.documentElement.style.colorScheme = scheme;
  darkSchemeQuery.onchange = () => applyBrowserAppearance(appearance);
}
