import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLocalization } from '@/context/LocalizationContext';
import { SEAL_SHAPES, sealSchema } from '@/domain/forms/seal';
import { useAssetActions } from '@/hooks/useAssetActions';
import { useProfile } from '@/hooks/useProfile';
import { useToast } from '@/hooks/useToast';
import { getDefaultSealShape } from '@/templates/sealLayout';

import { ButtonRow, ROW_BUTTON_CLASS } from './ButtonRow';
import { SealCard } from './SealCard';
import { SealDrawing } from './SealDrawing';
import { SEAL_PREVIEW_SIZE } from './SealPaper';

interface SealEditorProps {
  /** True when a saved seal is there to go back to. */
  canCancel: boolean;
  /** `isEdited` is false when the text is the business name again. */
  onTextEdited(isEdited: boolean): void;
  onClose(): void;
}

export function SealEditor({ canCancel, onTextEdited, onClose }: SealEditorProps): ReactNode {
  const { t } = useLocalization();
  const { showMessage } = useToast();
  const { name } = useProfile();
  const { isSaving, saveView, savePickedImage } = useAssetActions('seal');
  const captureRef = useRef<View>(null);
  const form = useForm({
    resolver: zodResolver(sealSchema),
    defaultValues: { text: name, shape: getDefaultSealShape(name) },
  });
  const [text, shape] = useWatch({ control: form.control, name: ['text', 'shape'] });

  async function finishSave(saving: Promise<boolean>): Promise<void> {
    if (!(await saving)) return;
    showMessage(t('signature.seal.saved'));
    onClose();
  }

  async function saveDrawing(): Promise<void> {
    Keyboard.dismiss();
    if (captureRef.current) await finishSave(saveView(captureRef.current));
  }

  return (
    <>
      <SealCard
        seal={
          <View ref={captureRef} accessible role="img" aria-label={t('signature.seal.preview')} collapsable={false}>
            <SealDrawing text={text} shape={shape} size={SEAL_PREVIEW_SIZE} />
          </View>
        }
      >
        <SegmentedControl
          label={t('signature.seal.shape')}
          options={SEAL_SHAPES.map((value) => ({ value, label: t(`signature.seal.${value}`) }))}
          value={shape}
          onChange={(value) => form.setValue('shape', value, { shouldDirty: true })}
        />
        <Button
          label={t('signature.seal.pickImage')}
          variant="plain"
          icon="image-outline"
          isCompact
          isDisabled={isSaving}
          onPress={() => void finishSave(savePickedImage())}
        />
      </SealCard>
      <FormField
        control={form.control}
        name="text"
        label={t('signature.seal.text')}
        autoCorrect={false}
        isWrapping
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChangeText={(typedText) => onTextEdited(typedText !== name)}
      />
      <ButtonRow>
        {canCancel && (
          <Button label={t('common.cancel')} variant="secondary" className={ROW_BUTTON_CLASS} onPress={onClose} />
        )}
        <Button
          label={t('signature.seal.save')}
          // Until the user turns to the seal, the signature's Save is the screen's one primary action.
          variant={canCancel || form.formState.isDirty ? 'primary' : 'secondary'}
          isBusy={isSaving}
          className={ROW_BUTTON_CLASS}
          onPress={() => void form.handleSubmit(saveDrawing)()}
        />
      </ButtonRow>
    </>
  );
}
