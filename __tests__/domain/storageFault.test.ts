import { isDiskFullError } from '@/domain/storageFault';

test.each([
  'Error code 13: database or disk is full',
  'java.io.IOException: write failed: ENOSPC (No space left on device)',
  'You can’t save the file “a.pdf” because the volume “User” is out of space.',
])('"%s" is a full disk, also as the cause of another error', (message) => {
  expect(isDiskFullError(new Error('sharing failed', { cause: new Error(message) }))).toBe(true);
});

test('another storage error is not a full disk', () => {
  expect(isDiskFullError(new Error('disk I/O error'))).toBe(false);
});
