import { createSlice } from '@reduxjs/toolkit';

/** When each domain may next be checked, by its id. Kept here so that a countdown outlives its screen. */
export const domainCheckSlice = createSlice({
  name: 'domainCheck',
  initialState: {},
  reducers: {
    checkPutOff(nextChecks, { payload: { id, until } }) {
      nextChecks[id] = until;
    },
  },
  selectors: {
    selectNextCheckAt: (nextChecks, id) => nextChecks[id] ?? 0,
  },
});

export const { checkPutOff } = domainCheckSlice.actions;
export const { selectNextCheckAt } = domainCheckSlice.selectors;
