import { I18n } from 'i18n-js';
import * as pluralRules from 'make-plural/plurals';

import type { Language } from '@/domain/languages';

import type { MessageKey } from './catalog';
import { CATALOGS } from './messages';
import { fillPlaceholders } from './placeholders';

/** Values for a message's `%{name}` placeholders. `count` also selects the plural form. */
type MessageValues = Record<string, string | number>;

export type Translate = (key: MessageKey, values?: MessageValues) => string;

type PrimarySubtag<Tag> = Tag extends `${infer Subtag}-${string}` ? Subtag : Tag;

export function createTranslator(language: Language): Translate {
  const i18n = new I18n({ [language]: CATALOGS[language] }, { locale: language });
  const primarySubtag = language.split('-')[0] as PrimarySubtag<Language>;
  // `other` also stands in for the `many` form that Romance languages have for millions.
  i18n.pluralization.register(language, (_i18n, count) => [pluralRules[primarySubtag](count), 'other']);
  // i18n-js substitutes placeholders one after another, which would expand a `%{name}` typed by a user.
  i18n.interpolate = (_i18n, message, values) => fillPlaceholders(message, values);
  return (key, values) => i18n.t(key, values);
}
