import { LANGUAGES } from '@/domain/languages';
import { DOCUMENT_LABELS, getDocumentKindName } from '@/locales/documents';

function listPlaceholders(labels: Record<string, string>) {
  return Object.entries(labels).map(([key, label]) => [key, label.match(/%\{\w*\}?/g)?.sort()]);
}

test.each(LANGUAGES)('the document labels of %s have the placeholders of the English ones', (language) => {
  expect(listPlaceholders(DOCUMENT_LABELS[language])).toEqual(listPlaceholders(DOCUMENT_LABELS.en));
});

test('the name of a document kind is the plain word, not the formal title', () => {
  expect(getDocumentKindName('estimate', 'ja')).toBe('見積書');
  expect(getDocumentKindName('invoice', 'de')).toBe('Rechnung');
});
