import { initializeApp } from 'firebase-admin/app';
import { onInit } from 'firebase-functions/v2/core';
import { setGlobalOptions } from 'firebase-functions/v2/options';

import { connectFirebase } from './adapters/firebase.js';
import { createSmtpMail } from './adapters/smtpMail.js';
import { createFunctions } from './createFunctions.js';
import { getPublicUrl, getSmtpSettings, SECRETS } from './settings.js';

// An idle instance already uses about 100 MiB of the default 256 MiB.
setGlobalOptions({ memory: '512MiB', secrets: SECRETS });

// Settings have values only at run time. An instance with an http URL serves no request.
onInit(getPublicUrl);

export default createFunctions({
  ...connectFirebase(initializeApp()),
  clock: { now: () => new Date() },
  mail: createSmtpMail(getSmtpSettings),
  getPublicUrl,
});
