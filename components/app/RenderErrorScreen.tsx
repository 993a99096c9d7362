import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useLocalization } from '@/context/LocalizationContext';

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useLocalization();
  return (
    <Screen>
      <EmptyState icon="construct-outline" title={t('storage.renderError.title')} body={t('storage.renderError.body')}>
        <Button label={t('common.tryAgain')} onPress={() => void retry()} />
      </EmptyState>
    </Screen>
  );
}
