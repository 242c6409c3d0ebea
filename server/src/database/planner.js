// PostgreSQL plans by statistics that lag behind a new account or a sudden backlog. Expecting a few rows,
// it then gathers and sorts a million, where walking an index would stop at fifty.

const turnOff =
  (...features) =>
  (client) =>
    client.query(features.map((feature) => `SET ${feature} = off`).join('; '));

/** A pg pool's `onConnect`. Only a search needs a bitmap scan, and turns it on for itself. */
export const preferIndexWalks = turnOff('jit', 'enable_bitmapscan');

/** The same for pg-boss, whose fetch could also pick its unordered index and sort that. */
export const preferFetchOrder = turnOff('jit', 'enable_bitmapscan', 'enable_sort');
