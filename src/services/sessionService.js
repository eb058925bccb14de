import pLimit from 'p-limit';

import { getToday } from '../../domain/days';
import {
  selectIsRestoringSession,
  selectUser,
  todayChanged,
  userChanged,
} from '../store/sessionSlice';
import { connectivityChanged, selectIsOnline } from '../store/syncSlice';
import { createDeviceData } from '../sync/deviceData';
import { parseJsonOrNull } from '../sync/userStorage';

const LAST_USER_KEY = 'lastUser';
const TODAY_CHECK_INTERVAL_MS = 60_000;

/** Keeps the store in step with the signed-in user, the connection and the date. */
export const createSessionService = ({ adapters, store, sync }) => {
  const { appFiles, auth, clock, connectivity, keyValueStore } = adapters;
  const runExclusively = pLimit(1);

  const readLastUser = async () => {
    const [text] = await keyValueStore.getMany([LAST_USER_KEY]);
    return parseJsonOrNull(text);
  };

  // The user is stored, so this also runs when a sign-in is revoked while the app is closed.
  const clearPreviousUser = async (user) => {
    const lastUser = await readLastUser();
    if (lastUser?.id === user?.id) return;
    if (lastUser) await createDeviceData(adapters, lastUser.id).clearSyncedData();
    await keyValueStore.setMany([[LAST_USER_KEY, JSON.stringify(user)]]);
  };

  const openBooks = () =>
    runExclusively(async () => {
      const user = selectUser(store.getState());
      await clearPreviousUser(user).catch(console.warn);
      if (user && user === selectUser(store.getState())) await sync.start(user.id);
    });

  const handleUser = (user) => {
    if (user && user.id === selectUser(store.getState())?.id) return;
    sync.stop();
    store.dispatch(userChanged(user));
    openBooks();
    // This fails without a connection, and then runs again at the next start.
    if (user) appFiles.keepForOfflineUse().catch(() => {});
  };

  // Auth reports a stored sign-in only after a request, which takes up to 60 s on a weak signal.
  const restoreLastUser = async () => {
    const lastUser = await readLastUser();
    if (lastUser && selectIsRestoringSession(store.getState())) handleUser(lastUser);
  };

  const handleConnectivity = (isOnline) => {
    if (isOnline === selectIsOnline(store.getState())) return;
    store.dispatch(connectivityChanged(isOnline));
    if (isOnline) sync.retryNow();
  };

  const updateToday = () => store.dispatch(todayChanged(getToday(clock)));

  const start = () => {
    updateToday();
    restoreLastUser().catch(console.warn);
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
