import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { FormField } from '@/components/ui/FormField';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useIsNarrowScreen } from '@/components/ui/useIsNarrowScreen';
import { useLocalization } from '@/context/LocalizationContext';
import { calculateTotals } from '@/domain/totals';
import type { EditorSource } from '@/hooks/useEditorSource';
import { useJobEditor } from '@/hooks/useJobEditor';

import { ClientCard } from './ClientCard';
import { LineItemSheet } from './LineItemSheet';
import { LineItemsSection } from './LineItemsSection';
import { PaymentSection } from './PaymentSection';
import { RecoveredInputNotice } from './RecoveredInputNotice';
import { TotalsBar } from './TotalsBar';
import { TotalsBreakdown } from './TotalsBreakdown';

export function JobEditor({ source }: { source: EditorSource }): ReactNode {
  const { t } = useLocalization();
  const editor = useJobEditor(source);
  const { formState, lineList, lineEditor, leaveGuard } = editor;
  const { control, setFocus } = formState.form;
  const currency = useWatch({ control, name: 'currency' });
  const totals = useMemo(() => calculateTotals(lineList.lines, currency), [currency, lineList.lines]);
  const isNarrowScreen = useIsNarrowScreen();
  const hasLines = lineList.lines.length > 0;
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const isNewJob = source.jobId === null;

  return (
    <Screen>
      <Header
        exit="close"
        title={t(isNewJob ? 'editor.newJob' : 'editor.editJob')}
        action={<Button variant="plain" label={t('common.save')} onPress={() => editor.saveAndOpen('detail')} />}
      />
      <ScrollBody
        ref={scrollRef}
        footer={<TotalsBar totals={totals} currency={currency} onPreview={() => editor.saveAndOpen('estimate')} />}
      >
        {editor.isRecovered && <RecoveredInputNotice onDiscard={editor.discardRecoveredInput} />}
        <FormField
          control={control}
          name="title"
          label={t('editor.title')}
          isWrapping
          autoFocus={isNewJob && !source.draft}
          onNext={() => setFocus('clientName')}
        />
        <ClientCard formState={formState} />
        <LineItemsSection list={lineList} currency={currency} scrollRef={scrollRef} onOpenLine={lineEditor.openSheet} />
        {hasLines && isNarrowScreen && (
          <Card className="px-4 py-3">
            <TotalsBreakdown totals={totals} currency={currency} />
          </Card>
        )}
        <FormField control={control} name="notes" label={t('editor.notes')} multiline />
        <PaymentSection formState={formState} currency={currency} hasPrices={hasLines} />
      </ScrollBody>
      {lineEditor.openLine && (
        <LineItemSheet editor={lineEditor} index={lineEditor.openLine.index} currency={currency} />
      )}
      {leaveGuard.isAsking && (
        <DiscardSheet onDiscard={editor.discardAndLeave} onKeepEditing={leaveGuard.cancelLeave} />
      )}
    </Screen>
  );
}
