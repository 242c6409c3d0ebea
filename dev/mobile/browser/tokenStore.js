const KEY = 'dev/session';

/** @type {import('@postlark/mobile/src/services/Device/tokenStore').TokenStore} */
export const tokenStore = {
  load: async () => JSON.parse(localStorage.getItem(KEY)),
  save: async (session) => localStorage.setItem(KEY, JSON.stringify(session)),
  clear: async () => localStorage.removeItem(KEY),
};
