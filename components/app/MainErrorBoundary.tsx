import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactNode } from 'react';

import { BackupButton } from '@/components/backup/BackupButton';
import { Button } from '@/components/ui/Button';
import { useLocalization } from '@/context/LocalizationContext';

import { RenderErrorScreen } from './RenderErrorScreen';

/** Catches the errors of the tabs and stack screens. The database is still open, so a backup can be made. */
export function MainErrorBoundary(props: ErrorBoundaryProps): ReactNode {
  const { t } = useLocalization();
  return (
    <RenderErrorScreen {...props}>
      <Button label={t('common.notFound.action')} variant="secondary" onPress={() => router.replace('/')} />
      <BackupButton variant="secondary" />
    </RenderErrorScreen>
  );
}
