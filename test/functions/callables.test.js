import devFunctions from '../../dev/functions/index.js';
import { callAs, createUser } from '../support/emulator.js';
import { createServer } from './support/inProcess.js';

const PUBLIC_CALLABLE_NAMES = ['requestSignInCode', 'verifySignInCode'];

const protectedCallableNames = Object.keys(devFunctions).filter(
  (name) => devFunctions[name].__endpoint.callableTrigger && !PUBLIC_CALLABLE_NAMES.includes(name),
);

test.each(protectedCallableNames)('%s refuses a signed-out caller', async (name) => {
  await expect(createServer().callAs(null, name, {})).rejects.toMatchObject({ code: 'signedOut' });
});

test('invalid input names the field and its error code', async () => {
  const profile = { name: 'Kari', taxId: '10915596785', taxRate: 0.22 };
  await expect(callAs(await createUser(), 'createProfile', profile)).rejects.toMatchObject({
    status: 'INVALID_ARGUMENT',
    details: { code: 'invalidInput', field: 'taxId', fieldCode: 'taxIdInvalid' },
  });
});

test.each([[null], ['text'], [[]]])('the input %j is invalid', async (data) => {
  await expect(callAs(await createUser(), 'createProfile', data)).rejects.toMatchObject({
    code: 'invalidInput',
  });
});
