import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { ShareQuestionSheet } from '@/components/preview/ShareQuestionSheet';

export { MainErrorBoundary as ErrorBoundary } from '@/components/app/MainErrorBoundary';

// A screen that is opened by a link has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout(): ReactNode {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <ShareQuestionSheet />
    </>
  );
}
