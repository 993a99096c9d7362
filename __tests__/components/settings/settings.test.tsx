import { screen, waitFor } from 'expo-router/testing-library';

import { updateBranding } from '@/db/branding';
import { getProfile, updateProfile } from '@/db/profile';
import { createTranslator } from '@/locales/translator';

import { chooseOption, pressButton, typeInto } from '../../support/interactions';
import { mountApp, renderApp } from '../../support/renderApp';

const translateFrench = createTranslator('fr');

test('the chosen appearance is applied again after a restart', async () => {
  const app = await renderApp({ path: '/settings' });
  await pressButton(/Appearance/);
  await chooseOption(/Dark/);
  await waitFor(() => expect(app.adapters.recorded.appearance).toBe('dark'));
  app.unmount();
  app.adapters.recorded.appearance = null;
  await mountApp(app.adapters);
  expect(app.adapters.recorded.appearance).toBe('dark');
});

test('switching the language takes effect at once', async () => {
  await renderApp({ path: '/settings' });
  await pressButton(/Language/);
  await chooseOption(/Français/);
  expect(await screen.findByRole('tab', { name: translateFrench('common.tabs.settings') })).toBeOnTheScreen();
});

test("switching the language offers to clear the profile's override", async () => {
  const app = await renderApp({
    path: '/settings',
    seed: (database, now) => updateProfile(database, { language: 'de' }, now),
  });
  await pressButton(/Language/);
  await chooseOption(/Français/);
  await pressButton(translateFrench('settings.language.clearOverride'));
  await waitFor(async () => expect(await app.query(getProfile)).toMatchObject({ language: null }));
});

test.each([
  ['Off', 'nothing is saved', { signOnInvoice: true }],
  ['Off', 'the signature prints nowhere', { signaturePath: 'signature.png', signOnInvoice: false }],
  ['On', 'the signature prints on invoices', { signaturePath: 'signature.png' }],
  ['On', 'the seal prints on estimates', { sealPath: 'seal.png', sealOnInvoice: false }],
])('the signature row shows %s when %s', async (status, _condition, branding) => {
  await renderApp({ tier: 'pro', path: '/settings', seed: (database) => updateBranding(database, branding) });
  expect(await screen.findByRole('button', { name: /Signature & stamp/ })).toHaveTextContent(new RegExp(status));
});

test('a locked default format opens the paywall', async () => {
  await renderApp({ path: '/settings' });
  await pressButton(/Default format/);
  await chooseOption(/Modern/);
  await waitFor(() => expect(screen).toHavePathname('/paywall'));
});

test('the qualified format without a tax number leads to that field', async () => {
  await renderApp({
    path: '/settings',
    tier: 'pro',
    seed: (database, now) => updateProfile(database, { taxNumber: null }, now),
  });
  await pressButton(/Default format/);
  await chooseOption(/Japanese qualified/);
  await waitFor(() => expect(screen).toHavePathnameWithParams('/settings/profile?focus=taxNumber'));
});

test('new numbering is confirmed with the next numbers', async () => {
  await renderApp({ path: '/settings/numbering' });
  await typeInto('Invoice prefix', '2027-');
  await typeInto('Next invoice number', '42');
  await pressButton('Save');
  expect(await screen.findByText(/and 2027-0042\./)).toBeOnTheScreen();
});
