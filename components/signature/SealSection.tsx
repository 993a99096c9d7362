import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { useLocalization } from '@/context/LocalizationContext';
import { useBranding } from '@/hooks/useBranding';

import { RemoveImageButton } from './RemoveImageButton';
import { SavedImage } from './SavedImage';
import { SealCard } from './SealCard';
import { SealEditor } from './SealEditor';

export function SealSection({ onTextEdited }: { onTextEdited(isEdited: boolean): void }): ReactNode {
  const { t } = useLocalization();
  const hasSeal = useBranding().sealPath !== null;
  const [isEditing, setIsEditing] = useState(false);

  function closeEditor(): void {
    setIsEditing(false);
    onTextEdited(false);
  }

  return (
    <Section title={t('signature.seal.heading')}>
      {isEditing || !hasSeal ? (
        <SealEditor canCancel={hasSeal} onTextEdited={onTextEdited} onClose={closeEditor} />
      ) : (
        <SealCard seal={<SavedImage kind="seal" />}>
          <Button label={t('signature.seal.change')} variant="secondary" onPress={() => setIsEditing(true)} />
          <RemoveImageButton kind="seal" />
        </SealCard>
      )}
    </Section>
  );
}
