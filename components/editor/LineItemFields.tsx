import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { FormField } from '@/components/ui/FormField';
import { useLocalization } from '@/context/LocalizationContext';
import type { LineSuggestion } from '@/db/suggestions';
import { formatDecimalInput } from '@/domain/decimalInput';
import type { CurrencyCode } from '@/domain/primitives';
import type { LineItemForm } from '@/hooks/useLineItemEditor';
import { useProfile } from '@/hooks/useProfile';

import { DiscountHint } from './DiscountHint';
import { DiscountTypeControl } from './DiscountTypeControl';
import { LineFieldError } from './LineFieldError';
import { LineSuggestions } from './LineSuggestions';
import { UnitChips } from './UnitChips';
import { useFieldBasis } from './useFieldBasis';

interface LineItemFieldsProps {
  form: LineItemForm;
  lineIndex: number;
  currency: CurrencyCode;
  /** Called when a field other than the description gains focus. */
  onFieldFocus(): void;
  onDone(): void;
}

export function LineItemFields({ form, lineIndex, currency, onFieldFocus, onDone }: LineItemFieldsProps): ReactNode {
  const { t, decimalSeparator, formatter } = useLocalization();
  const { control, setFocus, setValue } = form;
  const taxRateLabel = useProfile().taxLabel ?? t('editor.item.taxRate');
  const [isSuggesting, setIsSuggesting] = useState(false);
  const currencySymbol = formatter.formatCurrencySymbol(currency);
  const priceBasis = useFieldBasis(control, ['quantity', 'unitPrice'], currencySymbol);
  const discountBasis = useFieldBasis(control, ['discountValue']);

  const narrowField = {
    control,
    isMessageHidden: true,
    selectTextOnFocus: true,
    onFocus() {
      setIsSuggesting(false);
      onFieldFocus();
    },
  };
  const numberField = { ...narrowField, keyboardType: 'decimal-pad' } as const;

  function applySuggestion({ description, unit, unitPrice, taxRate }: LineSuggestion): void {
    setValue('description', description);
    setValue('unit', unit);
    setValue('taxRate', formatDecimalInput(taxRate, decimalSeparator));
    if (unitPrice !== null) setValue('unitPrice', formatDecimalInput(unitPrice, decimalSeparator));
    form.clearErrors();
    setIsSuggesting(false);
    setFocus(unitPrice === null ? 'unitPrice' : 'quantity');
  }

  return (
    <>
      <FormField
        control={control}
        name="description"
        label={t('editor.item.description')}
        multiline
        onChangeText={() => setIsSuggesting(true)}
        onNext={() => setFocus('quantity')}
      />
      {isSuggesting && <LineSuggestions control={control} currency={currency} onPick={applySuggestion} />}
      <View>
        <View className="flex-row flex-wrap gap-2">
          <FormField
            {...numberField}
            name="quantity"
            label={t('editor.item.quantity')}
            className={`grow-[4] ${priceBasis}`}
            onNext={() => setFocus('unit')}
          />
          <FormField
            {...narrowField}
            name="unit"
            label={t('editor.item.unit')}
            autoCapitalize="none"
            autoCorrect={false}
            className={`grow-[4] ${priceBasis}`}
            onNext={() => setFocus('unitPrice')}
          />
          <FormField
            {...numberField}
            name="unitPrice"
            label={t('editor.item.unitPrice')}
            suffix={currencySymbol}
            className={`grow-[5] ${priceBasis}`}
            onNext={() => setFocus('discountValue')}
          />
        </View>
        <LineFieldError control={control} name="quantity" label={t('editor.item.quantity')} />
        <LineFieldError control={control} name="unit" label={t('editor.item.unit')} />
        <LineFieldError control={control} name="unitPrice" label={t('editor.item.unitPrice')} />
      </View>
      {/* The key scrolls the chips back to their start for the next line. */}
      <UnitChips key={lineIndex} form={form} />
      <View>
        <View className="flex-row flex-wrap items-center gap-2">
          <FormField
            {...numberField}
            name="discountValue"
            label={t('editor.item.discount')}
            className={`grow ${discountBasis}`}
            onNext={() => setFocus('taxRate')}
          />
          <DiscountTypeControl form={form} currency={currency} />
          <FormField
            {...numberField}
            name="taxRate"
            label={taxRateLabel}
            suffix="%"
            returnKeyType="done"
            className={`grow ${discountBasis}`}
            onSubmitEditing={onDone}
          />
        </View>
        <LineFieldError control={control} name="discountValue" label={t('editor.item.discount')} />
        <LineFieldError control={control} name="taxRate" label={taxRateLabel} />
      </View>
      <DiscountHint control={control} />
    </>
  );
}
