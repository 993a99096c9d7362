import { useWindowDimensions } from 'react-native';

const MAX_COMPACT_FONT_SCALE = 1.3;

/** True when the phone's text size is too large for layouts that put several texts in one row. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
}
