import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getRowIndentClassName } from '@/components/ui/FieldFrame';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/hooks/useIsLargeText';

/** The client's collapsed details, under the name. A detail wraps as a whole, and is cut short rather than broken mid-word. */
export function ClientSummary({ details }: { details: string[] }): ReactNode {
  const indentClassName = getRowIndentClassName(useIsLargeText());
  return (
    <View accessible className={`-mt-1.5 flex-row flex-wrap gap-x-3 pb-2.5 pr-3 ${indentClassName}`}>
      {details.map((detail, index) => (
        <Text key={index} size="label" color="textMuted" numberOfLines={1} className="max-w-full">
          {detail}
        </Text>
      ))}
    </View>
  );
}
