import { useMemo, useState, type ReactNode } from 'react';
import { ActivityIndicator, ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useColors } from '@/components/ui/theme';
import { useAdapters } from '@/context/AdaptersContext';
import { useLocalization } from '@/context/LocalizationContext';
import type { DocumentPreview } from '@/db/preview';
import type { PrintableDocument } from '@/domain/document';
import { goBack } from '@/hooks/navigation';
import { renderDocument } from '@/templates/renderDocument';

interface DocumentViewProps {
  preview: DocumentPreview;
  /** Null while they are being read. */
  images: PrintableDocument['images'] | null;
}

function tryRenderDocument(document: PrintableDocument): string | null {
  try {
    return renderDocument(document);
  } catch (error) {
    console.error('renderDocument failed', error);
    return null;
  }
}

/** The document's pages, as they will print. */
export function DocumentView({ preview, images }: DocumentViewProps): ReactNode {
  const { HtmlView } = useAdapters();
  const { t } = useLocalization();
  const colors = useColors();
  const html = useMemo(() => images && tryRenderDocument({ ...preview, images }), [images, preview]);
  // Another format or language is other HTML, which gets its own attempt.
  const [failedHtml, setFailedHtml] = useState<string | null>(null);

  if (!images) return <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} className="flex-1" />;
  if (html === null || html === failedHtml) {
    return (
      <ScrollView contentContainerClassName="grow px-4">
        <EmptyState icon="document-outline" title={t('preview.renderError.title')} body={t('preview.renderError.body')}>
          {html === null ? (
            <Button label={t('common.back')} variant="secondary" onPress={goBack} />
          ) : (
            <Button label={t('common.tryAgain')} variant="secondary" onPress={() => setFailedHtml(null)} />
          )}
        </EmptyState>
      </ScrollView>
    );
  }
  return (
    <HtmlView
      html={html}
      accessibilityLabel={t(`preview.documentLabel.${preview.snapshot.kind}`)}
      onError={() => setFailedHtml(html)}
    />
  );
}
