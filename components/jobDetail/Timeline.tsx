import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsNarrowScreen } from '@/components/ui/useIsNarrowScreen';
import { useLocalization } from '@/context/LocalizationContext';
import type { TimelineStep } from '@/domain/job';
import { useToday } from '@/hooks/useToday';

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

// Connectors are out of the flow: on a phone, a growing child would stretch its step past the label's width.
const CONNECTOR_CLASSES = {
  horizontal: { before: 'left-0 top-[11px] h-0.5 w-1/2', after: 'right-0 top-[11px] h-0.5 w-1/2' },
  vertical: { before: 'left-[11px] top-0 h-1/2 w-0.5', after: 'bottom-0 left-[11px] h-1/2 w-0.5' },
};

/** Half of the line between two markers. `laterStep` is the second of them. */
function Connector({ laterStep, className }: { laterStep: TimelineStep; className: string }): ReactNode {
  return <View className={`absolute ${className} ${laterStep.state === 'upcoming' ? 'bg-border' : 'bg-primary'}`} />;
}

export function Timeline({ steps }: { steps: TimelineStep[] }): ReactNode {
  const { t, formatter } = useLocalization();
  const today = useToday();
  const isVertical = useIsNarrowScreen();
  const textSize = isVertical ? 'label' : 'caption';
  const connectorClasses = CONNECTOR_CLASSES[isVertical ? 'vertical' : 'horizontal'];

  return (
    <View role="list" className={isVertical ? '' : '-mx-2 flex-row'}>
      {steps.map((step, index) => {
        const name = t(`job.timeline.${step.kind}`);
        const nextStep = steps[index + 1];
        const date = step.date && formatter.formatShortDate(step.date, today);
        return (
          <View
            key={step.kind}
            accessible
            role="listitem"
            aria-label={`${name}, ${step.state === 'done' ? date : t(`job.timeline.${step.state}`)}`}
            className={`items-center ${isVertical ? 'min-h-8 flex-row gap-3' : 'min-w-[16%] shrink grow gap-1.5'}`}
          >
            {index > 0 && <Connector laterStep={step} className={connectorClasses.before} />}
            {nextStep && <Connector laterStep={nextStep} className={connectorClasses.after} />}
            <StepMarker step={step} />
            <View
              className={
                isVertical ? 'flex-1 flex-row flex-wrap items-center justify-between gap-x-3' : 'max-w-full px-0.5'
              }
            >
              <Text
                size={textSize}
                weight="semibold"
                color={date ? 'text' : 'textMuted'}
                className={isVertical ? 'max-w-full' : 'text-center'}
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
