import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { useLocalization } from '@/context/LocalizationContext';
import type { StoreProblem } from '@/services/purchases';

const ICONS: Record<StoreProblem, IconName> = {
  offline: 'cloud-offline-outline',
  storeUnavailable: 'storefront-outline',
  failed: 'alert-circle-outline',
};

/** Stands where the plans go: while they load, or with the `problem` that kept them from loading. */
export function PlanPlaceholder({ problem }: { problem: StoreProblem | null }): ReactNode {
  const { t } = useLocalization();
  const colors = useColors();
  return (
    <Card className="min-h-[124px] items-center justify-center gap-1 p-4">
      {problem ? (
        <>
          <Icon name={ICONS[problem]} size={26} />
          <Text role="alert" weight="semibold" className="text-center">
            {t(`pro.planProblems.${problem}.title`)}
          </Text>
        </>
      ) : (
        <ActivityIndicator color={colors.primary} aria-hidden className="mb-1" />
      )}
      <Text size="detail" color="textMuted" className="text-center">
        {t(problem ? `pro.planProblems.${problem}.body` : 'pro.loadingPrices')}
      </Text>
    </Card>
  );
}
