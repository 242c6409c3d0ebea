import { addMs, utcSpan } from '@postlark/contract';

/** Each send is counted once in each of these, coarsest first. */
export const ROLLUP_UNITS = ['month', 'day', 'hour'];

const ALL_TIME = { since: new Date('2000-01-01T00:00:00Z'), until: new Date('9000-01-01T00:00:00Z') };

function cover(since, until, [unit, ...finerUnits]) {
  if (since >= until) return [];
  if (finerUnits.length === 0) return [{ unit, since, until }];
  const first = utcSpan(unit, addMs(since, -1)).until;
  const last = utcSpan(unit, until).since;
  if (first >= last) return cover(since, until, finerUnits);
  return [
    ...cover(since, first, finerUnits),
    { unit, since: first, until: last },
    ...cover(last, until, finerUnits),
  ];
}

/**
 * Covers a period with as few rollup rows as can be: whole months, then days and hours at its edges.
 * @param {{ since?: Date, until?: Date }} period whole hours; a missing bound is open
 * @returns {{ unit: string, since: Date, until: Date }[]}
 */
export const rollupRanges = ({ since, until }) =>
  cover(
    since > ALL_TIME.since ? since : ALL_TIME.since,
    until < ALL_TIME.until ? until : ALL_TIME.until,
    ROLLUP_UNITS,
  );
