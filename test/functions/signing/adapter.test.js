import { eidSigning } from '../../../dev/standIns/eid/adapter.js';
import { answerAtProvider } from '../../support/emulator/eid.js';
import { describeSigningAdapter } from '../../support/signingAdapterContract.js';

describeSigningAdapter('the e-ID stand-in', {
  signing: eidSigning,
  sign: (url) => answerAtProvider(url, 'signed'),
  decline: (url) => answerAtProvider(url, 'rejected'),
});
