import type { ReactNode, Ref } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { useLocalization } from '@/context/LocalizationContext';
import type { Language } from '@/domain/languages';

const SIZE_CLASSES = {
  display: 'text-display tracking-[-0.6px]',
  title: 'text-title tracking-[-0.3px]',
  body: 'text-body',
  detail: 'text-detail',
  label: 'text-label',
  caption: 'text-caption',
};

const INTER_CLASSES = { regular: 'font-inter', semibold: 'font-inter-semibold', bold: 'font-inter-bold' };
const SYSTEM_FONT_CLASSES = { regular: 'font-normal', semibold: 'font-semibold', bold: 'font-bold' };

// Inter lacks these scripts, and a fallback glyph does not take its weight from the family's name.
const SYSTEM_FONT_LANGUAGES: Language[] = ['ja', 'ko', 'zh-Hans', 'zh-Hant', 'th'];

const COLOR_CLASSES = {
  text: 'text-text',
  textMuted: 'text-text-muted',
  primary: 'text-primary',
  onPrimary: 'text-on-primary',
  onAccent: 'text-on-accent',
  info: 'text-info',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  background: 'text-background',
};

const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };
export const MAX_FONT_SCALE = 2;
/** For headings, which are large already, and for controls that are pinned and take their height from the content. */
export const LIMITED_FONT_SCALE = 1.5;
/** For titles and bars that stay on screen, and have to leave room for the content above a keyboard. */
export const PINNED_FONT_SCALE = 1.3;

type TextColor = keyof typeof COLOR_CLASSES;

interface TextProps extends NativeTextProps {
  /** 30, 22, 16, 14, 13 or 12 pt. */
  size?: keyof typeof SIZE_CLASSES;
  weight?: keyof typeof INTER_CLASSES;
  color?: TextColor;
  /** Uses tabular figures, so that amounts line up and do not shift as they change. */
  isNumeric?: boolean;
  ref?: Ref<NativeText>;
}

/** All text in the app. Use `className` for layout only; size, weight and colour are props. */
export function Text({
  size = 'body',
  weight = 'regular',
  color = 'text',
  isNumeric,
  className = '',
  style,
  ...props
}: TextProps): ReactNode {
  const { language } = useLocalization();
  const weightClasses = SYSTEM_FONT_LANGUAGES.includes(language) ? SYSTEM_FONT_CLASSES : INTER_CLASSES;
  return (
    <NativeText
      maxFontSizeMultiplier={size === 'display' || size === 'title' ? LIMITED_FONT_SCALE : MAX_FONT_SCALE}
      className={`${SIZE_CLASSES[size]} ${weightClasses[weight]} ${COLOR_CLASSES[color]} ${className}`}
      // NativeWind resolves the classes again, in a second render, whenever this prop's identity changes.
      style={StyleSheet.compose(isNumeric ? TABULAR_FIGURES : undefined, style)}
      {...props}
    />
  );
}
