import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { UnsavedJobBanner } from '@/components/editor/UnsavedJobBanner';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Banner } from '@/components/ui/Banner';
import type { ButtonProps } from '@/components/ui/Button';
import { ButtonPair } from '@/components/ui/ButtonPair';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/context/LocalizationContext';
import type { JobDetail } from '@/db/jobDetail';
import type { InvoiceSnapshot } from '@/domain/document';
import { goBack, openDocument, openJobEditor } from '@/hooks/navigation';
import { useJobActions } from '@/hooks/useJobActions';
import { useJobDetail } from '@/hooks/useJobDetail';

import { ACTION_APPEARANCES, getActionLayout, type DetailAction } from './actionLayout';
import { CompleteSheet } from './CompleteSheet';
import { ConfirmJobActionSheet, type DestructiveAction } from './ConfirmJobActionSheet';
import { ContactButtons } from './ContactButtons';
import { DocumentSection } from './DocumentSection';
import { ItemSection } from './ItemSection';
import { MarkPaidSheet } from './MarkPaidSheet';
import { SummaryCard } from './SummaryCard';

type OpenSheet =
  | { name: 'overflow' | 'needsItem' | 'markPaid' }
  | { name: 'complete'; invoice: InvoiceSnapshot }
  | { name: 'confirm'; action: DestructiveAction };

function JobDetailContent({ detail, onDeleting }: { detail: JobDetail; onDeleting(): void }): ReactNode {
  const { t } = useLocalization();
  const { job } = detail;
  const actions = useJobActions(job.id);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const { primary, secondary, overflow } = getActionLayout(detail);
  const closeSheet = (): void => setSheet(null);

  const handlers: Record<DetailAction, () => void> = {
    previewEstimate: () => openDocument({ jobId: job.id, kind: 'estimate' }),
    viewInvoice: () => openDocument({ jobId: job.id, kind: 'invoice' }),
    edit: () => openJobEditor(job.id),
    start: actions.start,
    async complete() {
      const result = await actions.prepareInvoice(() => setSheet({ name: 'needsItem' }));
      if (result.ok) setSheet({ name: 'complete', invoice: result.value });
    },
    markPaid: () => setSheet({ name: 'markPaid' }),
    duplicate: actions.duplicate,
    reopen: () => setSheet({ name: 'confirm', action: 'reopen' }),
    cancel: () => setSheet({ name: 'confirm', action: 'cancel' }),
    delete: () => setSheet({ name: 'confirm', action: 'delete' }),
  };

  function createButton(action: DetailAction): ButtonProps {
    return { label: t(ACTION_APPEARANCES[action].labelKey), onPress: handlers[action] };
  }

  function confirmAction(action: DestructiveAction | 'complete'): void {
    closeSheet();
    if (action === 'delete') onDeleting();
    void actions[action]();
  }

  return (
    <Screen>
      <Header
        action={
          <View className="flex-row">
            <ContactButtons phone={job.clientPhone} email={job.clientEmail} />
            {overflow.length > 0 && (
              <IconButton
                icon="ellipsis-horizontal"
                label={t('common.moreActions')}
                onPress={() => setSheet({ name: 'overflow' })}
              />
            )}
          </View>
        }
      />
      <ScrollBody
        footer={
          <ButtonPair
            secondary={secondary && createButton(secondary)}
            primary={{ ...createButton(primary), icon: ACTION_APPEARANCES[primary].icon }}
          />
        }
      >
        <SummaryCard detail={detail} />
        <UnsavedJobBanner jobId={job.id} />
        {detail.hasUnsentChanges && (
          <Banner
            tone="warning"
            icon="alert-circle"
            text={t('job.unsentChanges')}
            action={createButton('previewEstimate')}
          />
        )}
        <DocumentSection detail={detail} />
        <ItemSection detail={detail} />
        {job.notes !== null && (
          <Section title={t('job.notes')}>
            <Card className="px-4 py-3">
              <Text selectable>{job.notes}</Text>
            </Card>
          </Section>
        )}
      </ScrollBody>

      {sheet?.name === 'overflow' && (
        <ActionSheet
          title={job.title}
          actions={overflow.map((action) => {
            const { labelKey, ...appearance } = ACTION_APPEARANCES[action];
            return { ...appearance, title: t(labelKey), onPress: handlers[action] };
          })}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'needsItem' && (
        <ConfirmSheet
          title={t('job.needsItem.title')}
          body={t('job.needsItem.body')}
          confirmLabel={t('job.items.add')}
          cancelLabel={t('common.notNow')}
          onConfirm={() => {
            closeSheet();
            handlers.edit();
          }}
          onCancel={closeSheet}
        />
      )}
      {sheet?.name === 'complete' && (
        <CompleteSheet invoice={sheet.invoice} onConfirm={() => confirmAction('complete')} onCancel={closeSheet} />
      )}
      {sheet?.name === 'markPaid' && (
        <MarkPaidSheet jobId={job.id} amount={detail.balanceDue} currency={job.currency} onClose={closeSheet} />
      )}
      {sheet?.name === 'confirm' && (
        <ConfirmJobActionSheet
          action={sheet.action}
          job={job}
          onConfirm={() => confirmAction(sheet.action)}
          onCancel={closeSheet}
        />
      )}
    </Screen>
  );
}

export function JobDetailScreen({ jobId }: { jobId: string }): ReactNode {
  // A job that is deleted here stays drawn until the screen has left.
  const [deletedDetail, setDeletedDetail] = useState<JobDetail | null>(null);
  const storedDetail = useJobDetail(jobId);
  const detail = storedDetail ?? deletedDetail;
  const isDeletedHere = storedDetail === null && deletedDetail !== null;

  // Leaving waits for the deletion to be read back, so the list behind never shows the job again.
  useEffect(() => {
    if (isDeletedHere) goBack();
  }, [isDeletedHere]);

  if (!detail) return <NotFoundScreen />;
  return <JobDetailContent detail={detail} onDeleting={() => setDeletedDetail(detail)} />;
}
