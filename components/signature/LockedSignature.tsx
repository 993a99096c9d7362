import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Button } from '@/components/ui/Button';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { FLOATING_SHADOW, LIGHT_COLORS } from '@/components/ui/theme';
import { useLocalization } from '@/context/LocalizationContext';
import { openPaywall } from '@/hooks/navigation';
import { useBranding } from '@/hooks/useBranding';
import { useProfile } from '@/hooks/useProfile';
import { getDefaultSealShape } from '@/templates/sealLayout';

import { SavedImage } from './SavedImage';
import { SealDrawing } from './SealDrawing';
import { SEAL_PREVIEW_SIZE, SealPaper } from './SealPaper';
import { SignaturePaper } from './SignaturePaper';

const EXAMPLE_SIGNATURE =
  'M8 62C22 30 36 6 42 10S34 48 22 72C36 46 46 34 52 42S60 62 72 48 82 60 96 52 122 14 124 16 118 52 132 54 148 38 156 46 176 44 212 42';

/** Previews the feature with the saved images, or with examples. Nothing saved is touched. */
export function LockedSignature(): ReactNode {
  const { t } = useLocalization();
  const { name } = useProfile();
  const { signaturePath, sealPath } = useBranding();
  const hasSavedImage = signaturePath !== null || sealPath !== null;
  return (
    <ScrollBody
      footer={<Button label={t('signature.locked.action')} variant="accent" onPress={() => openPaywall('signature')} />}
    >
      <View className="mt-auto pb-12">
        <SignaturePaper>
          {signaturePath ? (
            <SavedImage kind="signature" />
          ) : (
            <View aria-hidden className="absolute bottom-9 left-6 right-20 top-7">
              <Svg width="100%" height="100%" viewBox="0 0 220 80">
                <Path
                  d={EXAMPLE_SIGNATURE}
                  fill="none"
                  stroke={LIGHT_COLORS.primary}
                  strokeWidth={2.5}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
              </Svg>
            </View>
          )}
        </SignaturePaper>
        <View aria-hidden className="absolute bottom-2 right-4 -rotate-6 rounded-field" style={FLOATING_SHADOW}>
          <SealPaper>
            {sealPath ? (
              <SavedImage kind="seal" />
            ) : (
              <SealDrawing text={name} shape={getDefaultSealShape(name)} size={SEAL_PREVIEW_SIZE} />
            )}
          </SealPaper>
        </View>
      </View>
      <View className="mb-auto gap-1">
        <Text role="heading" size="title" weight="bold" className="text-center">
          {t('signature.locked.title')}
        </Text>
        <Text color="textMuted" className="text-center">
          {t(hasSavedImage ? 'signature.locked.kept' : 'signature.locked.body')}
        </Text>
      </View>
    </ScrollBody>
  );
}
