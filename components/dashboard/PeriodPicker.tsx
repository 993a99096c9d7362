import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { LIMITED_FONT_SCALE, Text } from '@/components/ui/Text';
import { useLocalization } from '@/context/LocalizationContext';
import { PERIOD_UNITS, type Period, type PeriodUnit } from '@/domain/period';

import { usePeriodTitle } from './usePeriodTitle';

export interface PeriodSelection {
  unit: PeriodUnit;
  /** The number of periods from the current one; -1 is the previous period. */
  offset: number;
}

interface PeriodPickerProps {
  selection: PeriodSelection;
  period: Period;
  onChange(selection: PeriodSelection): void;
}

export function PeriodPicker({ selection: { unit, offset }, period, onChange }: PeriodPickerProps): ReactNode {
  const { t } = useLocalization();
  const periodTitle = usePeriodTitle(period);
  return (
    <View className="-mb-3">
      <SegmentedControl
        label={t('dashboard.period')}
        options={PERIOD_UNITS.map((value) => ({ value, label: t(`dashboard.units.${value}`) }))}
        value={unit}
        onChange={(newUnit) => onChange({ unit: newUnit, offset: 0 })}
      />
      <View className="flex-row items-center">
        <IconButton
          icon="chevron-back"
          size={20}
          color="text"
          label={t(`dashboard.previous.${unit}`)}
          onPress={() => onChange({ unit, offset: offset - 1 })}
        />
        <Text
          role="heading"
          aria-live="polite"
          weight="semibold"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          className="flex-1 text-center"
        >
          {periodTitle}
        </Text>
        <IconButton
          icon="chevron-forward"
          size={20}
          color="text"
          label={t(`dashboard.next.${unit}`)}
          onPress={() => onChange({ unit, offset: offset + 1 })}
        />
      </View>
    </View>
  );
}
