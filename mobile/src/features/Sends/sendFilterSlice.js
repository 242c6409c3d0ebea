import { createSlice } from '@reduxjs/toolkit';

/**
 * @typedef {object} SendFilter
 * @property {string} status `all`, or a send's status
 * @property {string | null} cause
 * @property {import('../Calendar/periods').Period | null} period null for all time
 * @property {string} search
 */

/** @type {SendFilter} */
export const NO_FILTER = { status: 'all', cause: null, period: null, search: '' };

export const isFiltered = ({ status, period, search }) => status !== 'all' || Boolean(period || search);

export const sendFilterSlice = createSlice({
  name: 'sendFilter',
  initialState: { filter: NO_FILTER, replacedAt: 0 },
  reducers: {
    statusChosen({ filter }, { payload: status }) {
      filter.status = status;
      filter.cause = null;
    },
    causeChosen({ filter }, { payload: cause }) {
      filter.cause = cause;
    },
    periodChosen({ filter }, { payload: period }) {
      filter.period = period;
    },
    searched({ filter }, { payload: text }) {
      filter.search = text.trim();
    },
    filterReplaced: {
      prepare: (parts) => ({ payload: { filter: { ...NO_FILTER, ...parts }, replacedAt: Date.now() } }),
      reducer: (_state, { payload }) => payload,
    },
  },
  selectors: {
    /** @returns {SendFilter} */
    selectSendFilter: ({ filter }) => filter,
    /** When the whole filter was last replaced, by the device's clock. The screen then starts afresh. */
    selectReplacedAt: ({ replacedAt }) => replacedAt,
  },
});

export const { statusChosen, causeChosen, periodChosen, searched, filterReplaced } = sendFilterSlice.actions;
export const { selectSendFilter, selectReplacedAt } = sendFilterSlice.selectors;
