import type { ReactNode } from 'react';

import { AppProviders } from '@/components/app/AppProviders';
import { RootNavigator } from '@/components/app/RootNavigator';

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  );
}
