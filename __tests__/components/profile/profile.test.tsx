import { screen, waitFor } from 'expo-router/testing-library';

import { getBranding } from '@/db/branding';
import { getProfile } from '@/db/profile';

import { pressButton, typeInto } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const renderProfile = () => renderApp({ path: '/settings/profile' });

test('saving stores the changes', async () => {
  const app = await renderProfile();
  await typeInto('Default tax rate', '8,5');
  await pressButton('Save');
  await screen.findByText('Business profile saved.');
  expect(await app.query(getProfile)).toMatchObject({ defaultTaxRate: '8.5' });
});

test('leaving with unsaved changes asks first', async () => {
  await renderProfile();
  await typeInto('Business name', 'Renamed');
  await pressButton('Back');
  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('a failed save keeps the form', async () => {
  const app = await renderProfile();
  await app.simulate({ isDiskFull: true });
  await typeInto('Business name', 'Renamed');
  await pressButton('Save');
  await screen.findByText(/try again/i);
  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Renamed');
});

test('an unreadable image gets a message and keeps the old logo', async () => {
  const app = await renderProfile();
  app.adapters.picks.image = { status: 'picked', pngBase64: 'iVBORw0KGgo=' };
  await pressButton(/Add a logo/);
  await pressButton(/Change logo/);
  const { logoPath } = await app.query(getBranding);
  app.adapters.picks.image = { status: 'unreadable' };
  await pressButton(/Choose another image/);
  await screen.findByText('That image could not be read. Choose another one.');
  await waitFor(async () => expect(await app.query(getBranding)).toMatchObject({ logoPath }));
});

test('the logo is removed only after a confirmation', async () => {
  const app = await renderProfile();
  app.adapters.picks.image = { status: 'picked', pngBase64: 'iVBORw0KGgo=' };
  await pressButton(/Add a logo/);
  await pressButton(/Change logo/);
  await pressButton(/Remove logo/);
  await screen.findByText('Remove your logo?');
  expect((await app.query(getBranding)).logoPath).not.toBeNull();
  await pressButton('Remove logo');
  await screen.findByText('Add a logo');
  expect((await app.query(getBranding)).logoPath).toBeNull();
});
