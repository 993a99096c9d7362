import { useEffect, useState, type ReactNode } from 'react';
import { Text, View } from 'react-native';

import palette from '@/components/ui/palette.json';

import type { DevControls, SignInMail } from '../devControls';

const POLL_INTERVAL_MS = 1000;

export function LatestSignInCode({ controls }: { controls: DevControls }): ReactNode {
  const [mail, setMail] = useState<SignInMail | null | 'unreachable'>(null);

  useEffect(() => {
    const timer = setInterval(
      () => controls.fetchLatestMail().then(setMail, () => setMail('unreachable')),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [controls]);

  if (mail === 'unreachable') return <Text style={{ color: palette.light.danger }}>The API cannot be reached.</Text>;
  return (
    <View>
      <Text style={{ color: palette.light.textMuted }}>
        {mail ? `Sign-in code for ${mail.email}` : 'Sign in with any address, and its code appears here.'}
      </Text>
      <Text selectable style={{ fontSize: 30, fontWeight: '700', letterSpacing: 4, color: palette.light.text }}>
        {mail?.code ?? '······'}
      </Text>
    </View>
  );
}
