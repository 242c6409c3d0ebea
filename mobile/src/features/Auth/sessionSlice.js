import { createSlice } from '@reduxjs/toolkit';

/** Who is signed in. The token is kept apart, in secure storage and the API client. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'restoring', user: null },
  reducers: {
    signedIn: (_state, { payload: user }) => ({ status: 'signedIn', user }),
    signedOut: (_state, { payload }) => ({ status: payload?.expired ? 'expired' : 'signedOut', user: null }),
  },
  selectors: {
    selectSessionStatus: (session) => session.status,
    /** @returns {{ userId: string, email: string } | null} */
    selectUser: (session) => session.user,
  },
});

export const { signedIn, signedOut } = sessionSlice.actions;
export const { selectSessionStatus, selectUser } = sessionSlice.selectors;
