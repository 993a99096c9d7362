import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Mark } from '@/components/ui/Mark';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { LIMITED_FONT_SCALE, Text } from '@/components/ui/Text';
import { useLocalization } from '@/context/LocalizationContext';
import { useIsConnected } from '@/hooks/useIsConnected';

const MARK_HEIGHT_RATIO = 0.27;

export function WelcomeStep({ onStart }: { onStart(): void }): ReactNode {
  const { t } = useLocalization();
  const { height, fontScale } = useWindowDimensions();
  const isConnected = useIsConnected();
  return (
    <Screen>
      <ScrollBody>
        <View className="grow items-center justify-center py-4">
          <Mark size={(height * MARK_HEIGHT_RATIO) / Math.max(fontScale, 1)} />
          <Text role="heading" size="display" weight="bold" className="mt-6">
            Siteslip
          </Text>
          <Text
            color="textMuted"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            className="mt-2 text-center leading-[26px]"
          >
            {t('auth.welcome.tagline')}
          </Text>
        </View>
        {!isConnected && <Banner tone="warning" icon="cloud-offline" text={t('auth.offline')} />}
        <Button label={t('auth.welcome.signIn')} icon="mail" onPress={onStart} />
        <Text size="detail" color="textMuted" maxFontSizeMultiplier={LIMITED_FONT_SCALE} className="text-center">
          {t('auth.welcome.worksOffline')}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
