import { awaitRequest } from '../../src/adapters/firebase/request.js';

test.each([
  ['failed-precondition', 'invalidInput'],
  ['permission-denied', 'permissionDenied'],
  ['aborted', 'unavailable'],
  ['resource-exhausted', 'unavailable'],
  ['unauthenticated', 'unavailable'],
])("Firestore's error code %s becomes %s", async (code, expectedCode) => {
  await expect(awaitRequest(Promise.reject({ code }))).rejects.toMatchObject({
    code: expectedCode,
  });
});
