import type { ReactNode } from 'react';

import { Badge, type Tone } from '@/components/ui/Badge';
import { useLocalization } from '@/context/LocalizationContext';
import type { JobBadge } from '@/domain/job';
import type { MessageKey } from '@/locales/catalog';

const APPEARANCES: Record<JobBadge['kind'], { labelKey: MessageKey; tone: Tone }> = {
  draft: { labelKey: 'jobs.statuses.draft', tone: 'neutral' },
  estimateSent: { labelKey: 'jobs.statuses.estimate_sent', tone: 'info' },
  inProgress: { labelKey: 'jobs.statuses.in_progress', tone: 'warning' },
  invoiceNotSent: { labelKey: 'jobs.badges.invoiceNotSent', tone: 'warning' },
  invoiceSent: { labelKey: 'jobs.badges.invoiceSent', tone: 'info' },
  overdue: { labelKey: 'jobs.badges.overdue', tone: 'danger' },
  paid: { labelKey: 'jobs.statuses.paid', tone: 'success' },
  cancelled: { labelKey: 'jobs.statuses.cancelled', tone: 'neutral' },
};

export function JobStatusBadge({ badge }: { badge: JobBadge }): ReactNode {
  const { t } = useLocalization();
  const { labelKey, tone } = APPEARANCES[badge.kind];
  return <Badge label={t(labelKey, badge.kind === 'overdue' ? { count: badge.dayCount } : {})} tone={tone} />;
}
