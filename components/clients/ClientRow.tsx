import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/context/LocalizationContext';
import type { ClientSummary } from '@/db/clients';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { joinDetails } from '@/locales/formatting';

export function ClientRow({ client }: { client: ClientSummary }): ReactNode {
  const { t, formatter } = useLocalization();
  const isLargeText = useIsLargeText();
  const { id, name, company, jobCount, amountsDue } = client;
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate({ pathname: '/clients/[clientId]', params: { clientId: id } })}
      className="min-h-[66px] flex-row items-center gap-3 py-3 pl-4 pr-3 active:bg-surface-muted"
    >
      {!isLargeText && <Avatar name={name} />}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View className="max-w-full grow basis-32">
          <Text weight="semibold" numberOfLines={2}>
            {name}
          </Text>
          <Text size="detail" color="textMuted" numberOfLines={2}>
            {joinDetails([company !== name && company, t('clients.jobCount', { count: jobCount })])}
          </Text>
        </View>
        {amountsDue.map(({ amount, currency }) => (
          <Badge
            key={currency}
            tone="warning"
            label={t('clients.dueBadge', { amount: formatter.formatMoney(amount, currency) })}
          />
        ))}
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Pressable>
  );
}
