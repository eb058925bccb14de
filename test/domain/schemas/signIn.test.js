import { verifySignInCodeSchema } from '../../../domain/schemas/signIn.js';

test('a pasted address and code are normalised', () => {
  expect(verifySignInCodeSchema.parse({ email: ' Kari@Example.com', code: '012 345 ' })).toEqual({
    email: 'kari@example.com',
    code: '012345',
  });
});

test.each(['12345', '1234567', '12345a'])('the code %s is invalid', (code) => {
  const { error } = verifySignInCodeSchema.safeParse({ email: 'kari@example.com', code });
  expect(error.issues).toMatchObject([{ path: ['code'], message: 'codeInvalid' }]);
});
