import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useLocalization } from '@/context/LocalizationContext';

/** Shown for a link to an unknown route or a deleted record. */
export function NotFoundScreen(): ReactNode {
  const { t } = useLocalization();
  return (
    <Screen>
      <ScrollBody>
        <EmptyState icon="compass-outline" title={t('common.notFound.title')} body={t('common.notFound.body')}>
          <Button label={t('common.notFound.action')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
