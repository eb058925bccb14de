import pLimit from 'p-limit';

import { getToday } from '../../domain/days';
import { selectUser, todayChanged, userChanged } from '../store/sessionSlice';
import { connectivityChanged, selectIsOnline } from '../store/syncSlice';
import { createDeviceData } from '../sync/deviceData';

const LAST_USER_KEY = 'lastUserId';
const TODAY_CHECK_INTERVAL_MS = 60_000;

/** Keeps the store in step with the signed-in user, the connection and the date. */
export const createSessionService = ({ adapters, store, sync }) => {
  const { appFiles, auth, clock, connectivity, keyValueStore } = adapters;
  const runExclusively = pLimit(1);

  // The id is stored, so this also runs when a sign-in is revoked while the app is closed.
  const clearPreviousUser = async (userId) => {
    const [lastUserId] = await keyValueStore.getMany([LAST_USER_KEY]);
    if (lastUserId === userId) return;
    if (lastUserId) await createDeviceData(adapters, lastUserId).clearSyncedData();
    await keyValueStore.setMany([[LAST_USER_KEY, userId]]);
  };

  const openBooks = () =>
    runExclusively(async () => {
      const user = selectUser(store.getState());
      await clearPreviousUser(user?.id ?? '').catch(console.warn);
      if (user && user === selectUser(store.getState())) await sync.start(user.id);
    });

  const handleUser = (user) => {
    sync.stop();
    store.dispatch(userChanged(user));
    openBooks();
    // This fails without a connection, and then runs again at the next start.
    if (user) appFiles.keepForOfflineUse().catch(() => {});
  };

  const handleConnectivity = (isOnline) => {
    if (isOnline === selectIsOnline(store.getState())) return;
    store.dispatch(connectivityChanged(isOnline));
    if (isOnline) sync.retryNow();
  };

  const updateToday = () => store.dispatch(todayChanged(getToday(clock)));

  const start = () => {
    updateToday();
    const todayTimer = setInterval(updateToday, TODAY_CHECK_INTERVAL_MS);
    const unsubscribers = [
      connectivity.watchIsOnline(handleConnectivity),
      auth.watchUser(handleUser),
    ];
    return () => {
      clearInterval(todayTimer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      sync.stop();
    };
  };

  return { start, openBooks };
};
