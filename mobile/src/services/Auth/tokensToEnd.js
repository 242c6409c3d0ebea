import { MINUTE_MS } from '@postlark/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { mayCallUnasked } from '../Query/connectivity';

// A list that cannot be stored is still worked off until the app closes.
const ignoreStorageFault = () => {};

/** Keeps each signed-out token, for no other use, until the server has ended it. */
export function createTokensToEnd({ api, tokenStore }) {
  const tokens = new Set();
  const loaded = tokenStore
    .loadTokensToEnd()
    .then((saved) => saved.forEach((token) => tokens.add(token)))
    .catch(ignoreStorageFault);
  const save = () => loaded.then(() => tokenStore.saveTokensToEnd([...tokens])).catch(ignoreStorageFault);

  async function end(token) {
    const isEnded = await api.signOut(token).then(
      () => true,
      (error) => error.status === 401,
    );
    if (isEnded && tokens.delete(token)) await save();
  }

  function retry() {
    if (mayCallUnasked()) tokens.forEach(end);
  }

  return {
    /** Resolves once the token is stored, without waiting for the server. */
    add(token) {
      tokens.add(token);
      end(token);
      return save();
    },

    /** @returns {() => void} stops trying */
    keepTrying() {
      loaded.then(retry);
      const timer = setInterval(retry, MINUTE_MS);
      const subscriptions = [onlineManager.subscribe(retry), focusManager.subscribe(retry)];
      return () => {
        clearInterval(timer);
        subscriptions.forEach((unsubscribe) => unsubscribe());
      };
    },
  };
}
