import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Tile } from '@/components/ui/Tile';
import { useLocalization } from '@/context/LocalizationContext';

export function BackupOffer(): ReactNode {
  const { t } = useLocalization();
  return (
    <RowGroup>
      <Row
        leading={<Tile icon="archive" />}
        title={t('sync.backup.title')}
        subtitle={t('sync.backup.body')}
        isEmphasized
        hasChevron
        onPress={() => router.push('/settings/backup')}
      />
    </RowGroup>
  );
}
