import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useAdapters } from '@/context/AdaptersContext';
import { useLocalization } from '@/context/LocalizationContext';
import type { BusinessProfile } from '@/domain/forms/profile';
import { goBack } from '@/hooks/navigation';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useProfile, useProfileActions } from '@/hooks/useProfile';
import { useProfileForm } from '@/hooks/useProfileForm';
import { useToast } from '@/hooks/useToast';

import { ProfileFields } from './ProfileFields';

/** Edits the saved profile. `initialFocus` names the field that another screen sent the user to. */
export function ProfileScreen({ initialFocus }: { initialFocus?: string }): ReactNode {
  const { t } = useLocalization();
  const { system } = useAdapters();
  const { showMessage } = useToast();
  const { saveProfile } = useProfileActions();
  const form = useProfileForm(useProfile(), { isExpanded: true, initialFocus });
  const { isDirty, isSubmitting } = form.formState;
  const leaveGuard = useLeaveGuard(isDirty);

  async function saveAndLeave(profile: BusinessProfile): Promise<void> {
    if (!(await saveProfile(profile))) return;
    system.playHaptic();
    showMessage(t('profile.saved'));
    leaveGuard.allowLeave();
    goBack();
  }

  return (
    <Screen>
      <Header title={t('profile.title')} />
      <ScrollBody
        footer={
          <Button label={t('common.save')} isBusy={isSubmitting} onPress={() => form.submitProfile(saveAndLeave)} />
        }
      >
        <ProfileFields form={form} isFirstRun={false} />
      </ScrollBody>
      {leaveGuard.isAsking && (
        <DiscardSheet onDiscard={leaveGuard.confirmLeave} onKeepEditing={leaveGuard.cancelLeave} />
      )}
    </Screen>
  );
}
