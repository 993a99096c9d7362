import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SignInAgainBanner } from '@/components/account/SignInAgainBanner';
import { BackupReminder } from '@/components/backup/BackupReminder';
import { UnsavedJobBanner } from '@/components/editor/UnsavedJobBanner';
import { VerificationBanner } from '@/components/paywall/VerificationBanner';

/** The notices above the Jobs list, most urgent first. Each renders nothing while it has nothing to say. */
export function JobsBanners(): ReactNode {
  return (
    <View className="gap-2 pt-1">
      <UnsavedJobBanner />
      <SignInAgainBanner />
      <VerificationBanner />
      <BackupReminder />
    </View>
  );
}
