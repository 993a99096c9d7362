import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/context/LocalizationContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { ProfileForm, ProfileSection } from '@/hooks/useProfileForm';

const ICONS: Record<ProfileSection, IconName> = {
  contact: 'location-outline',
  tax: 'receipt-outline',
  payment: 'card-outline',
  documents: 'document-text-outline',
};

interface OptionalSectionProps extends PropsWithChildren {
  form: ProfileForm;
  section: ProfileSection;
}

/** A group of the profile's optional fields, under a row that expands and collapses it. */
export function OptionalSection({ form, section, children }: OptionalSectionProps): ReactNode {
  const { t } = useLocalization();
  const isLargeText = useIsLargeText();
  const isExpanded = form.expandedSections.includes(section);
  return (
    <View className={`gap-3 ${isExpanded ? 'pb-2' : ''}`}>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => form.toggleSection(section)}
        className="min-h-12 flex-row items-center gap-3 rounded-field bg-surface-muted px-3.5 py-2 active:opacity-70"
      >
        {!isLargeText && <Icon name={ICONS[section]} size={20} />}
        <Text weight="semibold" className="flex-1">
          {t(`profile.sections.${section}`)}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
      </Pressable>
      {isExpanded && children}
    </View>
  );
}
