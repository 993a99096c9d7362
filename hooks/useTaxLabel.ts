import { useCallback } from 'react';

import { useLocalization } from '@/context/LocalizationContext';
import type { DecimalString } from '@/domain/primitives';

import { useProfile } from './useProfile';

/** Returns a function that names the tax as the profile does, followed by `taxRate` when one is given. */
export function useTaxLabel(): (taxRate?: DecimalString) => string {
  const { t, formatter } = useLocalization();
  const tax = useProfile().taxLabel ?? t('job.totals.tax');
  return useCallback(
    (taxRate) => (taxRate ? t('job.totals.taxAtRate', { tax, rate: formatter.formatPercent(taxRate) }) : tax),
    [formatter, t, tax],
  );
}
