const KEY = 'dev/session';
const TO_END_KEY = 'dev/tokens-to-end';

/** @type {import('@postlark/mobile/src/services/Device/tokenStore').TokenStore} */
export const tokenStore = {
  load: async () => JSON.parse(localStorage.getItem(KEY)),
  save: async (session) => localStorage.setItem(KEY, JSON.stringify(session)),
  clear: async () => localStorage.removeItem(KEY),
  loadTokensToEnd: async () => JSON.parse(localStorage.getItem(TO_END_KEY)) ?? [],
  saveTokensToEnd: async (tokens) =>
    tokens.length > 0
      ? localStorage.setItem(TO_END_KEY, JSON.stringify(tokens))
      : localStorage.removeItem(TO_END_KEY),
};
