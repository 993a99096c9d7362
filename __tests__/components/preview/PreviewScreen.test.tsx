import { act, fireEvent, screen } from 'expo-router/testing-library';

import { setAssetPath } from '@/db/branding';
import { getJob } from '@/db/jobRecords';
import { saveJob } from '@/db/jobs';
import { updateProfile } from '@/db/profile';
import { createTranslator } from '@/locales/translator';

import { addCompletedJob, addJob, buildJob, buildLine, grantPro, sendEstimate } from '../../support/factories';
import { chooseOption, findPreviewHtml, pressButton, typeInto } from '../../support/interactions';
import { mountApp, renderApp } from '../../support/renderApp';

/** `prepare` runs before the job is added. */
async function renderPreview(kind, { prepare = () => {}, job = {}, ...options } = {}) {
  const app = await renderApp({
    seed(database, now) {
      prepare(database, now);
      return (kind === 'estimate' ? addJob : addCompletedJob)(database, job, now);
    },
    path: (jobId) => `/jobs/${jobId}/${kind}`,
    ...options,
  });
  return { ...app, getJob: () => app.query((database) => getJob(database, app.seeded)) };
}

const changeProfile = (changes) => (database, now) => updateProfile(database, changes, now);

describe('sharing', () => {
  test('acceptance check 3: a completed share sets the status and the estimate number', async () => {
    const app = await renderPreview('estimate');
    await pressButton('Share estimate');
    await pressButton('Sent');
    expect(await app.getJob()).toMatchObject({ status: 'estimate_sent', estimateNumber: 'EST-0001' });
    expect(app.getPathname()).toBe(`/jobs/${app.seeded}`);
  });

  test('"Not sent" keeps the status', async () => {
    const app = await renderPreview('estimate');
    await pressButton('Share estimate');
    await pressButton('Not sent');
    expect((await app.getJob()).status).toBe('draft');
  });

  test('the question is asked again after a restart', async () => {
    const app = await renderPreview('estimate');
    await pressButton('Share estimate');
    await screen.findByText('Did you send it?');
    app.unmount();
    await mountApp(app.adapters);
    await pressButton('Sent');
    expect(await screen.findByRole('button', { name: 'Mark complete' })).toBeOnTheScreen();
  });

  test('a double tap shares once', async () => {
    const app = await renderPreview('estimate');
    const button = await screen.findByRole('button', { name: 'Share estimate' });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await screen.findByText('Did you send it?');
    expect(app.adapters.recorded.prints).toHaveLength(1);
  });

  test('a failed PDF is reported and changes no status', async () => {
    const app = await renderPreview('estimate', { simulation: { printOutcome: 'failed' } });
    await pressButton('Share estimate');
    expect(await screen.findByText('Could not create PDF. Try again.')).toBeOnTheScreen();
    expect((await app.getJob()).status).toBe('draft');
  });
});

describe('formats', () => {
  test('acceptance check 7: on the free tier Modern is locked and opens the Paywall, and Classic renders', async () => {
    const app = await renderPreview('estimate');
    expect(await screen.findByRole('radio', { name: 'Classic', checked: true })).toBeOnTheScreen();
    expect(await findPreviewHtml()).toContain('Kitchen rewire');
    await chooseOption('Modern, locked, part of Siteslip Pro');
    expect([app.getPathname(), app.getSearchParams().reason]).toEqual(['/paywall', 'format']);
    expect((await app.getJob()).formatId).toBe('intl_classic');
  });

  test('the fallback after a lapse is explained', async () => {
    await renderPreview('estimate', {
      prepare(database, now) {
        grantPro(database);
        updateProfile(database, { defaultFormat: 'intl_modern' }, now);
        grantPro(database, '2027-01-01T00:00:00.000Z');
      },
    });
    expect(await screen.findByText('Modern is part of Siteslip Pro, so this document uses Classic.')).toBeOnTheScreen();
  });

  test('without a tax number the qualified format is not selected, and a warning leads to the field', async () => {
    const app = await renderPreview('estimate', { tier: 'pro', prepare: changeProfile({ taxNumber: null }) });
    await chooseOption('Japanese qualified');
    await pressButton('Add tax number');
    expect([app.getPathname(), app.getSearchParams().focus]).toEqual(['/settings/profile', 'taxNumber']);
    expect((await app.getJob()).formatId).toBe('intl_classic');
  });

  test('the qualified format is selected once the tax number that it asked for is saved', async () => {
    const app = await renderPreview('estimate', { tier: 'pro', prepare: changeProfile({ taxNumber: null }) });
    await chooseOption('Japanese qualified');
    await pressButton('Add tax number');
    await typeInto('Tax or registration number', 'T1234567890123');
    await pressButton('Save');
    expect(await screen.findByRole('radio', { name: 'Japanese qualified', checked: true })).toBeOnTheScreen();
    expect((await app.getJob()).formatId).toBe('jp_qualified_invoice');
  });

  test('a malformed tax number warns in the qualified format', async () => {
    await renderPreview('estimate', { tier: 'pro', prepare: changeProfile({ taxNumber: 'T123' }) });
    await chooseOption('Japanese qualified');
    expect(await screen.findByText(/T followed by 13 digits. Yours is T123/)).toBeOnTheScreen();
  });
});

