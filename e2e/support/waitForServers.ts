import { expect } from '@playwright/test';

import { API_URL, APP_URL } from './environment';

/** Waits for the API and for Metro's first build, so that neither counts against a test's timeout. */
export default async function waitForServers() {
  await expect(async () => expect((await fetch(`${API_URL}/readyz`)).ok).toBe(true)).toPass({ timeout: 60_000 });

  const html = await (await fetch(APP_URL)).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/)!;
  const response = await fetch(new URL(bundlePath, APP_URL));
  const body = await response.text();
  if (!response.ok) throw new Error(`Metro could not build the app: ${JSON.parse(body).message}`);
}
