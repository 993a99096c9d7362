export const LANGUAGES = [
  'en',
  'ja',
  'fr',
  'es',
  'de',
  'it',
  'pt-BR',
  'nl',
  'pl',
  'tr',
  'ko',
  'zh-Hans',
  'zh-Hant',
  'id',
  'vi',
  'th',
] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ja: '日本語',
  fr: 'Français',
  es: 'Español',
  de: 'Deutsch',
  it: 'Italiano',
  'pt-BR': 'Português (Brasil)',
  nl: 'Nederlands',
  pl: 'Polski',
  tr: 'Türkçe',
  ko: '한국어',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
  id: 'Bahasa Indonesia',
  vi: 'Tiếng Việt',
  th: 'ไทย',
};

const TRADITIONAL_CHINESE_TAG = /^zh-(Hant|TW|HK|MO)\b/i;

function matchLanguage(languageTag: string): Language | undefined {
  if (TRADITIONAL_CHINESE_TAG.test(languageTag)) return 'zh-Hant';
  const [primarySubtag] = languageTag.toLowerCase().split('-');
  return LANGUAGES.find((language) => language.split('-')[0] === primarySubtag);
}

/** Returns the first supported language among the BCP 47 `languageTags`, or English. */
export function selectLanguage(languageTags: readonly string[]): Language {
  return languageTags.map(matchLanguage).find((language) => language !== undefined) ?? 'en';
}

/** The job's override comes first, then the profile's, then the app's language. */
export function resolveDocumentLanguage(
  jobLanguage: Language | null,
  profileLanguage: Language | null,
  appLanguage: Language,
): Language {
  return jobLanguage ?? profileLanguage ?? appLanguage;
}
