import type { ReactNode } from 'react';

import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { useLocalization } from '@/context/LocalizationContext';

import { BackupButton } from './BackupButton';
import { BackupStatusCard } from './BackupStatusCard';
import { ExportCard } from './ExportCard';
import { RestoreCard } from './RestoreCard';

export function BackupScreen(): ReactNode {
  const { t } = useLocalization();
  return (
    <Screen>
      <Header title={t('backup.title')} />
      <ScrollBody footer={<BackupButton />}>
        <BackupStatusCard />
        <RestoreCard />
        <Section title={t('backup.csv.section')}>
          <ExportCard />
        </Section>
      </ScrollBody>
    </Screen>
  );
}
