import { useDeferredValue, useState, type ReactNode } from 'react';

import { useLocalization } from '@/context/LocalizationContext';
import { normalizeSearchText } from '@/domain/search';

import { RowGroup } from './Card';
import { EmptyState } from './EmptyState';
import { Row, type RowProps } from './Row';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

/** More than a screen's worth. */
const FIRST_RENDER_ROW_COUNT = 20;

interface PickerOption<Value> extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'leading' | 'trailing'> {
  value: Value;
}

interface PickerSheetProps<Value> {
  title: string;
  options: readonly PickerOption<Value>[];
  value: Value;
  isSearchable?: boolean;
  onSelect(value: Value): void;
  /** Also called just before `onSelect`. */
  onClose(): void;
}

function OptionList<Value>({
  title,
  options,
  value,
  isSearchable,
  onSelect,
  onClose,
}: PickerSheetProps<Value>): ReactNode {
  const { t } = useLocalization();
  const [searchText, setSearchText] = useState('');
  const query = normalizeSearchText(searchText);
  const matches = options.filter((option) =>
    normalizeSearchText(`${option.title} ${option.subtitle ?? ''}`).includes(query),
  );
  // The rest follow in a render that can be interrupted, so hundreds of rows delay neither opening nor typing.
  const isFirstRender = useDeferredValue<string | null>(query, null) !== query;
  const renderedMatches = isFirstRender ? matches.slice(0, FIRST_RENDER_ROW_COUNT) : matches;

  return (
    <>
      {isSearchable && <SearchField placeholder={t('common.search')} value={searchText} onChangeText={setSearchText} />}
      {matches.length === 0 ? (
        <EmptyState icon="search" body={t('common.noMatches')} />
      ) : (
        <RowGroup role="radiogroup" aria-label={title}>
          {renderedMatches.map(({ value: optionValue, trailing, ...rowProps }) => (
            <Row
              key={String(optionValue)}
              {...rowProps}
              role="radio"
              aria-checked={optionValue === value}
              isEmphasized={optionValue === value}
              trailing={optionValue !== value && trailing}
              trailingIcon={optionValue === value ? 'checkmark-circle' : undefined}
              onPress={() => {
                onClose();
                onSelect(optionValue);
              }}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

/** A single choice from a list. */
export function PickerSheet<Value extends string | number | null>(props: PickerSheetProps<Value>): ReactNode {
  return (
    <Sheet title={props.title} isFullHeight={props.isSearchable} onClose={props.onClose}>
      <OptionList {...props} />
    </Sheet>
  );
}
