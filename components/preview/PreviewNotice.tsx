import { router } from 'expo-router';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { useLocalization } from '@/context/LocalizationContext';
import type { DocumentPreview } from '@/db/preview';
import type { AssetKind } from '@/domain/assets';
import { getFormatRestriction, type Allowance } from '@/domain/entitlement';
import { getQualifiedTaxNumberProblem } from '@/domain/taxNumber';
import { openJobEditor, openPaywall } from '@/hooks/navigation';
import { useAllowance } from '@/hooks/useAllowance';
import type { Formatter } from '@/locales/formatting';
import type { Translate } from '@/locales/translator';

type Notice = ComponentProps<typeof Banner>;

const WARNING = { tone: 'warning', icon: 'alert-circle' } as const;

/** There is no action once a change to the profile would no longer reach the document. */
function createProfileAction(preview: DocumentPreview, label: string, focus: string): Notice['action'] {
  if (!preview.followsProfile) return undefined;
  return { label, onPress: () => router.navigate({ pathname: '/settings/profile', params: { focus } }) };
}

function createTaxNumberNotice(preview: DocumentPreview, t: Translate): Notice {
  const format = t('common.formats.jp_qualified_invoice');
  return {
    ...WARNING,
    text: t(preview.followsProfile ? 'preview.notices.taxNumberMissing' : 'preview.notices.taxNumberFrozen', {
      format,
    }),
    action: createProfileAction(preview, t('preview.notices.addTaxNumber'), 'taxNumber'),
  };
}

function createImageNotice(kind: AssetKind, t: Translate): Notice {
  return {
    ...WARNING,
    text: t(`preview.notices.missingImage.${kind}`),
    action: {
      label: t('preview.notices.replaceImage'),
      onPress: () => router.navigate(kind === 'logo' ? '/settings/profile' : '/settings/signature'),
    },
  };
}

function getFormatNotice(preview: DocumentPreview, allowance: Allowance, t: Translate): Notice | null {
  const { formatId, chosenFormatId } = preview;
  const { taxNumber } = preview.snapshot.issuer;
  const restriction = getFormatRestriction(chosenFormatId, allowance, taxNumber);
  if (restriction === 'taxNumberRequired') return createTaxNumberNotice(preview, t);
  if (restriction === 'formatLocked') {
    return {
      icon: 'lock-closed',
      text: t('preview.notices.formatLocked', {
        chosenFormat: t(`common.formats.${chosenFormatId}`),
        format: t(`common.formats.${formatId}`),
      }),
      action: { label: t('preview.notices.seePro'), onPress: () => openPaywall('format') },
    };
  }
  if (formatId !== 'jp_qualified_invoice' || getQualifiedTaxNumberProblem(taxNumber) === null) return null;
  return {
    ...WARNING,
    text: t('preview.notices.taxNumberMalformed', { taxNumber: taxNumber ?? '' }),
    action: createProfileAction(preview, t('preview.notices.checkTaxNumber'), 'taxNumber'),
  };
}

function getStateNotice(preview: DocumentPreview, t: Translate, formatter: Formatter): Notice | null {
  const { snapshot, paidDate, jobId } = preview;
  if (preview.isVoid) return { tone: 'danger', icon: 'ban', text: t('preview.notices.void') };
  if (paidDate) {
    const text = t('preview.notices.paid', { date: formatter.formatDate(paidDate) });
    return { tone: 'success', icon: 'checkmark-circle', text };
  }
  if (!preview.isCurrent) {
    return {
      icon: 'time',
      text: t('preview.notices.earlierRevision'),
      action: { label: t('preview.notices.showCurrent'), onPress: () => router.setParams({ documentId: undefined }) },
    };
  }
  if (snapshot.lineItems.length > 0 || !preview.canEditJob) return null;
  return {
    ...WARNING,
    text: t('preview.notices.noItems'),
    action: { label: t('job.items.add'), onPress: () => openJobEditor(jobId) },
  };
}

function getPaymentNotice(preview: DocumentPreview, t: Translate): Notice | null {
  const { kind, issuer } = preview.snapshot;
  if (kind !== 'invoice' || issuer.paymentInstructions || !preview.followsProfile) return null;
  return {
    icon: 'card',
    text: t('preview.notices.noPaymentInstructions'),
    action: createProfileAction(preview, t('preview.notices.addPaymentInstructions'), 'paymentInstructions'),
  };
}

interface PreviewNoticeProps {
  preview: DocumentPreview;
  unreadableImageKinds: AssetKind[];
  /** True after a tap on the qualified format without a tax number. */
  isTaxNumberRequested: boolean;
  onDismissTaxNumberRequest(): void;
}

/** Shows the most urgent notice about the document. Closing it shows the next, so the pages keep their room. */
export function PreviewNotice({
  preview,
  unreadableImageKinds,
  isTaxNumberRequested,
  onDismissTaxNumberRequest,
}: PreviewNoticeProps): ReactNode {
  const { t, formatter } = useLocalization();
  const allowance = useAllowance();
  const [dismissedTexts, setDismissedTexts] = useState<string[]>([]);
  const isTaxNumberMissing = getQualifiedTaxNumberProblem(preview.snapshot.issuer.taxNumber) === 'missing';

  const notice =
    isTaxNumberRequested && isTaxNumberMissing
      ? { ...createTaxNumberNotice(preview, t), onDismiss: onDismissTaxNumberRequest }
      : [
          ...unreadableImageKinds.map((kind) => createImageNotice(kind, t)),
          getFormatNotice(preview, allowance, t),
          getStateNotice(preview, t, formatter),
          getPaymentNotice(preview, t),
        ].find((candidate) => candidate && !dismissedTexts.includes(candidate.text));
  if (!notice) return null;
  return (
    <View className="mb-1.5 mt-1">
      <Banner isPinned onDismiss={() => setDismissedTexts([...dismissedTexts, notice.text])} {...notice} />
    </View>
  );
}
