import AsyncStorage from '@react-native-async-storage/async-storage';
import { isValid } from 'date-fns/isValid';
import { keyAttemptsSchema } from '../../features/Keys/keyAttempts';
import { parseJson } from '../../utils/json';
import { ANSWER_SCHEMAS } from '../Api/apiClient';

const PREFIX = 'cache/';
const MAX_ENTRIES = 60;

/** All that may reach the disk, by the first part of its query key. Of the sends, that is first pages. */
const SCHEMAS = new Map([
  ['account', ANSWER_SCHEMAS.getAccount],
  ['usage', ANSWER_SCHEMAS.getUsage],
  ['stats', ANSWER_SCHEMAS.getStats],
  ['sends', ANSWER_SCHEMAS.listSends],
  ['sendCounts', ANSWER_SCHEMAS.getSendCounts],
  ['domains', ANSWER_SCHEMAS.listDomains],
  ['keys', ANSWER_SCHEMAS.listKeys],
  ['keyAttempts', keyAttemptsSchema],
]);

function toEntry({ queryKey, meta, state }) {
  const schema = SCHEMAS.get(queryKey[0]);
  if (!schema || !meta?.keepOffline) return null;
  const payload = schema.safeParse(state.data).data;
  return payload ? { queryKey, payload, fetchedAt: state.dataUpdatedAt } : null;
}

function fromEntry([storageKey, text]) {
  const { queryKey, payload, fetchedAt } = parseJson(text) ?? {};
  const schema = Array.isArray(queryKey) ? SCHEMAS.get(queryKey[0]) : undefined;
  const data = schema?.safeParse(payload).data;
  if (!data || !isValid(fetchedAt)) return null;
  return { storageKey, queryKey, fetchedAt, data };
}

const userPrefix = (userId) => `${PREFIX}${userId}/`;
const keysUnder = async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

// A full or broken store costs the offline copy and nothing else.
const ignoreStorageFault = () => {};

/** Removes every entry but those named. */
export const wipeDiskCache = (spared = []) =>
  keysUnder(PREFIX)
    .then((keys) => AsyncStorage.multiRemove(keys.filter((key) => !spared.includes(key))))
    .catch(ignoreStorageFault);

/** Puts the user's newest sound entries in the query cache, and drops all others from the disk. */
export async function restoreDiskCache(queryClient, userId) {
  const stored = await keysUnder(userPrefix(userId))
    .then((keys) => AsyncStorage.multiGet(keys))
    .catch(ignoreStorageFault);
  const entries = (stored ?? [])
    .map(fromEntry)
    .filter(Boolean)
    .sort((a, b) => b.fetchedAt - a.fetchedAt)
    .slice(0, MAX_ENTRIES);

  for (const { queryKey, data, fetchedAt } of entries) {
    queryClient.setQueryData(queryKey, data, { updatedAt: fetchedAt });
  }
  // Stale whatever their times say, since the device's clock may have been moved.
  queryClient.invalidateQueries({ refetchType: 'none' });
  wipeDiskCache(entries.map(({ storageKey }) => storageKey));
}

/**
 * Writes each new answer of a query with `meta: { keepOffline: true }`.
 * @returns {() => void} stops writing
 */
export function mirrorToDisk(queryClient, userId) {
  return queryClient.getQueryCache().subscribe(({ query, action }) => {
    if (action?.type !== 'success') return;
    const entry = toEntry(query);
    if (!entry) return;
    AsyncStorage.setItem(userPrefix(userId) + query.queryHash, JSON.stringify(entry)).catch(
      ignoreStorageFault,
    );
  });
}
