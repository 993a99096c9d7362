import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ProfileScreen } from '@/components/profile/ProfileScreen';

export default function ProfileRoute(): ReactNode {
  const { focus } = useLocalSearchParams<{ focus?: string }>();
  return <ProfileScreen initialFocus={focus} />;
}
