import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Header } from '@/components/ui/Header';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { useLocalization } from '@/context/LocalizationContext';
import { useSession } from '@/context/SessionContext';
import { useAccountAction } from '@/hooks/useAccountAction';
import { useEraseAccount } from '@/hooks/useEraseAccount';
import { useIsConnected } from '@/hooks/useIsConnected';
import { requestAccountDeletion } from '@/services/accountDeletion';

import { BackupOffer } from './BackupOffer';
import { FooterNotices } from './FooterNotices';
import { formatEmail } from './formatEmail';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useLocalization();
  const { session } = useSession();
  const runAction = useAccountAction();
  const eraseAccount = useEraseAccount();
  const isConnected = useIsConnected();
  const [stage, setStage] = useState<'idle' | 'confirming' | 'deleting' | 'unconfirmed'>('idle');

  async function deleteAccount(): Promise<void> {
    setStage('deleting');
    const result = await runAction(requestAccountDeletion);
    const outcome = result.ok ? result.value : null;
    if (outcome === 'deleted') await eraseAccount();
    if (outcome === 'signInRequired') router.push('/sign-in-again');
    setStage(outcome === 'unconfirmed' ? 'unconfirmed' : 'idle');
  }

  return (
    <Screen>
      <Header title={t('sync.delete.title')} />
      <ScrollBody
        footer={
          <>
            {(stage === 'unconfirmed' || !isConnected) && (
              <FooterNotices>
                {stage === 'unconfirmed' && (
                  <Banner isPinned tone="danger" icon="alert-circle" text={t('sync.delete.unconfirmed')} />
                )}
                {!isConnected && (
                  <Banner isPinned tone="warning" icon="cloud-offline" text={t('sync.delete.offline')} />
                )}
              </FooterNotices>
            )}
            <Button
              label={t('sync.delete.title')}
              variant="danger"
              isBusy={stage === 'deleting'}
              isDisabled={!isConnected}
              onPress={() => setStage('confirming')}
            />
          </>
        }
      >
        <Section title={t('sync.delete.beforeHeading')}>
          <BackupOffer />
          <Banner tone="warning" icon="card" text={t('sync.delete.subscription')} />
        </Section>
        <Section title={t('sync.delete.erasedHeading')}>
          <RowGroup>
            <Row
              icon="person-outline"
              title={t('sync.delete.account')}
              subtitle={session && formatEmail(session.email)}
            />
            <Row icon="briefcase-outline" title={t('sync.delete.records')} subtitle={t('sync.delete.recordsDetail')} />
            <Row icon="image-outline" title={t('sync.delete.images')} subtitle={t('sync.delete.imagesDetail')} />
          </RowGroup>
        </Section>
      </ScrollBody>
      {stage === 'confirming' && (
        <ConfirmSheet
          title={t('sync.delete.confirmTitle')}
          body={t('sync.eraseWarning')}
          confirmLabel={t('sync.delete.confirm')}
          isDestructive
          onConfirm={() => void deleteAccount()}
          onCancel={() => setStage('idle')}
        />
      )}
    </Screen>
  );
}
