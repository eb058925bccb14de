import { AppError } from '../../domain/errors.js';
import { deriveId } from '../../domain/ids.js';
import { profileSchema } from '../../domain/schemas/profile.js';
import { createAccountDocument, getAccountReference } from '../common/accounts.js';
import { defineCallable } from '../common/defineCallable.js';
import { ignoreMissingUser } from '../common/ignoreMissingUser.js';
import { runUserTransaction } from '../common/runUserTransaction.js';
import { createInitialMetadata } from '../common/writeMetadata.js';

export const createProfileFunctions = ({ db, auth, clock }) => ({
  createProfile: defineCallable({ schema: profileSchema }, ({ input, userId }) =>
    runUserTransaction(db, userId, async ({ transaction }) => {
      const account = await transaction.get(getAccountReference(db, userId));
      // An ID token stays valid for up to an hour after its user is deleted.
      const user = await auth.getUser(userId).catch(ignoreMissingUser);
      if (!user || account.get('isDeleting')) throw new AppError('accountDeleted');
      if (!user.emailVerified) throw new AppError('emailNotVerified');

      const id = deriveId('profile', userId);
      if (!account.exists) {
        transaction.create(account.ref, createAccountDocument(userId));
        transaction.create(db.collection('profiles').doc(id), {
          ...input,
          createdAt: clock.now().toISOString(),
          ...createInitialMetadata(userId),
        });
      }
      return { id };
    }),
  ),
});
