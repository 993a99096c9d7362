import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { useAdapters } from '@/context/AdaptersContext';
import { useLocalization } from '@/context/LocalizationContext';
import { getTimestampDate } from '@/domain/calendarDate';
import { useReplacedCopies } from '@/hooks/useReplacedCopies';
import { useRestore } from '@/hooks/useRestore';
import { MAX_REPLACED_COPY_COUNT } from '@/services/replacedCopies';

import { RestoreSheets } from './RestoreSheets';

/** Restores from a file, or from the copy that an earlier restore kept. It also works on first run. */
export function RestoreCard(): ReactNode {
  const { t, formatter } = useLocalization();
  const { clock } = useAdapters();
  const restore = useRestore();
  const copies = useReplacedCopies();
  return (
    <>
      <RowGroup>
        <Row
          leading={<Tile icon="download" />}
          title={t('backup.restore.action')}
          subtitle={t('backup.restore.hint')}
          isEmphasized
          hasChevron
          onPress={() => void restore.pickFile()}
        />
        {copies.map((copy) => (
          <Row
            key={copy.path}
            leading={<Tile icon="arrow-undo" />}
            title={t('backup.copies.title', {
              date: formatter.formatDate(getTimestampDate(copy.replacedAt, clock.getNow())),
            })}
            subtitle={t('backup.copies.jobs', { count: copy.jobCount })}
            hasChevron
            onPress={() => void restore.openCopy(copy)}
          />
        ))}
      </RowGroup>
      {copies.length > 0 && (
        <Text size="label" color="textMuted" className="px-1">
          {t('backup.copies.hint', { count: MAX_REPLACED_COPY_COUNT })}
        </Text>
      )}
      <RestoreSheets restore={restore} />
    </>
  );
}
