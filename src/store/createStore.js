import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { booksSlice } from './booksSlice';
import { sessionSlice } from './sessionSlice';
import { syncSlice } from './syncSlice';

export const createStore = () =>
  configureStore({
    reducer: combineSlices(booksSlice, sessionSlice, syncSlice),
    // These development checks walk the whole state on every action, which large books make slow.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
