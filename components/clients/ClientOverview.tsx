import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatEmail } from '@/components/account/formatEmail';
import { Avatar } from '@/components/ui/Avatar';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/context/LocalizationContext';
import type { ClientSummary } from '@/db/clients';
import { createEmailUrl, createPhoneUrl } from '@/domain/contactLinks';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useOpenUrl } from '@/hooks/useOpenUrl';

/** A longer name gets a smaller size and the avatar's width, so that its long words do not break. */
const MAX_TITLE_LENGTH = 28;

/** Who the client is, what they owe, and how to reach them. */
export function ClientOverview({ client }: { client: ClientSummary }): ReactNode {
  const { t, formatter } = useLocalization();
  const openUrl = useOpenUrl();
  const isLargeText = useIsLargeText();
  const { name, company, phone, email, address, taxNumber, notes, amountsDue } = client;
  const isLongName = name.length > MAX_TITLE_LENGTH;
  const phoneUrl = phone && createPhoneUrl(phone);

  return (
    <>
      <RowGroup>
        <View className="flex-row items-center gap-3 p-4">
          {!isLargeText && !isLongName && <Avatar name={name} />}
          <View className="flex-1">
            <Text role="heading" size={isLongName ? 'body' : 'title'} weight="bold">
              {name}
            </Text>
            {company && company !== name ? (
              <Text size="detail" color="textMuted">
                {company}
              </Text>
            ) : null}
          </View>
        </View>
        <View
          accessible
          className="min-h-[52px] flex-row flex-wrap content-center items-center justify-between gap-x-3 px-4 py-3"
        >
          <Text color="textMuted">{t(amountsDue.length > 0 ? 'clients.amountDue' : 'clients.nothingDue')}</Text>
          <View className="shrink items-end">
            {amountsDue.map(({ amount, currency }) => (
              <Text key={currency} size="title" weight="bold" isNumeric>
                {formatter.formatMoney(amount, currency)}
              </Text>
            ))}
          </View>
        </View>
      </RowGroup>
      {[phone, email, address, taxNumber, notes].some(Boolean) && (
        <RowGroup>
          {phone && (
            <Row
              icon="call-outline"
              title={phone}
              subtitle={t(phoneUrl ? 'clients.call' : 'clients.fields.phone')}
              hasChevron={Boolean(phoneUrl)}
              onPress={phoneUrl ? () => openUrl(phoneUrl) : undefined}
            />
          )}
          {email && (
            <Row
              icon="mail-outline"
              title={formatEmail(email)}
              subtitle={t('clients.sendEmail')}
              hasChevron
              onPress={() => openUrl(createEmailUrl(email))}
            />
          )}
          {address && <Row icon="location-outline" title={address} subtitle={t('clients.fields.address')} />}
          {taxNumber && <Row icon="receipt-outline" title={taxNumber} subtitle={t('clients.fields.taxNumber')} />}
          {notes && <Row icon="document-text-outline" title={notes} subtitle={t('clients.fields.notes')} />}
        </RowGroup>
      )}
    </>
  );
}
