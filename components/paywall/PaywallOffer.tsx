import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { FooterNotices } from '@/components/account/FooterNotices';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/context/LocalizationContext';
import type { BillingPeriod } from '@/domain/products';
import type { PaywallReason } from '@/hooks/navigation';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useEntitlementCheck } from '@/hooks/useEntitlementCheck';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useProducts } from '@/hooks/useProducts';
import { usePurchase } from '@/hooks/usePurchase';

import { BenefitList } from './BenefitList';
import { OutcomeBanner } from './OutcomeBanner';
import { PaywallHeading } from './PaywallHeading';
import { PlanPicker } from './PlanPicker';
import { PlanPlaceholder } from './PlanPlaceholder';
import { VerificationBanner } from './VerificationBanner';

/** The offer of Pro. Its parent replaces or closes it once the account has Pro. */
export function PaywallOffer({ reason }: { reason: PaywallReason }): ReactNode {
  const { t, formatter } = useLocalization();
  const { productList, reloadProducts } = useProducts();
  const { runningAction, outcome, buyProduct, restorePurchases } = usePurchase();
  const { hasUnconfirmedPurchase, isRenewalDue } = useEntitlement();
  const { isFetching: isChecking, refetch } = useEntitlementCheck();
  // On a short screen the benefits would push the plans out of sight, so the plans come first.
  const isShortScreen = useIsShortScreen();
  // With large text Restore scrolls with the content, because a second pinned button would leave them no room.
  const isLargeText = useIsLargeText();
  const [selectedPeriod, setSelectedPeriod] = useState<BillingPeriod>('yearly');
  const products = productList?.problem === null ? productList.products : null;
  const product = products?.find(({ period }) => period === selectedPeriod) ?? products?.[0];
  // A purchase that is under way is never offered a second time.
  const isWaiting = runningAction === null && (hasUnconfirmedPurchase || outcome === 'pending');

  function renderMainButton(): ReactNode {
    if (isWaiting) return <Button label={t('pro.checkAgain')} isBusy={isChecking} onPress={() => void refetch()} />;
    if (productList?.problem) return <Button label={t('common.tryAgain')} onPress={reloadProducts} />;
    const price = product && formatter.formatMoney(product.price, product.currency);
    return (
      <Button
        variant="accent"
        label={price ? t(`pro.subscribeFor.${product.period}`, { price }) : t('pro.subscribe')}
        isBusy={runningAction === 'purchase'}
        isDisabled={!product || runningAction === 'restore'}
        onPress={() => product && buyProduct(product.productId)}
      />
    );
  }

  const restoreButton = (
    <Button
      variant="plain"
      label={t('pro.restore')}
      isBusy={runningAction === 'restore'}
      isDisabled={runningAction === 'purchase'}
      onPress={restorePurchases}
    />
  );

  const footer = (
    <>
      {runningAction === null && (outcome || hasUnconfirmedPurchase || isRenewalDue) && (
        <FooterNotices>
          <VerificationBanner isPinned />
          <OutcomeBanner isPinned outcome={outcome} />
        </FooterNotices>
      )}
      {renderMainButton()}
      {!isLargeText && <View className="-mb-2 -mt-1">{restoreButton}</View>}
    </>
  );

  const plans =
    products && product ? (
      <>
        <PlanPicker
          products={products}
          selectedPeriod={product.period}
          isDisabled={runningAction !== null || isWaiting}
          onSelect={setSelectedPeriod}
        />
        <Text size="label" color="textMuted" className="text-center">
          {t('pro.renewalTerms')}
        </Text>
      </>
    ) : (
      <PlanPlaceholder problem={productList?.problem ?? null} />
    );

  return (
    <Screen>
      <Header exit="close" />
      <ScrollBody footer={footer}>
        <PaywallHeading reason={reason} />
        {isShortScreen && plans}
        <BenefitList reason={reason} />
        {!isShortScreen && plans}
        {isLargeText && restoreButton}
      </ScrollBody>
    </Screen>
  );
}
