import { useWindowDimensions } from 'react-native';

/** In points at the normal text size. */
const MIN_WIDE_SCREEN_WIDTH = 340;

/** True when the screen is narrow for its text size: the smallest phones, and larger ones with enlarged text. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDE_SCREEN_WIDTH;
}
