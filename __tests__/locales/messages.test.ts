import * as pluralRules from 'make-plural/plurals';

import { LANGUAGES, selectLanguage } from '@/domain/languages';
import { CATALOGS } from '@/locales/messages';
import { createTranslator } from '@/locales/translator';

/** Returns `[key, message]` for each string and each plural object of `catalog`. */
function listMessages(catalog, prefix = '') {
  return Object.entries(catalog).flatMap(([name, entry]) =>
    typeof entry === 'string' || 'other' in entry ? [[prefix + name, entry]] : listMessages(entry, `${prefix}${name}.`),
  );
}

const listPlaceholders = (text) => [...new Set(text.match(/%\{\w*\}?/g))].sort().join(' ');
const listForms = (message) => (typeof message === 'string' ? [message] : Object.values(message));
const ENGLISH_PLACEHOLDERS = Object.fromEntries(
  listMessages(CATALOGS.en).map(([key, message]) => [key, listPlaceholders(message.other ?? message)]),
);

describe.each(LANGUAGES)('the %s catalog', (language) => {
  const messages = listMessages(CATALOGS[language]);

  test('has no missing or extra placeholder', () => {
    const mismatches = messages.filter(([key, message]) =>
      listForms(message).some((form) => listPlaceholders(form) !== ENGLISH_PLACEHOLDERS[key]),
    );
    expect(mismatches).toEqual([]);
  });

  test.each(['estimate', 'invoice'])('names the button that confirms sending an %s', (kind) => {
    const { body, sent } = CATALOGS[language].preview.question;
    expect(body[kind]).toContain(sent[kind]);
  });

  test('has each plural form that its language uses for a count', () => {
    const getCategory = pluralRules[language.split('-')[0]];
    const categories = [...new Set(Array.from({ length: 200 }, (_, count) => getCategory(count)))];
    const incomplete = messages.filter(
      ([, message]) => typeof message !== 'string' && categories.some((category) => !message[category]),
    );
    expect(incomplete).toEqual([]);
  });
});

test.each([
  ['pl', 2, 'few'],
  ['pl', 5, 'many'],
  ['fr', 0, 'one'],
  ['ja', 1, 'other'],
  ['fr', 1_000_000, 'other'],
])('in %s a count of %i takes the "%s" form', (language, count, category) => {
  const expected = CATALOGS[language].clients.jobCount[category].replace('%{count}', String(count));
  expect(createTranslator(language)('clients.jobCount', { count })).toBe(expected);
});

test.each([
  ['fr', 'Envoyé', 'Envoyée'],
  ['es', 'Enviado', 'Enviada'],
  ['it', 'Inviato', 'Inviata'],
  ['pt-BR', 'Enviado', 'Enviada'],
])('in %s an estimate is "%s" and an invoice is "%s"', (language, estimate, invoice) => {
  expect(CATALOGS[language].preview.question.sent).toEqual({ estimate, invoice });
});

test.each([
  [1, '1/5 actif'],
  [2, '2/5 actifs'],
])('in French, %i active jobs read "%s"', (count, expected) => {
  expect(createTranslator('fr')('jobs.activeCount', { count, limit: 5 })).toBe(expected);
});

test('a placeholder that a user typed stays text', () => {
  expect(createTranslator('en')('clients.delete.title', { name: '%{name} $& Co' })).toBe('Delete %{name} $& Co?');
});

test.each([
  [['fr-CA'], 'fr'],
  [['pt-PT'], 'pt-BR'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['sv-SE', 'de-DE'], 'de'],
  [['sv-SE'], 'en'],
])('a phone set to %j gets %s', (languageTags, expected) => {
  expect(selectLanguage(languageTags)).toBe(expected);
});
