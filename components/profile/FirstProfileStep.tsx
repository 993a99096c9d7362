import type { ReactNode } from 'react';

import { RestoreCard } from '@/components/backup/RestoreCard';
import { Button } from '@/components/ui/Button';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useAdapters } from '@/context/AdaptersContext';
import { useLocalization } from '@/context/LocalizationContext';
import { createDefaultProfile } from '@/domain/forms/profile';
import { useProfileActions } from '@/hooks/useProfile';
import { useProfileForm } from '@/hooks/useProfileForm';

import { ProfileFields } from './ProfileFields';
import { SetupHeading } from './SetupHeading';

/** Saving the profile ends first run: the root navigator then opens the Jobs tab. */
export function FirstProfileStep(): ReactNode {
  const { t } = useLocalization();
  const { system } = useAdapters();
  const { saveProfile } = useProfileActions();
  const form = useProfileForm(createDefaultProfile(system.getRegionalSettings()), { isExpanded: false });

  return (
    <ScrollBody
      footer={
        <Button
          label={t('common.save')}
          isBusy={form.formState.isSubmitting}
          onPress={() => form.submitProfile(saveProfile)}
        />
      }
    >
      <SetupHeading title={t('profile.setup.title')} body={t('profile.setup.body')} />
      <ProfileFields form={form} isFirstRun />
      <RestoreCard />
    </ScrollBody>
  );
}
