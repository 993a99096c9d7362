import { createEmailUrl, createPhoneUrl } from '@/domain/contactLinks';

test.each([
  ['+1 (614) 555-0142', 'tel:+16145550142'],
  ['(614) 555-0142 ext. 12', 'tel:6145550142'],
  ['Mobile 06.39.98.12.34, office 01 99 00 12 34', 'tel:0639981234'],
  ['+49 (0)30 2312/5000', 'tel:+493023125000'],
  ['０６ー１２３４ー５６７８', 'tel:0612345678'],
  ['ask at the desk', null],
])('createPhoneUrl(%j) is %j', (phone, expected) => {
  expect(createPhoneUrl(phone)).toBe(expected);
});

test('createEmailUrl escapes URL syntax in the address', () => {
  expect(createEmailUrl('a+b&c@example.com')).toBe('mailto:a%2Bb%26c@example.com');
});
