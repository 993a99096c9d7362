import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { BackupRow } from '@/components/backup/BackupRow';
import { BusinessBadge } from '@/components/profile/BusinessBadge';
import { Badge } from '@/components/ui/Badge';
import { Card, RowGroup } from '@/components/ui/Card';
import { TabHeader } from '@/components/ui/Header';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useAdapters } from '@/context/AdaptersContext';
import { useLocalization } from '@/context/LocalizationContext';
import { formatDocumentNumber } from '@/domain/numbering';
import { useAllowance } from '@/hooks/useAllowance';
import { useAssetUri } from '@/hooks/useAssetUri';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useNumbering } from '@/hooks/useNumbering';
import { useProfile } from '@/hooks/useProfile';

import { AppearanceRow } from './AppearanceRow';
import { DefaultFormatRow } from './DefaultFormatRow';
import { LanguageRow } from './LanguageRow';
import { SignatureRow } from './SignatureRow';
import { SignOutRow } from './SignOutRow';
import { SubscriptionRow } from './SubscriptionRow';

/** On a narrower screen, the Pro badge would leave the business name too little of its row. */
const MIN_WIDTH_FOR_ROW_BADGE = 360;

export function SettingsScreen(): ReactNode {
  const { t } = useLocalization();
  const { system } = useAdapters();
  const { name, currency } = useProfile();
  const { isPro } = useAllowance();
  const logoUri = useAssetUri('logo');
  const numbering = useNumbering();
  const { width } = useWindowDimensions();
  // With large text the row moves the badge under the name by itself.
  const isBadgeInHeader = !useIsLargeText() && width < MIN_WIDTH_FOR_ROW_BADGE;
  const proBadge = isPro && <Badge label={t('common.pro')} tone="success" />;

  return (
    <Screen>
      <TabHeader title={t('common.tabs.settings')} accessory={isBadgeInHeader && proBadge} />
      <ScrollView contentContainerClassName="gap-3 px-4 pb-5">
        <Card>
          <Row
            leading={<BusinessBadge name={name} logoUri={logoUri} />}
            title={name}
            subtitle={t('settings.profileSubtitle', { currency })}
            trailing={!isBadgeInHeader && proBadge}
            isEmphasized
            hasChevron
            onPress={() => router.push('/settings/profile')}
          />
        </Card>
        <Section title={t('settings.sections.documents')}>
          <RowGroup>
            <DefaultFormatRow />
            <Row
              icon="pricetag-outline"
              title={t('settings.numbering.title')}
              value={formatDocumentNumber(numbering.invoice)}
              hasChevron
              onPress={() => router.push('/settings/numbering')}
            />
            <SignatureRow />
          </RowGroup>
        </Section>
        <Section title={t('settings.sections.app')}>
          <RowGroup>
            <LanguageRow />
            <AppearanceRow />
            <BackupRow />
          </RowGroup>
        </Section>
        <Section title={t('settings.sections.account')}>
          <RowGroup>
            <SubscriptionRow />
            <SignOutRow />
            <Row
              icon="trash-outline"
              title={t('settings.deleteAccount')}
              isDestructive
              hasChevron
              onPress={() => router.push('/settings/delete-account')}
            />
          </RowGroup>
        </Section>
        <Text size="label" color="textMuted" className="mt-1 text-center">
          {t('settings.version', { version: system.appVersion })}
        </Text>
      </ScrollView>
    </Screen>
  );
}
