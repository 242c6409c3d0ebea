import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

/**
 * Keeps the session, with its access token, between runs.
 * @typedef {object} TokenStore
 * @property {() => Promise<object | null>} load
 * @property {(session: object) => Promise<void>} save
 * @property {() => Promise<void>} clear removes the session
 * @property {() => Promise<string[]>} loadTokensToEnd signed-out tokens that the server has yet to hear of
 * @property {(tokens: string[]) => Promise<void>} saveTokensToEnd
 */

const SESSION_KEY = 'session';
const TO_END_KEY = 'tokens-to-end';
const KEYCHAIN = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

// The iOS keychain outlives the app and AsyncStorage does not: a session with no mark is an earlier install's.
const MARK_KEY = 'session-saved';

/** @type {TokenStore} */
export const tokenStore = {
  async load() {
    if (await AsyncStorage.getItem(MARK_KEY)) {
      return JSON.parse(await SecureStore.getItemAsync(SESSION_KEY, KEYCHAIN));
    }
    await tokenStore.clear();
    return null;
  },
  async save(session) {
    await SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), KEYCHAIN);
    await AsyncStorage.setItem(MARK_KEY, 'true');
  },
  async clear() {
    await Promise.all([
      AsyncStorage.removeItem(MARK_KEY),
      SecureStore.deleteItemAsync(SESSION_KEY, KEYCHAIN),
    ]);
  },
  loadTokensToEnd: async () => JSON.parse(await SecureStore.getItemAsync(TO_END_KEY, KEYCHAIN)) ?? [],
  saveTokensToEnd: (tokens) => SecureStore.setItemAsync(TO_END_KEY, JSON.stringify(tokens), KEYCHAIN),
};
