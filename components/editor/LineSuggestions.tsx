import { useDeferredValue, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/context/LocalizationContext';
import type { LineSuggestion } from '@/db/suggestions';
import type { CurrencyCode } from '@/domain/primitives';
import type { LineItemForm } from '@/hooks/useLineItemEditor';
import { useLineSuggestions } from '@/hooks/useLineSuggestions';

// More rows would push the price field under the keyboard.
const MAX_SUGGESTION_COUNT = 2;

interface LineSuggestionsProps {
  control: LineItemForm['control'];
  currency: CurrencyCode;
  onPick(suggestion: LineSuggestion): void;
}

/** The user's earlier line items that match the description as it is typed. */
export function LineSuggestions({ control, currency, onPick }: LineSuggestionsProps): ReactNode {
  const { formatter } = useLocalization();
  const query = useDeferredValue(useWatch({ control, name: 'description' })).trim();
  const suggestions = useLineSuggestions(query, currency).slice(0, MAX_SUGGESTION_COUNT);
  if (suggestions.length === 0) return null;

  return (
    <RowGroup>
      {suggestions.map((suggestion) => {
        const { description, unit, unitPrice } = suggestion;
        const prefixLength = description.toLowerCase().startsWith(query.toLowerCase()) ? query.length : 0;
        return (
          <Pressable
            key={description}
            role="button"
            onPress={() => onPick(suggestion)}
            className="min-h-12 flex-row items-center gap-3 px-4 py-2 active:bg-surface-muted"
          >
            <Icon name="time-outline" size={20} color="textMuted" />
            <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
              <Text numberOfLines={2} className="grow basis-[50%]">
                <Text weight="bold">{description.slice(0, prefixLength)}</Text>
                {description.slice(prefixLength)}
              </Text>
              {unitPrice !== null && (
                <Text size="detail" color="textMuted" isNumeric className="max-w-full">
                  {[formatter.formatMoney(unitPrice, currency), unit].filter(Boolean).join(' / ')}
                </Text>
              )}
            </View>
          </Pressable>
        );
      })}
    </RowGroup>
  );
}
