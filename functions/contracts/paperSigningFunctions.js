import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod/v3';

import { isContractActionAllowed } from '../../domain/contracts/signingStateMachine.js';
import { getToday } from '../../domain/days.js';
import { AppError } from '../../domain/errors.js';
import { dayField, idField } from '../../domain/schemas/fields.js';
import { defineCallable } from '../common/defineCallable.js';
import { assertRevision, loadOwnedRecord } from '../common/records.js';
import { runUserTransaction } from '../common/runUserTransaction.js';
import { createRevisionMetadata } from '../common/writeMetadata.js';

const undoSchema = z.object({ contractId: idField });
const markSchema = undoSchema.extend({ revision: z.number().int(), signedOn: dayField });

const markSignedOnPaper = async (scope, { contractId, revision, signedOn }) => {
  const { reference, record: contract } = await loadOwnedRecord(scope, 'contracts', contractId);
  const isRepeatedCall =
    contract.signingMethod === 'paper' &&
    contract.signedOn === signedOn &&
    contract.revision === revision + 1;
  if (isRepeatedCall) return;

  if (!isContractActionAllowed(contract, 'signOnPaper')) throw new AppError('contractNotDraft');
  assertRevision(contract, revision);
  scope.transaction.update(reference, {
    status: 'signed',
    signingMethod: 'paper',
    signedOn,
    ...createRevisionMetadata(contract),
  });
};

const undoSignedOnPaper = async (scope, { contractId }) => {
  const { reference, record: contract } = await loadOwnedRecord(scope, 'contracts', contractId);
  const isRepeatedCall = contract.status === 'draft';
  if (isRepeatedCall) return;

  if (!isContractActionAllowed(contract, 'undoPaperSigning')) {
    throw new AppError('notSignedOnPaper');
  }
  scope.transaction.update(reference, {
    status: 'draft',
    signingMethod: FieldValue.delete(),
    signedOn: FieldValue.delete(),
    ...createRevisionMetadata(contract),
  });
};

export const createPaperSigningFunctions = ({ db, clock }) => ({
  markSignedOnPaper: defineCallable({ schema: markSchema }, ({ input, userId }) => {
    if (input.signedOn > getToday(clock)) throw new AppError('signedOnInFuture');
    return runUserTransaction(db, userId, (scope) => markSignedOnPaper(scope, input));
  }),

  undoSignedOnPaper: defineCallable({ schema: undoSchema }, ({ input, userId }) =>
    runUserTransaction(db, userId, (scope) => undoSignedOnPaper(scope, input)),
  ),
});
