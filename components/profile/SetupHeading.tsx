import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { SignOutSheet } from '@/components/account/SignOutSheet';
import { Button } from '@/components/ui/Button';
import { Mark } from '@/components/ui/Mark';
import { LIMITED_FONT_SCALE, Text } from '@/components/ui/Text';
import { useLocalization } from '@/context/LocalizationContext';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';

/** The top of a first-run step. Sign out is the way back for someone who typed the wrong address. */
export function SetupHeading({ title, body }: { title: string; body: string }): ReactNode {
  const { t } = useLocalization();
  const isShortScreen = useIsShortScreen();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <View className="gap-1 pb-1 pt-2">
      <View className="mb-2 flex-row items-center justify-between">
        <Mark size={56} />
        <Button
          variant="plain"
          label={t('settings.signOut')}
          className="-mr-3 shrink"
          onPress={() => setIsSigningOut(true)}
        />
      </View>
      <Text role="heading" size={isShortScreen ? 'title' : 'display'} weight="bold">
        {title}
      </Text>
      <Text color="textMuted" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
        {body}
      </Text>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </View>
  );
}
