import { extractSignInCode } from '@/domain/forms/signIn';

test.each([
  ['48', '48'],
  ['４８２９１３', '482913'],
  [' 482 913\n', '482913'],
  ['Siteslip, 10 minutes: 482913.', '482913'],
  ['12482913', '482913'],
  ['abc', ''],
])('reads %j as %j', (text, code) => {
  expect(extractSignInCode(text)).toBe(code);
});
