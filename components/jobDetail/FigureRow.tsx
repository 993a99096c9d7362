import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

interface FigureRowProps {
  label: string;
  value: string;
  isEmphasized?: boolean;
  /** Turn it off for a value that is not an amount. Tabular figures also widen a hyphen. */
  isNumeric?: boolean;
  /** For a block of totals, which has no dividers. */
  isCompact?: boolean;
}

/** A label and its value. A value that does not fit beside the label goes beneath it. */
export function FigureRow({ label, value, isEmphasized, isNumeric = true, isCompact }: FigureRowProps): ReactNode {
  return (
    <View
      accessible
      className={`flex-row flex-wrap items-center justify-between gap-x-3 px-4 ${isCompact ? 'py-1' : 'py-3.5'}`}
    >
      <Text color="textMuted" className="max-w-full">
        {label}
      </Text>
      <Text
        isNumeric={isNumeric}
        size={isEmphasized ? 'title' : 'body'}
        weight={isEmphasized ? 'bold' : 'semibold'}
        className="ml-auto max-w-full text-right"
      >
        {value}
      </Text>
    </View>
  );
}
