import AsyncStorage from '@react-native-async-storage/async-storage';
import { isValid } from 'date-fns/isValid';
import { parseJson } from '../../utils/json';
import { ANSWER_SCHEMAS } from '../Api/apiClient';

const PREFIX = 'cache/';
const MAX_ENTRIES = 60;

/** All that may reach the disk, by the first part of its query key. Of a paged one, the first page. */
const RESOURCES = new Map([
  ['account', { schema: ANSWER_SCHEMAS.getAccount }],
  ['usage', { schema: ANSWER_SCHEMAS.getUsage }],
  ['stats', { schema: ANSWER_SCHEMAS.getStats }],
  ['sends', { schema: ANSWER_SCHEMAS.listSends, paged: true }],
  ['sendCounts', { schema: ANSWER_SCHEMAS.getSendCounts }],
  ['domains', { schema: ANSWER_SCHEMAS.listDomains }],
  ['keys', { schema: ANSWER_SCHEMAS.listKeys }],
]);

function toEntry({ queryKey, meta, state }) {
  const resource = RESOURCES.get(queryKey[0]);
  if (!resource || !meta?.keepOffline) return null;
  const payload = resource.schema.safeParse(resource.paged ? state.data.pages?.[0] : state.data).data;
  return payload ? { queryKey, payload, fetchedAt: state.dataUpdatedAt } : null;
}

function fromEntry([storageKey, text]) {
  const { queryKey, payload, fetchedAt } = parseJson(text) ?? {};
  const resource = Array.isArray(queryKey) ? RESOURCES.get(queryKey[0]) : undefined;
  const data = resource?.schema.safeParse(payload).data;
  if (!data || !isValid(fetchedAt)) return null;
  return {
    storageKey,
    queryKey,
    fetchedAt,
    data: resource.paged ? { pages: [data], pageParams: [null] } : data,
  };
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
    // A further page leaves the first one, and so its time, as they were.
    if (query.state.fetchMeta?.fetchMore && !action.manual) return;
    const entry = toEntry(query);
    if (!entry) return;
    AsyncStorage.setItem(userPrefix(userId) + query.queryHash, JSON.stringify(entry)).catch(
      ignoreStorageFault,
    );
  });
}
