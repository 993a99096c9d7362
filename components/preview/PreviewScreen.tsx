import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { getDocumentTitle } from '@/components/jobDetail/getDocumentTitle';
import { MarkPaidSheet } from '@/components/jobDetail/MarkPaidSheet';
import { BottomBar } from '@/components/ui/BottomBar';
import type { ButtonProps } from '@/components/ui/Button';
import { ButtonPair } from '@/components/ui/ButtonPair';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useLocalization } from '@/context/LocalizationContext';
import type { DocumentPreview, DocumentTarget } from '@/db/preview';
import { openJobEditor } from '@/hooks/navigation';
import { useDocumentActions } from '@/hooks/useDocumentActions';
import { useDocumentImages, useDocumentPreview } from '@/hooks/useDocumentPreview';

import { DocumentView } from './DocumentView';
import { EstimateCaption } from './EstimateCaption';
import { FormatChips } from './FormatChips';
import { InvoiceDateBar } from './InvoiceDateBar';
import { LanguageButton } from './LanguageButton';
import { PreviewNotice } from './PreviewNotice';

function PreviewContent({ target, preview }: { target: DocumentTarget; preview: DocumentPreview }): ReactNode {
  const { t } = useLocalization();
  const actions = useDocumentActions(target);
  const loadedImages = useDocumentImages(preview.imagePaths);
  const [isTaxNumberRequested, setIsTaxNumberRequested] = useState(false);
  const [isMarkingPaid, setIsMarkingPaid] = useState(false);
  const { snapshot, jobId, canChangeStyle, canEditInvoice } = preview;

  // A user who leaves to add the tax number comes back to the format that asked for it.
  const isTaxNumberSupplied = isTaxNumberRequested && snapshot.issuer.taxNumber !== null;
  const selectQualifiedFormat = useEffectEvent(() => void actions.setFormat('jp_qualified_invoice'));
  useEffect(() => {
    if (isTaxNumberSupplied) selectQualifiedFormat();
  }, [isTaxNumberSupplied]);

  function getSecondaryButton(): ButtonProps | null {
    const isDisabled = actions.isSharing;
    if (preview.canEditJob) return { label: t('common.edit'), isDisabled, onPress: () => openJobEditor(jobId) };
    if (canEditInvoice) return { label: t('job.actions.markPaid'), isDisabled, onPress: () => setIsMarkingPaid(true) };
    return null;
  }

  return (
    <Screen>
      <Header
        title={getDocumentTitle(t, snapshot)}
        action={
          canChangeStyle && (
            <LanguageButton
              value={preview.chosenLanguage}
              isDisabled={actions.isSharing}
              onSelect={actions.setLanguage}
            />
          )
        }
      />
      {/* With large text these controls scroll, and leave the document part of the screen. */}
      <ScrollView
        className="max-h-[45%] shrink-0 grow-0"
        contentContainerClassName="px-4"
        alwaysBounceVertical={false}
        // A change made while the PDF is printing would not be in it.
        pointerEvents={actions.isSharing ? 'none' : 'auto'}
      >
        {canChangeStyle && (
          <FormatChips
            preview={preview}
            onSelect={(formatId) => {
              setIsTaxNumberRequested(false);
              void actions.setFormat(formatId);
            }}
            onTaxNumberRequired={() => setIsTaxNumberRequested(true)}
          />
        )}
        {canEditInvoice && snapshot.kind === 'invoice' && (
          <InvoiceDateBar invoice={snapshot} onChange={actions.setInvoiceDates} />
        )}
        <PreviewNotice
          preview={preview}
          unreadableImageKinds={loadedImages?.unreadableKinds ?? []}
          isTaxNumberRequested={isTaxNumberRequested}
          onDismissTaxNumberRequest={() => setIsTaxNumberRequested(false)}
        />
      </ScrollView>
      <View className="flex-1">
        <DocumentView preview={preview} images={loadedImages?.images ?? null} />
      </View>
      {snapshot.kind === 'estimate' && <EstimateCaption estimate={snapshot} />}
      <BottomBar>
        <ButtonPair
          secondary={getSecondaryButton()}
          primary={{
            label: t(`preview.share.${snapshot.kind}`),
            icon: 'share-outline',
            isBusy: actions.isSharing,
            onPress: actions.share,
          }}
        />
      </BottomBar>
      {isMarkingPaid && (
        <MarkPaidSheet
          jobId={jobId}
          amount={(snapshot.kind === 'invoice' && snapshot.deposit?.balanceDue) || snapshot.totals.total}
          currency={snapshot.currency}
          onClose={() => setIsMarkingPaid(false)}
        />
      )}
    </Screen>
  );
}

/** The Estimate Preview and the Invoice Preview. */
export function PreviewScreen(target: DocumentTarget): ReactNode {
  const preview = useDocumentPreview(target);
  return preview ? <PreviewContent target={target} preview={preview} /> : <NotFoundScreen />;
}