describe('languages', () => {
  test('acceptance check 12: in French an estimate has French labels and numbers', async () => {
    const job = { lineItems: [buildLine({ unitPrice: '1234.5' })] };
    await renderPreview('estimate', { region: 'FR', language: 'fr', job });
    const html = await findPreviewHtml(createTranslator('fr')('preview.documentLabel.estimate'));
    expect(html).toContain('Devis');
    expect(html).toMatch(/1\s234,50\s€/);
  });

  test("the picker changes the document's language", async () => {
    await renderPreview('invoice');
    await pressButton('Document language');
    await chooseOption('Deutsch');
    expect(await findPreviewHtml()).toContain('Rechnung');
  });
});

describe('an invoice', () => {
  test('takes typed terms from 0 to 90 days', async () => {
    await renderPreview('invoice');
    await pressButton('Terms, 30 days');
    fireEvent.changeText(await screen.findByLabelText('Days to pay'), '91');
    await pressButton('Save');
    expect(await screen.findByText('Enter a whole number from 0 to 90.')).toBeOnTheScreen();
    fireEvent.changeText(screen.getByLabelText('Days to pay'), '10');
    await pressButton('Save');
    expect(await screen.findByRole('button', { name: 'Due, Mar 25' })).toBeOnTheScreen();
  });

  test('takes its terms from a picked due date', async () => {
    await renderPreview('invoice');
    await pressButton('Due, Apr 14');
    fireEvent((await screen.findAllByLabelText('Due')).at(-1), 'select', '2027-03-22');
    await pressButton('Done');
    expect(await screen.findByRole('button', { name: 'Terms, 7 days' })).toBeOnTheScreen();
  });

  test('keeps its due date when the calendar is closed without Done', async () => {
    await renderPreview('invoice');
    await pressButton('Due, Apr 14');
    fireEvent((await screen.findAllByLabelText('Due')).at(-1), 'select', '2027-03-22');
    await pressButton('Close');
    expect(await screen.findByRole('button', { name: 'Due, Apr 14' })).toBeOnTheScreen();
  });

  test('takes its supply date in the sheet of dates', async () => {
    await renderPreview('invoice');
    await pressButton('Dates and terms');
    await pressButton('Work completed, Mar 15');
    fireEvent((await screen.findAllByLabelText('Work completed')).at(-1), 'select', '2027-03-12');
    await pressButton('Done');
    await screen.findByRole('button', { name: 'Work completed, Mar 12' });
    await pressButton('Done');
    expect(await findPreviewHtml()).toContain('Mar 12, 2027');
  });

  test('without payment instructions leads to their field', async () => {
    const app = await renderPreview('invoice', { prepare: changeProfile({ paymentInstructions: null }) });
    await pressButton('Add payment instructions');
    expect([app.getPathname(), app.getSearchParams().focus]).toEqual(['/settings/profile', 'paymentInstructions']);
  });
});

test('an earlier revision leads to the current one', async () => {
  await renderApp({
    seed(database, now) {
      const jobId = addJob(database, {}, now);
      const documentId = sendEstimate(database, jobId, now);
      saveJob(database, jobId, buildJob({ notes: 'New terms' }), now);
      return `/jobs/${jobId}/estimate?documentId=${documentId}`;
    },
    path: (path) => path,
  });
  expect(await findPreviewHtml()).not.toContain('New terms');
  await pressButton('Show the current one');
  expect(await findPreviewHtml()).toContain('New terms');
});

test('a missing logo is reported', async () => {
  await renderPreview('estimate', { prepare: (database) => setAssetPath(database, 'logo', 'missing.png') });
  expect(await screen.findByText('Your logo could not be read, so it is left out.')).toBeOnTheScreen();
});

test('a failed view can be tried again', async () => {
  await renderPreview('estimate');
  fireEvent(await screen.findByLabelText('Estimate preview'), 'error');
  await pressButton('Try again');
  expect(await findPreviewHtml()).toContain('Kitchen rewire');
});
