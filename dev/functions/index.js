import { createFunctions } from '../../functions/createFunctions.js';
import { FUNCTIONS_URL } from '../environment.js';
import { auth, db } from '../firebaseAdmin.js';
import { eidSigning } from '../standIns/eid/adapter.js';
import { mailboxMail } from '../standIns/mailbox/adapter.js';
import { standInTaxPortal } from '../standIns/taxPortal/adapter.js';

export const devAdapters = {
  db,
  auth,
  clock: { now: () => new Date() },
  mail: mailboxMail,
  signing: eidSigning,
  taxPortal: standInTaxPortal,
  getPublicUrl: () => FUNCTIONS_URL,
};

export default createFunctions(devAdapters);
