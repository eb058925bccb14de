import { AppError } from '../../domain/errors';
import { selectIsOnline } from '../store/syncSlice';

export const createServerService = ({ adapters: { functions }, store, sync }) => {
  const assertOnline = () => {
    if (!selectIsOnline(store.getState())) throw new AppError('offline');
  };

  /** Calls a Cloud Function, and resolves once the books show its writes to `changedCollections`. */
  const call = async (name, input, changedCollections = []) => {
    assertOnline();
    const result = await functions.call(name, input);
    // The call has succeeded. If this pull fails, the listeners request it again.
    if (changedCollections.length > 0) await sync.refresh(changedCollections).catch(console.warn);
    return result;
  };

  return { assertOnline, call };
};
