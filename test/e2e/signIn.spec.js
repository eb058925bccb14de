import { GOOGLE_TEST_ACCOUNT } from '../../dev/app/mockGoogleIdentity.js';
import { auth, createEmail, readSignInCode } from '../support/emulator.js';
import { expect, test } from './support/fixtures.js';

const requestCode = async (app, email) => {
  await app.page.goto('/');
  await app.fillFields({ 'E-mail': email });
  await app.tapButton('Send code');
};

test('check 1: a fresh account gets the profile setup, then an empty Houses list', async ({
  app,
}) => {
  await app.signIn(createEmail());

  await expect(app.getByRole('heading', 'Set up your profile')).toBeVisible();
  await expect(app.getField('Tax rate (%)')).toHaveValue('22');
  await app.fillFields({ Name: 'Kari Nordmann', 'Tax ID': '10915596784' });
  await app.tapButton('Continue');

  await expect(app.getText('Add your first house')).toBeVisible();
});

test('Google sign-in fills in the name', async ({ app, page }) => {
  await page.goto('/');
  await app.tapButton('Continue with Google');

  await expect(app.getField('Name')).toHaveValue(GOOGLE_TEST_ACCOUNT.name);
});

test('a wrong code is refused and creates no account', async ({ app }) => {
  const email = createEmail();
  await requestCode(app, email);
  await app.fillFields({ Code: (await readSignInCode(email)) === '000000' ? '111111' : '000000' });
  await app.tapButton('Sign in');

  await expect(app.getText('That code is not right')).toBeVisible();
  await expect(auth.getUserByEmail(email)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

test('a sign-in that takes over 15 seconds shows an error with Retry', async ({ app, page }) => {
  await page.clock.install();
  const stalledRequest = new Promise((resolve) =>
    page.route('**/requestSignInCode', resolve, { times: 1 }),
  );
  await requestCode(app, createEmail());
  await stalledRequest;
  await expect(app.getButton('Send code')).toHaveAttribute('aria-busy', 'true');

  await page.clock.fastForward(15_000);
  await expect(app.getText('The server took too long to answer')).toBeVisible();
  await app.tapButton('Retry');

  await expect(app.getField('Code')).toBeVisible();
});

test('a link opens its screen after the sign-in', async ({ app, signInWithBooks }) => {
  await signInWithBooks(undefined, '/finances?year=2025');

  await expect(app.getText('Nothing recorded for 2025')).toBeVisible();
});
