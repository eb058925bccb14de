import { createSlice, original } from '@reduxjs/toolkit';

import { normalizeBooks } from '../../domain/collections';
import { userChanged } from './sessionSlice';
import { engineUpdated } from './syncSlice';

const initialState = normalizeBooks({ profile: null });

/** The books in the shape that domain/ takes. A record that is not synced has a `syncState`. */
export const booksSlice = createSlice({
  name: 'books',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(userChanged, () => initialState)
      .addCase(engineUpdated, (state, { payload: { books } }) => {
        if (Object.keys(books).length === 0) return state;
        // Immer does not traverse a frozen list, which matters at 20,000 records.
        Object.values(books).forEach(Object.freeze);
        return { ...original(state), ...books };
      }),
});
