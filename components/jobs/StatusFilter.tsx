import type { ReactNode } from 'react';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { useLocalization } from '@/context/LocalizationContext';
import type { JobStatus } from '@/domain/jobStatus';

const STATUSES_IN_WORK_ORDER: JobStatus[] = ['draft', 'estimate_sent', 'in_progress', 'completed', 'paid', 'cancelled'];

interface StatusFilterProps {
  /** Null shows every status. */
  value: JobStatus | null;
  onChange(status: JobStatus | null): void;
}

export function StatusFilter({ value, onChange }: StatusFilterProps): ReactNode {
  const { t } = useLocalization();
  return (
    <ChipGroup label={t('jobs.filterLabel')}>
      {[null, ...STATUSES_IN_WORK_ORDER].map((status) => (
        <Chip
          key={status ?? 'all'}
          label={t(status ? `jobs.statuses.${status}` : 'jobs.allStatuses')}
          isSelected={status === value}
          onPress={() => onChange(status)}
        />
      ))}
    </ChipGroup>
  );
}
