import { expect } from '@playwright/test';

import { sendRequest } from '@/api/client';

import { fetchSignInCode } from './accounts';
import type { AppDriver } from './AppDriver';
import { API_URL } from './environment';

/** Goes from the welcome screen to the code step. */
export async function submitEmail({ page, t }: AppDriver, email: string) {
  await page.getByRole('button', { name: t('auth.welcome.signIn') }).tap();
  await page.getByLabel(t('auth.email.label')).fill(email);
  await page.getByRole('button', { name: t('auth.sendCode') }).tap();
}

export async function enterMailedCode({ page, t }: AppDriver, email: string) {
  const codeField = page.getByLabel(t('auth.code.label'));
  await expect(codeField).toBeFocused();
  await codeField.fill(await fetchSignInCode(email));
}

/** Sends a request with the token that `app` was opened with, behind its back. */
export function sendAsAccount(app: AppDriver, method: 'GET' | 'DELETE', url: string) {
  return sendRequest({ apiUrl: API_URL, token: app.credentials!.token }, { method, url });
}
