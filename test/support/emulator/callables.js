import { FUNCTIONS_URL } from '../../../dev/environment.js';

/**
 * Calls a callable over HTTP as `user`, or signed out if `user` is null. A refusal rejects with an
 * Error that has the app's `code`, all `details` and the protocol's `status`.
 */
export const callAs = async (user, name, data = {}) => {
  const response = await fetch(`${FUNCTIONS_URL}/${name}`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(user && { authorization: `Bearer ${user.idToken}` }),
    },
    body: JSON.stringify({ data }),
  });
  if (!response.headers.get('content-type')?.includes('json')) {
    throw new Error(`${name} responded with status ${response.status}: ${await response.text()}`);
  }
  const { result, error } = await response.json();
  if (error) throw Object.assign(new Error(error.message), error, { code: error.details?.code });
  return result;
};
