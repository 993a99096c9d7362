import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { useLocalization } from '@/context/LocalizationContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { SheetContentContext } from './SheetScrollView';
import { MAX_FONT_SCALE } from './Text';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  /** Also the label. With large text it would be cut short, so the field shows only "Search". */
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ placeholder, value, onChangeText }: SearchFieldProps): ReactNode {
  const { t } = useLocalization();
  const isLargeText = useIsLargeText();
  const Input = useContext(SheetContentContext) ? BottomSheetTextInput : TextInput;
  return (
    <View className="flex-row items-center gap-2 rounded-field bg-surface-muted pl-3.5">
      <Icon name="search" size={19} color="textMuted" />
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={isLargeText ? t('common.search') : placeholder}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-12 min-w-0 flex-1 p-0 font-inter text-[16px] text-text outline-none placeholder:text-text-muted"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={20}
          color="textMuted"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
