import { expect, test } from '../support/fixtures';
import { getField } from '../support/jobs';

function getRows(page) {
  return page.getByRole('button', { name: /^Line \d+/ });
}

async function addLines(page, lineCount) {
  await page.getByRole('button', { name: 'Add item' }).tap();
  for (let number = 1; number <= lineCount; number++) {
    await expect(page.getByRole('heading', { name: `Item ${number}`, exact: true })).toBeVisible();
    await expect(getField(page, 'Description')).toBeFocused();
    await getField(page, 'Description').fill(`Line ${number}`);
    await getField(page, 'Unit price').fill('10');
    await page.getByRole('button', { name: number < lineCount ? 'Add another' : 'Done' }).tap();
  }
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Presses the drag handle of the line at `index`, moves to `endY`, and returns the function that lifts the finger. */
async function dragLine(page, index, endY) {
  const handle = page.getByTestId('drag-handle').nth(index);
  // A sheet's backdrop takes touches until it has faded out.
  await handle.tap({ trial: true });
  const box = await handle.boundingBox();
  const [x, startY] = [box.x + box.width / 2, box.y + box.height / 2];
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y: startY }] });
  await page.waitForTimeout(300);
  const stepCount = 20;
  for (let step = 1; step <= stepCount; step++) {
    const y = startY + ((endY - startY) * step) / stepCount;
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  }
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('the Next key leads through every field of a line, and the last one adds it', async ({ app, page }) => {
  await app.open({ path: '/jobs/new' });
  await page.getByRole('button', { name: 'Add item' }).tap();
  const texts = {
    Description: 'Line 1',
    Quantity: '6',
    Unit: 'h',
    'Unit price': '85',
    Discount: '10',
    'Sales tax': '5',
  };
  for (const [label, text] of Object.entries(texts)) {
    await expect(getField(page, label)).toBeFocused();
    await getField(page, label).fill(text);
    await page.keyboard.press('Enter');
  }
  await expect(page.getByText('$481.95')).toBeVisible();
});

test("a focused field stays clear of the sheet's buttons in a short window", async ({ app, page }) => {
  await app.open({ path: '/jobs/new' });
  await page.setViewportSize({ width: 320, height: 400 });
  await page.getByRole('button', { name: 'Add item' }).tap();
  await expect(getField(page, 'Description')).toBeFocused();
  for (const name of ['Quantity', 'Unit', 'Unit price', 'Discount', 'Sales tax']) {
    await page.keyboard.press('Enter');
    await expect(getField(page, name)).toBeFocused();
    await expect(async () => {
      const field = await getField(page, name).boundingBox();
      const button = await page.getByRole('button', { name: 'Done' }).boundingBox();
      expect(field.y + field.height).toBeLessThan(button.y);
    }).toPass({ timeout: 5000 });
    await expect(getField(page, name)).toBeInViewport({ ratio: 1 });
  }
});

test('a refused save scrolls to the first error and focuses it', async ({ app, page }) => {
  await app.open({ path: '/jobs/new' });
  await getField(page, 'Job title').fill('Kitchen rewire');
  await addLines(page, 4);
  const sectionHeader = page.getByRole('button', { name: 'Deposit, terms and currency' });
  await sectionHeader.tap();
  await getField(page, 'Days to pay the invoice').fill('91');
  await sectionHeader.tap();
  await page.getByRole('button', { name: 'Save', exact: true }).tap();
  await expect(getField(page, 'Days to pay the invoice')).toBeFocused();
  await expect(page.getByText('Enter a whole number from 0 to 90.')).toBeInViewport();
});

test('dragging a line to the edge scrolls the form and moves the line to the end', async ({ app, page }) => {
  await app.open({ path: '/jobs/new' });
  await getField(page, 'Job title').fill('Kitchen rewire');
  await addLines(page, 9);
  await getField(page, 'Job title').scrollIntoViewIfNeeded();
  const liftFinger = await dragLine(page, 0, 700);
  await expect(page.getByRole('button', { name: 'Add item' })).toBeInViewport();
  await liftFinger();
  await expect(getRows(page).last()).toContainText('Line 1');
  await getRows(page).last().tap();
  await expect(page.getByRole('heading', { name: 'Item 9' })).toBeVisible();
});

test("Android's back button asks before it closes a sheet with typed text", async ({ app, page }) => {
  await app.open({ path: '/jobs/new' });
  await page.getByRole('button', { name: 'Add item' }).tap();
  await getField(page, 'Description').fill('Cable');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('heading', { name: 'Close without keeping this?' })).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('heading', { name: 'Close without keeping this?' })).toBeHidden();
  await expect(getField(page, 'Description')).toHaveValue('Cable');
});

test('going back from the preview of a new job lands on the job', async ({ app, page }) => {
  await app.open();
  await page.getByRole('button', { name: 'New job' }).tap();
  await getField(page, 'Job title').fill('Kitchen rewire');
  await addLines(page, 1);
  await page.getByRole('button', { name: 'Preview estimate' }).tap();
  await expect(page.getByRole('button', { name: 'Share estimate' }).last()).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).last().tap();
  await expect(page).toHaveURL(/\/jobs\/[\da-f-]{36}$/);
  await expect(getField(page, 'Job title')).toHaveCount(0);
});
