import { createSlice } from '@reduxjs/toolkit';

/**
 * @typedef {{ unit: 'hour' | 'day' | 'month', start: string }} Period of the UTC calendar, from an ISO time
 *
 * @typedef {object} SendFilter
 * @property {string} status `all`, or a send's status
 * @property {string | null} cause
 * @property {Period | null} period null for all time
 * @property {string} search
 */

/** @type {SendFilter} */
export const NO_FILTER = { status: 'all', cause: null, period: null, search: '' };

export const sendFilterSlice = createSlice({
  name: 'sendFilter',
  // `replacements` tells the search field to drop its text, also what was typed and not yet searched for.
  initialState: { filter: NO_FILTER, replacements: 0 },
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
    filterReplaced: ({ replacements }, { payload }) => ({
      filter: { ...NO_FILTER, ...payload },
      replacements: replacements + 1,
    }),
  },
  selectors: {
    /** @returns {SendFilter} */
    selectSendFilter: ({ filter }) => filter,
    selectReplacements: ({ replacements }) => replacements,
  },
});

export const { statusChosen, causeChosen, periodChosen, searched, filterReplaced } = sendFilterSlice.actions;
export const { selectSendFilter, selectReplacements } = sendFilterSlice.selectors;
