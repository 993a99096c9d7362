import { router } from 'expo-router';

/** Goes back, or to the Jobs list when a link opened the screen and nothing is behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
