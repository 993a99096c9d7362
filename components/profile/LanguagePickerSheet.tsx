import type { ReactNode } from 'react';

import { PickerSheet } from '@/components/ui/PickerSheet';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@/domain/languages';

interface LanguagePickerSheetProps {
  title: string;
  /** The title of the first option, whose value is null. */
  defaultTitle: string;
  value: Language | null;
  onSelect(language: Language | null): void;
  onClose(): void;
}

export function LanguagePickerSheet({ defaultTitle, ...props }: LanguagePickerSheetProps): ReactNode {
  const options = LANGUAGES.map((language) => ({ value: language, title: LANGUAGE_NAMES[language] }));
  return <PickerSheet options={[{ value: null, title: defaultTitle }, ...options]} {...props} />;
}
