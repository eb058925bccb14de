import { STAND_INS_URL } from '../environment.js';

/** Calls a JSON endpoint of the stand-ins server: POST when `body` is given, otherwise GET. */
export const requestStandIn = async (path, body, { signal } = {}) => {
  const response = await fetch(`${STAND_INS_URL}${path}`, {
    method: body === undefined ? 'GET' : 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
    signal,
  });
  if (!response.ok) throw new Error(`Stand-in ${path} responded with status ${response.status}`);
  return response.json();
};
