import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useLocalization } from '@/context/LocalizationContext';
import { useBranding } from '@/hooks/useBranding';

import { RemoveImageButton } from './RemoveImageButton';
import { SavedImage } from './SavedImage';
import { SealEditor } from './SealEditor';
import { SealPaper } from './SealPaper';

export function SealSection(): ReactNode {
  const { t } = useLocalization();
  const hasSeal = useBranding().sealPath !== null;
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Section title={t('signature.seal.heading')}>
      {isEditing || !hasSeal ? (
        <SealEditor canCancel={hasSeal} onClose={() => setIsEditing(false)} />
      ) : (
        <Card className="flex-row items-center gap-3 p-3">
          <SealPaper>
            <SavedImage kind="seal" />
          </SealPaper>
          <View className="flex-1 gap-2">
            <Button label={t('signature.seal.change')} variant="secondary" onPress={() => setIsEditing(true)} />
            <View className="flex-row">
              <RemoveImageButton kind="seal" />
            </View>
          </View>
        </Card>
      )}
    </Section>
  );
}
