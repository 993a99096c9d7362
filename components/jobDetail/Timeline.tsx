import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/context/LocalizationContext';
import type { TimelineStep } from '@/domain/job';
import { useToday } from '@/hooks/useToday';

/** Below this window width, in points at the normal text size, five labels no longer fit side by side. */
const MIN_HORIZONTAL_WIDTH = 340;

function StepMarker({ step }: { step: TimelineStep }): ReactNode {
  const isDone = step.state === 'done';
  const doneClassName = step.kind === 'cancelled' ? 'bg-text-muted' : 'bg-primary';
  return (
    <View className={`h-6 w-6 items-center justify-center rounded-full ${isDone ? doneClassName : 'bg-border'}`}>
      {isDone && <Icon name={step.kind === 'cancelled' ? 'close' : 'checkmark'} size={15} color="onPrimary" />}
      {step.state === 'skipped' && <Icon name="remove" size={15} color="textMuted" />}
    </View>
  );
}

/** Half of the line between two markers. `laterStep` is the second of them, and is missing at either end. */
function Connector({ laterStep, isVertical }: { laterStep?: TimelineStep; isVertical: boolean }): ReactNode {
  const colorClassName = laterStep?.state === 'upcoming' ? 'bg-border' : 'bg-primary';
  return <View className={`grow ${isVertical ? 'min-h-1 w-0.5' : 'h-0.5'} ${laterStep ? colorClassName : ''}`} />;
}

export function Timeline({ steps }: { steps: TimelineStep[] }): ReactNode {
  const { t, formatter } = useLocalization();
  const today = useToday();
  const { width, fontScale } = useWindowDimensions();
  const isVertical = width / fontScale < MIN_HORIZONTAL_WIDTH;
  const textSize = isVertical ? 'label' : 'caption';

  return (
    <View role="list" className={isVertical ? '' : '-mx-2 flex-row'}>
      {steps.map((step, index) => {
        const name = t(`job.timeline.${step.kind}`);
        const date = step.date && formatter.formatShortDate(step.date, today);
        return (
          <View
            key={step.kind}
            accessible
            role="listitem"
            aria-label={`${name}, ${step.state === 'done' ? date : t(`job.timeline.${step.state}`)}`}
            className={isVertical ? 'flex-row gap-3' : 'shrink grow gap-1.5'}
          >
            <View className={`items-center ${isVertical ? '' : 'flex-row'}`}>
              <Connector laterStep={index > 0 ? step : undefined} isVertical={isVertical} />
              <StepMarker step={step} />
              <Connector laterStep={steps[index + 1]} isVertical={isVertical} />
            </View>
            <View className={isVertical ? 'flex-1 flex-row items-center justify-between gap-3' : 'px-0.5'}>
              <Text
                size={textSize}
                weight="semibold"
                color={date ? 'text' : 'textMuted'}
                className="shrink text-center"
              >
                {name}
              </Text>
              <Text size={textSize} color="textMuted" className="text-center">
                {date}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}
