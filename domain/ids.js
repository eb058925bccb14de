import { v5 as createNameBasedUuid } from 'uuid';

// Stored ids depend on this namespace, so it must never change.
const ID_NAMESPACE = '6b1f0d52-8c47-4e0b-9a35-2f7c41d9e8a6';

/** Returns the same UUID for the same parts on every device and on the server. */
export const deriveId = (...parts) => createNameBasedUuid(parts.join('/'), ID_NAMESPACE);
