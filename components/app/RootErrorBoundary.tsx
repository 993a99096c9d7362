import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { AppProviders } from './AppProviders';
import { RenderErrorScreen } from './RenderErrorScreen';

/** Catches the errors of sign-in, first run and sheets. It replaces the root layout, so it brings its own providers. */
export function RootErrorBoundary(props: ErrorBoundaryProps): ReactNode {
  return (
    <AppProviders>
      <RenderErrorScreen {...props} />
    </AppProviders>
  );
}
