import type { ErrorBoundaryProps } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useLocalization } from '@/context/LocalizationContext';

/** `children` are further buttons. */
export function RenderErrorScreen({ retry, children }: PropsWithChildren<ErrorBoundaryProps>): ReactNode {
  const { t } = useLocalization();
  return (
    <Screen>
      <ScrollBody>
        <EmptyState
          icon="construct-outline"
          title={t('storage.renderError.title')}
          body={t('storage.renderError.body')}
        >
          <Button label={t('common.tryAgain')} onPress={() => void retry()} />
          {children}
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
