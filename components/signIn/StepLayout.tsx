import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { LIMITED_FONT_SCALE, Text } from '@/components/ui/Text';
import { useBackButton } from '@/hooks/useBackButton';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import type { SignInFailure } from '@/hooks/useSignIn';

interface StepLayoutProps extends PropsWithChildren {
  title: string;
  body: string;
  /** Shown as a banner, unless it is about the input, whose field shows it. */
  failure: SignInFailure | null;
  footer: ReactNode;
  onBack(): void;
}

export function StepLayout({ title, body, failure, footer, onBack, children }: StepLayoutProps): ReactNode {
  // A smaller title keeps the field above the keyboard.
  const titleSize = useIsShortScreen() ? 'title' : 'display';
  useBackButton(onBack);
  return (
    <Screen>
      <Header onExit={onBack} />
      <ScrollBody footer={footer}>
        <View className="mb-2 gap-2">
          <Text role="heading" size={titleSize} weight="bold">
            {title}
          </Text>
          <Text color="textMuted" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {body}
          </Text>
        </View>
        {/* Above the field, where the keyboard cannot cover it. */}
        {failure && !failure.isInputRefused && <Banner tone="danger" icon="alert-circle" text={failure.text} />}
        {children}
      </ScrollBody>
    </Screen>
  );
}
