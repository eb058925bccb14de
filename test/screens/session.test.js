import { act, screen } from '@testing-library/react-native';

import { USER } from '../support/doubles/memoryBackend.js';
import {
  advanceTime,
  closeApp,
  createScreenAdapters,
  fillField,
  pressButton,
  renderApp,
} from '../support/phone/renderApp.js';

describe('a sign-in request that gets no response', () => {
  beforeEach(async () => {
    const requestSignInCode = jest.fn().mockReturnValueOnce(new Promise(() => {}));
    await renderApp(
      '',
      createScreenAdapters({ isSignedIn: false, callables: { requestSignInCode } }),
    );
    await fillField('E-mail', 'kari@example.com');
    await pressButton('Send code');
  });

  test('shows a spinner until 15 seconds have passed', async () => {
    await advanceTime(14_999);
    expect(screen.getByRole('button', { name: 'Send code' })).toBeBusy();
  });

  test('shows an error after 15 seconds', async () => {
    await advanceTime(15_000);
    expect(screen.getByText('The server took too long to answer. Try again.')).toBeVisible();
  });

  test('can be retried', async () => {
    await advanceTime(15_000);
    await pressButton('Retry');
    expect(screen.getByText(/We sent a six-digit code to kari@example.com/)).toBeVisible();
  });
});

describe('a relaunch while Auth waits for the network', () => {
  const watchUser = jest.fn(() => () => {});
  const reportUser = (user) => act(async () => watchUser.mock.lastCall[0](user));

  beforeEach(async () => {
    const adapters = await renderApp('');
    await closeApp();
    await renderApp('', { ...adapters, auth: { watchUser } });
  });

  test("shows the last user's cached books", () => {
    expect(screen.getByText('Storgata 1')).toBeVisible();
  });

  test('keeps an open form when Auth confirms the user', async () => {
    await pressButton('Add expense');
    await fillField('Supplier', 'Maxbo');
    await reportUser({ ...USER });
    expect(screen.getByLabelText('Supplier')).toHaveDisplayValue('Maxbo');
  });

  test('returns to Sign in when Auth reports that the sign-in was revoked', async () => {
    await reportUser(null);
    expect(screen.getByText('Send code')).toBeVisible();
  });
});
