import type { ReactNode } from 'react';

import { AppProviders } from '@/components/app/AppProviders';
import { RootNavigator } from '@/components/app/RootNavigator';

export { RootErrorBoundary as ErrorBoundary } from '@/components/app/RootErrorBoundary';

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  );
}
