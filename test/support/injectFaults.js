import { AppError } from '../../domain/errors.js';

const NEVER_SETTLES = new Promise(() => {});

const wrapMethods = (adapter, wrapMethod) =>
  Object.fromEntries(
    Object.entries(adapter).map(([name, value]) => [
      name,
      typeof value === 'function' ? wrapMethod(value) : value,
    ]),
  );

/**
 * Wraps the adapters for one run of the app. Requests fail while `connectivity` is offline, and
 * lose their response when `shouldLoseResponse()` is true. Once `signal` aborts, no call starts or
 * returns, as when the operating system kills the app.
 */
export const injectFaults = (adapters, { signal, shouldLoseResponse }) => {
  const { connectivity, database } = adapters;

  const wrapCall =
    (method) =>
    async (...args) => {
      if (signal.aborted) return NEVER_SETTLES;
      return method(...args).finally(() => signal.aborted && NEVER_SETTLES);
    };

  const wrapRequest = (method) =>
    wrapCall(async (...args) => {
      if (!connectivity.isOnline) throw new AppError('unavailable');
      const response = await method(...args);
      if (!connectivity.isOnline || shouldLoseResponse()) throw new AppError('unavailable');
      return response;
    });

  return {
    ...adapters,
    keyValueStore: wrapMethods(adapters.keyValueStore, wrapCall),
    deviceFiles: wrapMethods(adapters.deviceFiles, wrapCall),
    functions: wrapMethods(adapters.functions, wrapRequest),
    mediaStore: wrapMethods(adapters.mediaStore, wrapRequest),
    database: {
      ...wrapMethods(database, wrapRequest),
      watchNewestCursor: (target, onCursor) =>
        database.watchNewestCursor(target, (cursor) => connectivity.isOnline && onCursor(cursor)),
    },
  };
};
