import { sql } from 'drizzle-orm';
import { screen } from 'expo-router/testing-library';

import { TEST_SESSION } from '@/dev/memory/fakeApi';

import { addCompletedJob, addJob } from '../support/factories';
import { pressButton } from '../support/interactions';
import { mountApp, preparePhone, renderApp } from '../support/renderApp';

const RENDER_ERROR_TITLE = 'This screen could not be shown';

test('a full disk at start names the cause, and the app opens once there is space', async () => {
  const adapters = await preparePhone({ data: 'noProfile', simulation: { isDiskFull: true } });
  await adapters.sqlite.deleteDatabase(TEST_SESSION.accountId);
  const app = await mountApp(adapters);
  expect(screen.getByText('Your phone is out of storage')).toBeOnTheScreen();

  await app.simulate({ isDiskFull: false });
  await pressButton('Try again');
  expect(await screen.findByRole('button', { name: /Restore from backup/ })).toBeOnTheScreen();
});

test("a newer release's database asks for an update", async () => {
  await renderApp({
    seed: (database) => database.run(sql`update __drizzle_migrations set created_at = 9999999999999`),
  });
  expect(screen.getByText('Update Siteslip to continue')).toBeOnTheScreen();
});

test('a PDF that cannot be written names the full disk', async () => {
  const app = await renderApp({ seed: (database) => addCompletedJob(database), path: (id) => `/jobs/${id}/invoice` });
  await app.simulate({ isDiskFull: true });
  await pressButton(/^Share/);
  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
});

describe('a render error', () => {
  beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(() => undefined));
  afterEach(() => void jest.mocked(console.error).mockRestore());

  function throwRenderError() {
    throw new Error('render failed');
  }

  test('on a screen that a link opened leads back to Jobs', async () => {
    await renderApp({
      overrides: { HtmlView: throwRenderError },
      seed: (database) => addJob(database),
      path: (jobId) => `/jobs/${jobId}/estimate`,
    });
    await screen.findByText(RENDER_ERROR_TITLE);
    await pressButton('Go to Jobs');
    expect(await screen.findByRole('tab', { name: /Jobs/ })).toBeOnTheScreen();
  });

  test('still allows a backup', async () => {
    const app = await renderApp({
      overrides: { HtmlView: throwRenderError },
      seed: (database) => addJob(database),
      path: (jobId) => `/jobs/${jobId}/estimate`,
    });
    await screen.findByText(RENDER_ERROR_TITLE);
    await pressButton('Back up now');
    await screen.findByText('Did you save the backup?');
    expect(app.adapters.recorded.shares).toMatchObject([{ name: 'Siteslip backup 2027-03-15.json' }]);
  });

  test('in a sheet leads back to the app', async () => {
    await renderApp({
      overrides: { DatePicker: throwRenderError },
      seed: (database) => addCompletedJob(database),
      path: (jobId) => `/jobs/${jobId}`,
    });
    await pressButton('Mark paid');
    await pressButton(/, Mar 15$/);
    await screen.findByText(RENDER_ERROR_TITLE);
    await pressButton('Try again');
    expect(await screen.findByText(/Kitchen rewire/)).toBeOnTheScreen();
  });

  test('on first run can be retried', async () => {
    const adapters = await preparePhone({ data: 'noProfile' });
    const getFilePicker = jest.fn(throwRenderError);
    const { filePicker } = adapters;
    Object.defineProperty(adapters, 'filePicker', { get: getFilePicker });
    await mountApp(adapters);
    await screen.findByText(RENDER_ERROR_TITLE);
    getFilePicker.mockReturnValue(filePicker);
    await pressButton('Try again');
    expect(await screen.findByRole('button', { name: /Restore from backup/ })).toBeOnTheScreen();
  });
});
