import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { BarChart, type stackDataItem } from 'react-native-gifted-charts';

import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { useLocalization } from '@/context/LocalizationContext';
import type { DashboardMonth } from '@/db/dashboard';
import type { CalendarDate, CurrencyCode } from '@/domain/primitives';

const PLOT_HEIGHT = 132;
/** The library draws this much space above the highest bar. */
const PLOT_TOP_GAP = 10;
const BAR_WIDTH_RATIO = 0.72;
const EMPTY_BAR_HEIGHT = 3;
const DIMMED_ALPHA_HEX = '73';
const MAX_SHORT_LABEL_COUNT = 6;

interface RevenueChartProps {
  months: DashboardMonth[];
  currency: CurrencyCode;
  /** The start date of the selected month. */
  selectedDate: CalendarDate | null;
  onSelect(startDate: CalendarDate | null): void;
}

/** Paid and outstanding revenue by month. Each column is a button that reads out its values. */
export function RevenueChart({ months, currency, selectedDate, onSelect }: RevenueChartProps): ReactNode {
  const { t, formatter } = useLocalization();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const columnWidth = width / months.length;
  const spacing = columnWidth * (1 - BAR_WIDTH_RATIO);
  const maxInvoiced = Math.max(...months.map(({ invoiced }) => Number(invoiced)));
  const labelWidth = months.length > MAX_SHORT_LABEL_COUNT ? 'narrow' : 'short';

  const isHighlighted = (month: DashboardMonth): boolean =>
    selectedDate ? month.startDate === selectedDate : month.isInPeriod;

  // Values are in points, so that no currency's magnitude affects the library's scale.
  function createBar(month: DashboardMonth): stackDataItem {
    const alpha = isHighlighted(month) ? '' : DIMMED_ALPHA_HEX;
    const stacks = [
      { amount: Number(month.paid), color: colors.primary + alpha },
      { amount: Number(month.outstanding), color: colors.accent + alpha },
    ]
      .filter(({ amount }) => amount > 0)
      .map(({ amount, color }) => ({ value: Math.max((amount / maxInvoiced) * PLOT_HEIGHT, 2), color }));
    return { stacks: stacks.length > 0 ? stacks : [{ value: EMPTY_BAR_HEIGHT, color: colors.border }] };
  }

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <View
        aria-hidden
        className="pointer-events-none absolute inset-0 overflow-hidden"
        style={{ paddingLeft: spacing / 2 }}
      >
        {width > 0 && (
          <BarChart
            stackData={months.map(createBar)}
            width={width}
            height={PLOT_HEIGHT}
            maxValue={PLOT_HEIGHT}
            barWidth={columnWidth - spacing}
            spacing={spacing}
            initialSpacing={0}
            endSpacing={0}
            stackBorderRadius={6}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            hideYAxisText
            hideRules
            disableScroll
            disablePress
          />
        )}
      </View>
      <View className="flex-row">
        {months.map((month) => (
          <Pressable
            key={month.startDate}
            role="button"
            aria-label={t('dashboard.monthDescription', {
              month: formatter.formatMonthYear(month.startDate),
              invoiced: formatter.formatMoney(month.invoiced, currency),
              paid: formatter.formatMoney(month.paid, currency),
              outstanding: formatter.formatMoney(month.outstanding, currency),
            })}
            onPress={() => onSelect(month.startDate === selectedDate ? null : month.startDate)}
            className="flex-1 items-center rounded-lg active:bg-text/10"
            style={{ paddingTop: PLOT_TOP_GAP + PLOT_HEIGHT + 6 }}
          >
            <Text
              size="caption"
              weight={month.startDate === selectedDate ? 'bold' : 'regular'}
              color={isHighlighted(month) ? 'text' : 'textMuted'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
            >
              {formatter.formatMonth(month.startDate, labelWidth)}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
