import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart, type stackDataItem } from 'react-native-gifted-charts';

import { useColors } from '@/components/ui/theme';
import type { DashboardMonth } from '@/db/dashboard';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';

const PLOT_HEIGHT = 132;
/** Leaves room for the selected month's values under the chart. */
const SHORT_SCREEN_PLOT_HEIGHT = 88;
/** The library draws this much space above the highest bar. */
const PLOT_TOP_GAP = 10;
const BAR_WIDTH_RATIO = 0.72;
const MIN_STACK_HEIGHT = 2;
const EMPTY_BAR_HEIGHT = 3;
const DIMMED_ALPHA_HEX = '73';

interface RevenueBarsProps {
  months: DashboardMonth[];
  /** Zero until the parent is laid out. */
  width: number;
  isHighlighted(month: DashboardMonth): boolean;
}

/** A stacked bar for each month, in columns of equal width. */
export function RevenueBars({ months, width, isHighlighted }: RevenueBarsProps): ReactNode {
  const colors = useColors();
  const plotHeight = useIsShortScreen() ? SHORT_SCREEN_PLOT_HEIGHT : PLOT_HEIGHT;
  const columnWidth = width / months.length;
  const spacing = columnWidth * (1 - BAR_WIDTH_RATIO);
  const maxInvoiced = Math.max(...months.map(({ invoiced }) => Number(invoiced)));

  // Values are in points, so that no currency's magnitude affects the library's scale.
  function createBar(month: DashboardMonth): stackDataItem {
    const alpha = isHighlighted(month) ? '' : DIMMED_ALPHA_HEX;
    const stacks = [
      { amount: Number(month.paid), color: colors.primary + alpha },
      { amount: Number(month.outstanding), color: colors.accent + alpha },
    ]
      .filter(({ amount }) => amount > 0)
      .map(({ amount, color }) => ({ value: Math.max((amount / maxInvoiced) * plotHeight, MIN_STACK_HEIGHT), color }));
    return { stacks: stacks.length > 0 ? stacks : [{ value: EMPTY_BAR_HEIGHT, color: colors.border }] };
  }

  return (
    <View style={{ height: PLOT_TOP_GAP + plotHeight }}>
      <View className="absolute inset-0 overflow-hidden" style={{ paddingLeft: spacing / 2 }}>
        {width > 0 && (
          <BarChart
            stackData={months.map(createBar)}
            width={width}
            height={plotHeight}
            maxValue={plotHeight}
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
    </View>
  );
}
