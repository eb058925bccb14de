import { buildBooks, buildExpense } from '../support/books.js';
import { expect, test } from './support/fixtures.js';
import { fillExpense, openHouse } from './support/recordSteps.js';

test.beforeEach(({ signInWithBooks }) =>
  signInWithBooks(buildBooks({ expenses: [buildExpense()] })),
);

test('the browser’s Back and Forward move between a list and its form', async ({ app, page }) => {
  await openHouse(app, { tab: 'Expenses' });
  await app.getRow('Rørlegger AS').click();
  await expect(app.getField('Supplier')).toBeVisible();

  await page.goBack();
  await expect(app.getButton('Add expense')).toBeVisible();
  await page.goForward();
  await expect(app.getField('Supplier')).toHaveValue('Rørlegger AS');
});

test('the second tap of a double tap on Save does not reach the screen below', async ({
  app,
  page,
}) => {
  await fillExpense(app, { supplier: 'Maxbo', amount: '499' });
  await app.tapButton('Save');
  await expect(app.getText('Hello, Kari')).toBeVisible();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });

  await expect(app.getByRole('tab', 'Houses')).toHaveAttribute('aria-selected', 'true');
});

test('Space checks the focused radio button', async ({ app }) => {
  await app.tapButton('Add house');
  await app.getByRole('radio', 'Cabin').press('Space');

  await expect(app.getByRole('radio', 'Cabin')).toBeChecked();
});

test('Escape closes a picker and returns the focus to its button', async ({ app, page }) => {
  await app.tapButton('Add expense');
  await app.getButton('Category: Choose').press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(app.getButton('Category: Choose')).toBeFocused();
});
