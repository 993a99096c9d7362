import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Tile } from '@/components/ui/Tile';
import { useAdapters } from '@/context/AdaptersContext';
import { useLocalization } from '@/context/LocalizationContext';
import type { StoredDocument } from '@/db/documentRecords';
import type { JobDetail } from '@/db/jobDetail';
import { getTimestampDate } from '@/domain/calendarDate';
import type { Job } from '@/domain/job';
import { isActiveStatus } from '@/domain/jobStatus';
import { openDocument } from '@/hooks/navigation';
import { useToday } from '@/hooks/useToday';
import { joinDetails } from '@/locales/formatting';

import { getDocumentTitle } from './getDocumentTitle';

function StoredDocumentRow({
  document,
  isCurrentEstimate,
}: {
  document: StoredDocument;
  isCurrentEstimate: boolean;
}): ReactNode {
  const { clock } = useAdapters();
  const { t, formatter } = useLocalization();
  const today = useToday();
  const { id, jobId, kind, revision, sentAt, voidedAt, snapshot } = document;
  const sentDate = sentAt && formatter.formatShortDate(getTimestampDate(sentAt, clock.getNow()), today);
  return (
    <Row
      title={getDocumentTitle(t, document)}
      subtitle={joinDetails([
        kind === 'estimate'
          ? t('job.documents.revision', { revision })
          : t('job.documents.issuedOn', { date: formatter.formatShortDate(snapshot.issueDate, today) }),
        sentDate ? t(`job.documents.sentOn.${kind}`, { date: sentDate }) : t(`job.documents.notSent.${kind}`),
      ])}
      leading={<Tile icon={kind === 'estimate' ? 'document-text' : 'receipt'} />}
      trailing={voidedAt !== null && <Badge label={t('job.documents.void')} tone="danger" />}
      isEmphasized
      hasChevron
      // Opened without its id, the current estimate follows the edits that are made from its preview.
      onPress={() => openDocument(isCurrentEstimate ? { jobId, kind } : { jobId, kind, documentId: id })}
    />
  );
}

function UnsharedEstimateRow({ job, revision }: { job: Job; revision: number }): ReactNode {
  const { t } = useLocalization();
  return (
    <Row
      title={getDocumentTitle(t, { kind: 'estimate', documentNumber: job.estimateNumber })}
      subtitle={joinDetails([
        revision > 1 && t('job.documents.revision', { revision }),
        t('job.documents.notSent.estimate'),
      ])}
      leading={<Tile icon="document-text-outline" />}
      isEmphasized
      hasChevron
      onPress={() => openDocument({ jobId: job.id, kind: 'estimate' })}
    />
  );
}

/** Every invoice and estimate revision of the job, after the estimate that has not been shared yet. */
export function DocumentSection({ detail: { job, documents, currentEstimateId } }: { detail: JobDetail }): ReactNode {
  const { t } = useLocalization();
  const hasUnsharedEstimate = currentEstimateId === null && isActiveStatus(job.status);
  const revisionCount = documents.filter((document) => document.kind === 'estimate').length;
  if (!hasUnsharedEstimate && documents.length === 0) return null;
  return (
    <Section title={t('job.documents.title')}>
      <RowGroup>
        {hasUnsharedEstimate && <UnsharedEstimateRow job={job} revision={revisionCount + 1} />}
        {documents.map((document) => (
          <StoredDocumentRow
            key={document.id}
            document={document}
            isCurrentEstimate={document.id === currentEstimateId}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
