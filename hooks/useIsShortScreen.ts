import { useWindowDimensions } from 'react-native';

const MIN_TALL_SCREEN_HEIGHT = 720;

/** True when the screen is short for its text size, so that what matters most has to come first. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_TALL_SCREEN_HEIGHT;
}
