export const GOOGLE_TEST_ACCOUNT = {
  sub: 'google-test-account',
  email: 'per@example.com',
  email_verified: true,
  name: 'Per Nordmann',
};

// The Auth emulator accepts the claims as JSON in place of a signed token.
export const mockGoogleIdentity = {
  requestIdToken: async () => JSON.stringify(GOOGLE_TEST_ACCOUNT),
};
