// Every screen at 320 px: no serious axe finding, no horizontal overflow and no raw text key.
import * as accountTexts from '../../src/i18n/texts/account.js';
import * as attachmentTexts from '../../src/i18n/texts/attachments.js';
import * as commonTexts from '../../src/i18n/texts/common.js';
import * as expenseTexts from '../../src/i18n/texts/expenses.js';
import * as syncTexts from '../../src/i18n/texts/sync.js';
import { buildExpense, buildHouse, createId } from '../support/books.js';
import { createEmail, readSignInCode } from '../support/emulator.js';
import { ROUTE_CASES } from '../support/phone/routeCases.js';
import { HOUSE, SCREEN_BOOKS } from '../support/phone/screenBooks.js';
import { TODAY } from './support/dates.js';
import { expect, test } from './support/fixtures.js';
import { getReceiptPath } from './support/receipts.js';
import { checkScreen } from './support/screenChecks.js';

const UUID_PATTERN = /[\da-f]{8}-[\da-f-]{27}/g;
const LONGEST_NAME = 'Sokkelleilighet'.repeat(4);
const LARGEST_AMOUNT = 100_000_000_00;

const BOOKS = {
  ...SCREEN_BOOKS,
  houses: [{ ...HOUSE, name: LONGEST_NAME }, buildHouse({ id: createId(), name: 'Hytta' })],
  expenses: [
    ...SCREEN_BOOKS.expenses,
    ...['2026-06-01', TODAY].map((date) =>
      buildExpense({ date, supplier: LONGEST_NAME, amount: LARGEST_AMOUNT }),
    ),
  ],
};

for (const [language, colorScheme] of [
  ['en', 'light'],
  ['nb', 'dark'],
]) {
  const { languages, profile, signIn } = accountTexts[language];
  const { attachments } = attachmentTexts[language];
  const { common, fields } = commonTexts[language];
  const { expenses } = expenseTexts[language];
  const { sync } = syncTexts[language];

  const selectLanguage = async (app) => {
    await app.getByRole('radio', languages[language]).click();
    await expect(app.page.locator('html')).toHaveAttribute('lang', language);
  };

  test.describe(`language ${language}, ${colorScheme} mode`, () => {
    test.use({ colorScheme, viewport: { width: 320, height: 640 } });

    test('sign-in and profile setup are accessible', async ({ app, page }) => {
      const email = createEmail();
      await page.goto('/');
      await selectLanguage(app);
      await app.tapButton(signIn.sendCode);
      await checkScreen(app, 'sign-in with an error');

      await app.fillFields({ [signIn.email]: email });
      await app.tapButton(signIn.sendCode);
      await app.fillFields({ [signIn.code]: await readSignInCode(email) });
      await checkScreen(app, 'code entry');

      await app.tapButton(signIn.title);
      await app.tapButton(profile.continue);
      await checkScreen(app, 'profile setup with an error');
    });

    test.describe('signed in', () => {
      let landlord;

      test.beforeEach(async ({ app, signInWithBooks }) => {
        landlord = await signInWithBooks(BOOKS, '/settings');
        await selectLanguage(app);
      });

      test('every route is accessible when opened by its link', async ({ app, page }) => {
        test.slow();
        for (const [path] of ROUTE_CASES) {
          await page.goto(`/${path.replace(UUID_PATTERN, (id) => landlord.mapId(id))}`);
          await checkScreen(app, `/${path}`);
        }
      });

      test('errors, pickers, viewers and dialogs are accessible', async ({ app, page }) => {
        await page.goto('/expense');
        await app.tapButton(common.save);
        await expect(app.getField(fields.amount)).toHaveAttribute('aria-invalid', 'true');
        await checkScreen(app, 'form with errors');

        await app.tapButton(`${expenses.category}: ${common.choose}`);
        await expect(page.getByRole('dialog')).toBeVisible();
        await checkScreen(app, 'picker');
        await app.tapButton(common.close);

        for (const name of ['receipt.pdf', 'sideways.jpg']) {
          await app.chooseFiles(attachments.files, [getReceiptPath(name)]);
          await app.tapButton(attachments.open.replace('{{name}}', name));
          await expect(page.getByRole('dialog')).toBeVisible();
          await checkScreen(app, `viewer with ${name}`);
          await app.tapButton(common.close);
        }

        await app.setOffline(true);
        await expect(app.getText(sync.offline)).toBeVisible();
        await checkScreen(app, 'thumbnails and the offline bar');

        await app.getByRole('link', common.back).click();
        await expect(app.getText(common.discardTitle)).toBeVisible();
        await checkScreen(app, 'dialog');
      });
    });
  });
}
