import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LineItemSummary } from '@/components/jobs/LineItemSummary';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useLocalization } from '@/context/LocalizationContext';
import type { JobDetail } from '@/db/jobDetail';
import { hasSeveralTaxRates } from '@/domain/totals';
import { openJobEditor } from '@/hooks/navigation';
import { useTaxLabel } from '@/hooks/useTaxLabel';
import { joinDetails } from '@/locales/formatting';

import { TotalsCard } from './TotalsCard';

export function ItemSection({ detail }: { detail: JobDetail }): ReactNode {
  const { t } = useLocalization();
  const { id, lineItems, currency } = detail.job;
  const getTaxLabel = useTaxLabel();
  const isTaxRateShown = hasSeveralTaxRates(lineItems);

  if (lineItems.length === 0) {
    if (!detail.allowedActions.includes('edit')) return null;
    return (
      <Section title={t('job.items.title')}>
        <RowGroup>
          <Row icon="add-circle" title={t('job.items.add')} isEmphasized onPress={() => openJobEditor(id)} />
        </RowGroup>
      </Section>
    );
  }
  return (
    <Section title={joinDetails([t('job.items.title'), String(lineItems.length)])}>
      <RowGroup>
        {lineItems.map((line, index) => (
          <View key={index} accessible className="flex-row px-4 py-3">
            <LineItemSummary
              line={line}
              currency={currency}
              taxLabel={isTaxRateShown ? getTaxLabel(line.taxRate) : undefined}
            />
          </View>
        ))}
      </RowGroup>
      <TotalsCard detail={detail} />
    </Section>
  );
}
