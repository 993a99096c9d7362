import { getCommonUnits } from '@/locales/units';

test('English is metric outside the United States', () => {
  expect(getCommonUnits('en', 'AU')).toEqual(['ea', 'h', 'day', 'm', 'm²', 'lot']);
});

test('the United States is imperial in any language', () => {
  expect(getCommonUnits('es', 'US')).toEqual(['ud.', 'h', 'día', 'ft', 'ft²', 'lote']);
});
