// Everything that a Jest or Playwright test needs from the running backend. Tests share one
// backend, so each creates its own users and none clears the database.
export { auth, db } from '../../dev/firebaseAdmin.js';
export { seedRecords } from '../../dev/seed/seedBooks.js';
export { waitUntil } from '../../dev/waitUntil.js';
export { callAs } from './emulator/callables.js';
export { countDocumentsWith, listRecords, readDocument } from './emulator/documents.js';
export { answerAtProvider, readSigningLink, setEidBehavior } from './emulator/eid.js';
export { readMail, readSignInCode, setMailRejected } from './emulator/mailbox.js';
export { listPortalFilings, setTaxPortalMode } from './emulator/taxPortal.js';
export {
  createCustomToken,
  createEmail,
  createLandlord,
  createUser,
  exchangeCustomToken,
} from './emulator/users.js';
