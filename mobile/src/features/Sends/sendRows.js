import { isStatusAfter } from '@postlark/contract';

/** @typedef {{ items: object[], nextCursor: string | null }} Page */

/** Of two reports on one send, the one that is further along, whichever of them arrived last. */
export function laterReport(send, other) {
  if (!other) return send;
  if (send.status !== other.status) return isStatusAfter(other.status, send.status) ? other : send;
  return new Date(other.lastEventAt) > new Date(send.lastEventAt) ? other : send;
}

const fits = (send, { status, cause }) =>
  (status === 'all' || send.status === status) && (!cause || send.cause === cause);

/**
 * The pages' rows, with what was learned by opening some of them. One that has left the filter is dropped.
 * @param {Page[]} pages
 * @param {Record<string, object>} opened sends by id
 * @param {import('./sendFilterSlice').SendFilter} filter
 */
export const mergeRows = (pages, opened, filter) =>
  pages
    .flatMap(({ items }) => items)
    .map((send) => laterReport(send, opened[send.id]))
    .filter((send) => fits(send, filter));

function isListedAbove(send, other) {
  const lead = new Date(send.createdAt) - new Date(other.createdAt);
  return lead === 0 ? send.id > other.id : lead > 0;
}

const looksOf = (rows) => rows.map(({ id, status, cause }) => [id, status, cause]).join();

/**
 * What the reader would find at the top if the first page that they hold gave way to the latest.
 * @param {Page} held
 * @param {Page} latest
 * @returns {{ kind: 'new' | 'newAtLeast', count: number } | { kind: 'updated' } | null}
 */
export function findNews(held, latest, opened, filter) {
  const heldIds = new Set(held.items.map(({ id }) => id));
  // When rows leave the filter, old ones move up from the second page.
  const movedUp = (send) => held.nextCursor !== null && isListedAbove(held.items.at(-1), send);
  const isNew = (send) => !heldIds.has(send.id) && !movedUp(send);

  const before = mergeRows([held], opened, filter);
  const after = mergeRows([latest], opened, filter).filter((send) => !movedUp(send));
  const count = after.filter(isNew).length;
  if (count === 0) return looksOf(before) === looksOf(after) ? null : { kind: 'updated' };
  const mayGoOn = latest.nextCursor !== null && isNew(latest.items.at(-1));
  return { kind: mayGoOn ? 'newAtLeast' : 'new', count };
}
