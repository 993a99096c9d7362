import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/context/LocalizationContext';
import type { DashboardMonth } from '@/db/dashboard';
import type { CalendarDate, CurrencyCode } from '@/domain/primitives';

import { RevenueBars } from './RevenueBars';

const MAX_SHORT_LABEL_COUNT = 6;
// The chart follows only sideways drags, so that the screen still scrolls over it.
const DRAG_THRESHOLD = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface RevenueChartProps {
  months: DashboardMonth[];
  currency: CurrencyCode;
  /** The start date of the selected month. */
  selectedDate: CalendarDate | null;
  onSelect(startDate: CalendarDate | null): void;
}

/**
 * Paid and outstanding revenue by month. Twelve bars are too narrow to be buttons, so the chart is one slider:
 * a tap or a sideways drag selects the month under the finger, and screen readers step through the months.
 */
export function RevenueChart({ months, currency, selectedDate, onSelect }: RevenueChartProps): ReactNode {
  const { t, formatter } = useLocalization();
  const [width, setWidth] = useState(0);
  const labelWidth = months.length > MAX_SHORT_LABEL_COUNT ? 'narrow' : 'short';
  const lastIndex = months.length - 1;
  const currentIndex = selectedDate ? months.findIndex(({ startDate }) => startDate === selectedDate) : lastIndex;
  const currentMonth = months[currentIndex];

  const isHighlighted = (month: DashboardMonth): boolean =>
    selectedDate ? month.startDate === selectedDate : month.isInPeriod;
  const getDateAtIndex = (index: number): CalendarDate | null =>
    months[Math.min(Math.max(index, 0), lastIndex)]?.startDate ?? null;
  const getDateAtX = (x: number): CalendarDate | null => getDateAtIndex(Math.floor((x / width) * months.length));

  function describeMonth(month: DashboardMonth): string {
    return t('dashboard.monthDescription', {
      month: formatter.formatMonthYear(month.startDate),
      invoiced: formatter.formatMoney(month.invoiced, currency),
      paid: formatter.formatMoney(month.paid, currency),
      outstanding: formatter.formatMoney(month.outstanding, currency),
    });
  }

  const tap = Gesture.Tap()
    .withTestId('revenue-chart-tap')
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => onSelect(getDateAtX(x) === selectedDate ? null : getDateAtX(x)));
  const pan = Gesture.Pan()
    .withTestId('revenue-chart-pan')
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => onSelect(getDateAtX(x)));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View
        accessible
        // On iOS, `role="slider"` does not give the trait that enables the increment and decrement actions.
        accessibilityRole="adjustable"
        aria-label={t('dashboard.chart')}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={currentIndex}
        aria-valuetext={currentMonth && describeMonth(currentMonth)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          onSelect(getDateAtIndex(currentIndex + (actionName === 'increment' ? 1 : -1)))
        }
        collapsable={false}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <View aria-hidden className="pointer-events-none gap-1.5">
          <RevenueBars months={months} width={width} isHighlighted={isHighlighted} />
          <View className="flex-row">
            {months.map((month) => (
              <Text
                key={month.startDate}
                size="caption"
                weight={month.startDate === selectedDate ? 'bold' : 'regular'}
                color={isHighlighted(month) ? 'text' : 'textMuted'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={labelWidth === 'narrow' ? 1 : 1.3}
                className="flex-1 text-center"
              >
                {formatter.formatMonth(month.startDate, labelWidth)}
              </Text>
            ))}
          </View>
        </View>
        {/* Keeps touches from the library's disabled scroll view, which stops the screen from scrolling in a browser. */}
        <View className="absolute inset-0" />
      </View>
    </GestureDetector>
  );
}
