import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { TabHeader } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { LIMITED_FONT_SCALE, Text } from '@/components/ui/Text';
import { useLocalization } from '@/context/LocalizationContext';
import { openPaywall } from '@/hooks/navigation';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';

import { VerificationBanner } from './VerificationBanner';

/** A locked tab. `children` illustrate `feature` with shapes only, so they cannot be taken for the user's data. */
export function Teaser({ feature, children }: PropsWithChildren<{ feature: 'clients' | 'dashboard' }>): ReactNode {
  const { t } = useLocalization();
  const { status } = useEntitlement();
  const isShortScreen = useIsShortScreen();
  return (
    <Screen>
      <TabHeader title={t(`common.tabs.${feature}`)} accessory={<Badge tone="warning" label={t('common.pro')} />} />
      <ScrollView contentContainerClassName="grow px-4 pb-3">
        <VerificationBanner className="pb-3" />
        <View className={`grow justify-center gap-4 ${isShortScreen ? 'flex-col-reverse' : ''}`}>
          <View aria-hidden className="mb-4 w-full max-w-[300px] self-center px-3 pt-2">
            <View className="absolute inset-x-3 bottom-0 top-2 rotate-3 rounded-card bg-surface-muted" />
            <View className="-rotate-2">{children}</View>
            <View className="absolute -bottom-4 right-0 h-14 w-14 items-center justify-center rounded-full border-4 border-background bg-accent">
              <Icon name="lock-closed" color="onAccent" />
            </View>
          </View>
          <View className="gap-1">
            <Text role="heading" size="title" weight="bold" className="text-center">
              {t(`${feature}.teaser.title`)}
            </Text>
            <Text color="textMuted" maxFontSizeMultiplier={LIMITED_FONT_SCALE} className="px-2 text-center">
              {t(`${feature}.teaser.${status === 'expired' ? 'expiredBody' : 'body'}`)}
            </Text>
          </View>
        </View>
      </ScrollView>
      <View className="px-4 pb-3 pt-1">
        <Button variant="accent" label={t('pro.getPro')} onPress={() => openPaywall(feature)} />
      </View>
    </Screen>
  );
}
