import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { DateField } from '@/components/ui/DateField';
import { SelectField } from '@/components/ui/SelectField';
import { useLocalization } from '@/context/LocalizationContext';
import { addCalendarDays } from '@/domain/calendarDate';
import type { InvoiceSnapshot } from '@/domain/document';
import { LIMITS } from '@/domain/forms/fields';
import { getInvoiceDates, type InvoiceDates } from '@/domain/forms/invoice';
import type { DocumentActions } from '@/hooks/useDocumentActions';

import { formatTerms } from './formatTerms';
import { TermsSheet } from './TermsSheet';

const FIELD_LAYOUT = { icon: null, className: 'min-w-[86px] grow' };

interface InvoiceDateFieldsProps {
  invoice: InvoiceSnapshot;
  onChange: DocumentActions['setInvoiceDates'];
}

/** One row that scrolls sideways, so that the document keeps the screen's height. */
export function InvoiceDateFields({ invoice, onChange }: InvoiceDateFieldsProps): ReactNode {
  const { t } = useLocalization();
  const [isEditingTerms, setIsEditingTerms] = useState(false);
  const dates = getInvoiceDates(invoice);

  async function saveTerms(changedDates: InvoiceDates): Promise<void> {
    if ((await onChange(changedDates)).ok) setIsEditingTerms(false);
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4 mb-1.5"
      contentContainerClassName="grow gap-2 px-4"
    >
      <DateField
        {...FIELD_LAYOUT}
        label={t('preview.dates.issued')}
        value={dates.issueDate}
        onChange={(issueDate) => void onChange({ ...dates, issueDate })}
      />
      <SelectField
        {...FIELD_LAYOUT}
        label={t('preview.dates.terms')}
        value={formatTerms(t, dates.paymentTermsDays)}
        onPress={() => setIsEditingTerms(true)}
      />
      <DateField
        {...FIELD_LAYOUT}
        label={t('preview.dates.due')}
        value={invoice.dueDate}
        minimumDate={dates.issueDate}
        maximumDate={addCalendarDays(dates.issueDate, LIMITS.paymentTermsDays)}
        onChange={(dueDate) => void onChange(getInvoiceDates({ ...invoice, dueDate }))}
      />
      <DateField
        {...FIELD_LAYOUT}
        label={t('preview.dates.supplied')}
        value={dates.supplyDate}
        onChange={(supplyDate) => void onChange({ ...dates, supplyDate })}
      />
      {isEditingTerms && (
        <TermsSheet
          dates={dates}
          onSave={(changedDates) => void saveTerms(changedDates)}
          onClose={() => setIsEditingTerms(false)}
        />
      )}
    </ScrollView>
  );
}
