import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { BackupButton } from '@/components/backup/BackupButton';

import { RenderErrorScreen } from './RenderErrorScreen';

/** Catches the errors of the tabs and stack screens. The database is still open, so a backup can be made. */
export function MainErrorBoundary(props: ErrorBoundaryProps): ReactNode {
  return (
    <RenderErrorScreen {...props}>
      <BackupButton variant="secondary" />
    </RenderErrorScreen>
  );
}
