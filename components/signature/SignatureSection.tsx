import { useRef, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import type { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { useLocalization } from '@/context/LocalizationContext';
import type { Stroke } from '@/domain/signature';
import { useAssetActions } from '@/hooks/useAssetActions';
import { useBranding } from '@/hooks/useBranding';
import { useToast } from '@/hooks/useToast';

import { ButtonRow, ROW_BUTTON_CLASS } from './ButtonRow';
import { RemoveImageButton } from './RemoveImageButton';
import { SavedImage } from './SavedImage';
import { SignaturePad } from './SignaturePad';
import { SignaturePaper } from './SignaturePaper';

interface SignatureSectionProps {
  /** The drawing that is not yet saved. */
  strokes: Stroke[];
  onStrokesChange: Dispatch<SetStateAction<Stroke[]>>;
}

export function SignatureSection({ strokes, onStrokesChange }: SignatureSectionProps): ReactNode {
  const { t } = useLocalization();
  const { showMessage } = useToast();
  const { isSaving, saveView } = useAssetActions('signature');
  const hasSignature = useBranding().signaturePath !== null;
  const [isRedrawing, setIsRedrawing] = useState(false);
  const captureRef = useRef<View>(null);
  const hasInk = strokes.length > 0;

  async function saveSignature(): Promise<void> {
    if (!captureRef.current || !(await saveView(captureRef.current))) return;
    onStrokesChange([]);
    setIsRedrawing(false);
    showMessage(t('signature.pad.saved'));
  }

  if (hasSignature && !isRedrawing && !hasInk) {
    return (
      <Section title={t('signature.pad.heading')}>
        <SignaturePaper>
          <SavedImage kind="signature" />
        </SignaturePaper>
        <ButtonRow>
          <RemoveImageButton kind="signature" className={ROW_BUTTON_CLASS} />
          <Button
            label={t('signature.pad.redraw')}
            variant="secondary"
            className={ROW_BUTTON_CLASS}
            onPress={() => setIsRedrawing(true)}
          />
        </ButtonRow>
      </Section>
    );
  }

  const canCancel = hasSignature && !hasInk;
  return (
    <Section title={t('signature.pad.heading')}>
      <SignaturePad strokes={strokes} captureRef={captureRef} onChange={onStrokesChange} />
      <ButtonRow>
        <Button
          label={t(canCancel ? 'common.cancel' : 'signature.pad.clear')}
          variant="secondary"
          isDisabled={isSaving || !(hasInk || canCancel)}
          className={ROW_BUTTON_CLASS}
          onPress={() => (canCancel ? setIsRedrawing(false) : onStrokesChange([]))}
        />
        <Button
          label={t('common.save')}
          accessibilityLabel={t('signature.pad.save')}
          isBusy={isSaving}
          isDisabled={!hasInk}
          className={ROW_BUTTON_CLASS}
          onPress={() => void saveSignature()}
        />
      </ButtonRow>
    </Section>
  );
}
