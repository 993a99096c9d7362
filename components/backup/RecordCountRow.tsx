import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/context/LocalizationContext';
import type { RecordCounts } from '@/db/backup';

const COUNT_FIELDS = ['jobCount', 'invoiceCount', 'clientCount'] as const;

/** The numbers of jobs, invoices and clients, side by side. */
export function RecordCountRow({ label, counts }: { label: string; counts: RecordCounts }): ReactNode {
  const { t, formatter } = useLocalization();
  return (
    <View className="gap-1 px-4 py-3">
      <Text size="detail" weight="semibold">
        {label}
      </Text>
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        {COUNT_FIELDS.map((field) => (
          <View key={field} accessible className="min-w-[28%] grow">
            <Text size="label" color="textMuted">
              {t(`backup.counts.${field}`)}
            </Text>
            <Text size="title" weight="bold" isNumeric>
              {formatter.formatDecimal(String(counts[field]))}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
