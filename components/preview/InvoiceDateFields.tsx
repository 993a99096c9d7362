import { useState, type ReactNode } from 'react';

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

export interface InvoiceDateFieldsProps {
  invoice: InvoiceSnapshot;
  /** For a row: the fields have no icons, and the supply date is left out. */
  isCompact?: boolean;
  onChange: DocumentActions['setInvoiceDates'];
}

/** The invoice's dates and terms, each saved as soon as it changes. The parent lays them out. */
export function InvoiceDateFields({ invoice, isCompact, onChange }: InvoiceDateFieldsProps): ReactNode {
  const { t } = useLocalization();
  const [isEditingTerms, setIsEditingTerms] = useState(false);
  const dates = getInvoiceDates(invoice);

  async function saveTerms(changedDates: InvoiceDates): Promise<void> {
    if ((await onChange(changedDates)).ok) setIsEditingTerms(false);
  }

  return (
    <>
      <DateField
        isCompact={isCompact}
        label={t('preview.dates.issued')}
        value={dates.issueDate}
        onChange={(issueDate) => void onChange({ ...dates, issueDate })}
      />
      <SelectField
        isCompact={isCompact}
        label={t('preview.dates.terms')}
        value={formatTerms(t, dates.paymentTermsDays)}
        onPress={() => setIsEditingTerms(true)}
      />
      <DateField
        isCompact={isCompact}
        label={t('preview.dates.due')}
        value={invoice.dueDate}
        minimumDate={dates.issueDate}
        maximumDate={addCalendarDays(dates.issueDate, LIMITS.paymentTermsDays)}
        onChange={(dueDate) => void onChange(getInvoiceDates({ ...invoice, dueDate }))}
      />
      {!isCompact && (
        <DateField
          label={t('preview.dates.supplied')}
          value={dates.supplyDate}
          onChange={(supplyDate) => void onChange({ ...dates, supplyDate })}
        />
      )}
      {isEditingTerms && (
        <TermsSheet
          dates={dates}
          onSave={(changedDates) => void saveTerms(changedDates)}
          onClose={() => setIsEditingTerms(false)}
        />
      )}
    </>
  );
}
