import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { isRestoring: true, user: null, today: null },
  reducers: {
    userChanged: (state, { payload: user }) => ({ ...state, isRestoring: false, user }),
    todayChanged: (state, { payload: today }) => {
      state.today = today;
    },
  },
  selectors: {
    selectIsRestoringSession: (state) => state.isRestoring,
    selectUser: (state) => state.user,
    selectToday: (state) => state.today,
  },
});

export const { userChanged, todayChanged } = sessionSlice.actions;
export const { selectIsRestoringSession, selectUser, selectToday } = sessionSlice.selectors;
