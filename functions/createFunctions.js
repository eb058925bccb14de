import { createCascadeFunctions } from './cascade/cascadeFunctions.js';
import { createPaperSigningFunctions } from './contracts/paperSigningFunctions.js';
import { createDeletionFunctions } from './deletion/deletionFunctions.js';
import { createFileFunctions } from './files/fileFunctions.js';
import { createHouseFunctions } from './houses/houseFunctions.js';
import { createProfileFunctions } from './profiles/profileFunctions.js';
import { createRecurringFunctions } from './recurring/recurringFunctions.js';
import { createRestoreFunctions } from './restore/restoreFunctions.js';
import { createSignInFunctions } from './signIn/signInFunctions.js';
import { createSigningFunctions } from './signing/signingFunctions.js';
import { createTaxFunctions } from './tax/taxFunctions.js';

const AREA_FACTORIES = [
  createSignInFunctions,
  createProfileFunctions,
  createHouseFunctions,
  createDeletionFunctions,
  createRestoreFunctions,
  createRecurringFunctions,
  createPaperSigningFunctions,
  createSigningFunctions,
  createFileFunctions,
  createCascadeFunctions,
  createTaxFunctions,
];

/**
 * Returns every Cloud Function by name.
 * `adapters` is `{ db, auth, clock, mail, getPublicUrl, signing?, taxPortal? }`.
 */
export const createFunctions = (adapters) =>
  Object.assign({}, ...AREA_FACTORIES.map((createAreaFunctions) => createAreaFunctions(adapters)));
