import { useColorScheme } from 'nativewind';

import palette from './palette.json';

export type Colors = typeof palette.light;
export type ColorName = keyof Colors;

/** The light colours, for what is drawn the same in both appearances. */
export const LIGHT_COLORS: Colors = palette.light;

export const FLOATING_SHADOW = { boxShadow: '0 6px 18px rgba(20, 14, 8, 0.18)' };

export function useIsDark(): boolean {
  return useColorScheme().colorScheme === 'dark';
}

/** The current colour tokens, for props that take a value rather than a class. */
export function useColors(): Colors {
  return useIsDark() ? palette.dark : palette.light;
}
