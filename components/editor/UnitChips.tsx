import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { useLocalization } from '@/context/LocalizationContext';
import { resolveDocumentLanguage } from '@/domain/languages';
import type { LineItemForm } from '@/hooks/useLineItemEditor';
import { useProfile } from '@/hooks/useProfile';
import { getCommonUnits } from '@/locales/units';

/** Units are printed, so the chips are in the language of the user's documents. */
export function UnitChips({ form }: { form: LineItemForm }): ReactNode {
  const { t, language } = useLocalization();
  const profile = useProfile();
  const currentUnit = useWatch({ control: form.control, name: 'unit', exact: true });
  const units = getCommonUnits(resolveDocumentLanguage(null, profile.language, language), profile.country);
  return (
    <View className="-my-1.5">
      <ChipGroup label={t('editor.item.commonUnits')}>
        {units.map((unit) => (
          <Chip
            key={unit}
            label={unit}
            isSelected={unit === currentUnit}
            onPress={() => form.setValue('unit', unit === currentUnit ? '' : unit, { shouldValidate: true })}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
