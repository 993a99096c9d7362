import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getBranding } from '@/db/branding';
import { createErrorReply } from '@/dev/memory/fakeApi';

import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const path = '/settings/signature';

function drawStroke() {
  const points = [10, 60, 120].map((x) => ({ x, y: x / 2 }));
  act(() => fireGestureHandler(getByGestureTestId('signature-pad'), points));
}

async function renderWithSeal() {
  const app = await renderApp({ tier: 'pro', path });
  await pressButton('Save seal');
  await screen.findByLabelText('Your seal');
  return app;
}

test('saves a drawn signature', async () => {
  const app = await renderApp({ tier: 'pro', path });
  drawStroke();
  await pressButton('Save signature');
  expect(await screen.findByLabelText('Your signature')).toBeOnTheScreen();
  expect(await app.adapters.files.hasFile((await app.query(getBranding)).signaturePath)).toBe(true);
});

test('a cleared pad cannot be saved', async () => {
  await renderApp({ tier: 'pro', path });
  drawStroke();
  await pressButton('Clear');
  expect(screen.getByRole('button', { name: 'Save signature' })).toBeDisabled();
});

test('leaving with an unsaved seal text asks first', async () => {
  await renderApp({ tier: 'pro', path });
  fireEvent.changeText(screen.getByLabelText('Text on the seal'), 'Brightline');
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Text on the seal')).toHaveDisplayValue('Brightline');
});

test('discarding both an unsaved signature and a seal text leaves the screen', async () => {
  await renderApp({ tier: 'pro', path });
  drawStroke();
  fireEvent.changeText(screen.getByLabelText('Text on the seal'), 'Brightline');
  await pressButton('Back');
  await pressButton('Discard changes');
  await waitFor(() => expect(screen.queryByLabelText('Text on the seal')).toBeNull());
});

test('a failed save keeps the drawing', async () => {
  await renderApp({ tier: 'pro', path, simulation: { isDiskFull: true } });
  drawStroke();
  await pressButton('Save signature');
  await screen.findByText(/could not be saved/);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save signature' })).toBeEnabled());
});

test('an unreadable image keeps the saved seal', async () => {
  const app = await renderWithSeal();
  const { sealPath } = await app.query(getBranding);
  app.adapters.picks.image = { status: 'unreadable' };
  await pressButton('Change seal');
  await pressButton('Use an image');
  expect(await screen.findByText(/image could not be read/)).toBeOnTheScreen();
  expect(await app.query(getBranding)).toMatchObject({ sealPath });
});

test("shows the server's refusal of an upload", async () => {
  const app = await renderApp({ tier: 'pro', path });
  app.adapters.api.setReply('PUT /assets/seal', createErrorReply(413, 'payload_too_large'));
  await pressButton('Use an image');
  expect(await screen.findByText(/seal change could not be saved to your account/)).toBeOnTheScreen();
});

test('stores a toggle', async () => {
  const app = await renderApp({ tier: 'pro', path });
  fireEvent.press(screen.getByRole('switch', { name: 'Signature on estimates' }));
  await screen.findByRole('switch', { name: 'Signature on estimates', checked: true });
  expect(await app.query(getBranding)).toMatchObject({ signOnEstimate: true });
});

test('a lapse locks the screen and keeps the seal', async () => {
  const app = await renderWithSeal();
  await app.setTier('expired');
  expect(await screen.findByText(/What you saved is kept/)).toBeOnTheScreen();
  expect((await app.query(getBranding)).sealPath).not.toBeNull();
});
