import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { JobRow } from '@/components/jobs/JobRow';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Card, CardSegment } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/context/LocalizationContext';
import type { ClientSummary } from '@/db/clients';
import { useJobList } from '@/hooks/useJobList';
import { useOpenNewJob } from '@/hooks/useOpenNewJob';

import { ClientOverview } from './ClientOverview';

export function ClientDetail({ client, onDelete }: { client: ClientSummary; onDelete(): void }): ReactNode {
  const { t } = useLocalization();
  const { id: clientId, name, jobCount } = client;
  const { jobs, loadNextPage } = useJobList({ clientId });
  const openNewJob = useOpenNewJob();
  const [openSheet, setOpenSheet] = useState<'actions' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const openEditor = (): void => router.navigate({ pathname: '/clients/[clientId]/edit', params: { clientId } });

  return (
    <Screen>
      <Header
        action={
          <View className="flex-row">
            <Button variant="plain" label={t('common.edit')} onPress={openEditor} />
            <IconButton
              icon="ellipsis-horizontal"
              label={t('common.moreActions')}
              onPress={() => setOpenSheet('actions')}
            />
          </View>
        }
      />
      <FlashList
        data={jobs}
        keyExtractor={(job) => job.id}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === jobs.length - 1}>
            <JobRow job={item} isClientHidden />
          </CardSegment>
        )}
        ListHeaderComponent={
          <View className="gap-3 pb-3 pt-1">
            <ClientOverview client={client} />
            <Section title={jobCount > 0 ? t('clients.jobCount', { count: jobCount }) : t('common.tabs.jobs')} />
          </View>
        }
        ListEmptyComponent={
          <Card className="p-5">
            <Text color="textMuted" className="text-center">
              {t('clients.noJobs')}
            </Text>
          </Card>
        }
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
      />
      <BottomBar>
        <Button icon="add" label={t('jobs.newJob')} onPress={() => openNewJob({ clientId })} />
      </BottomBar>
      {openSheet === 'actions' && (
        <ActionSheet
          title={name}
          onClose={closeSheet}
          actions={[
            { title: t('clients.editClient'), icon: 'create-outline', onPress: openEditor },
            {
              title: t('clients.delete.action'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => setOpenSheet('delete'),
            },
          ]}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={t('clients.delete.title', { name })}
          body={jobCount > 0 ? t('clients.delete.bodyWithJobs', { count: jobCount }) : t('clients.delete.body')}
          confirmLabel={t('clients.delete.action')}
          isDestructive
          onCancel={closeSheet}
          onConfirm={() => {
            closeSheet();
            onDelete();
          }}
        />
      )}
    </Screen>
  );
}
