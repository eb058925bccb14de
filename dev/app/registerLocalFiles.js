import { getOrigin, PROJECT_ID } from '../settings';

// The Firestore emulator treats the token "owner" as the Admin SDK.
const markFileReady = async (ports, fileKey) => {
  const path = `projects/${PROJECT_ID}/databases/(default)/documents/files/${fileKey}`;
  const url = `${getOrigin(ports.firestore)}/v1/${path}?updateMask.fieldPaths=isReady`;
  const response = await fetch(url, {
    method: 'PATCH',
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify({ fields: { isReady: { booleanValue: true } } }),
  });
  if (!response.ok) throw new Error(`PATCH ${path} returned status ${response.status}`);
};

/** The rules accept an attachment only if `files/{fileKey}` is ready, so `put` also writes that. */
export const registerLocalFiles = (localMediaStore, { functions, ports }) => ({
  ...localMediaStore,
  put: async (fileKey, bytes, mime, onProgress) => {
    await functions.call('reserveFile', { fileKey, mime, sizeBytes: bytes.length });
    await localMediaStore.put(fileKey, bytes, mime, onProgress);
    await markFileReady(ports, fileKey);
  },
});
