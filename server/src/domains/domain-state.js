import { HOUR_MS } from '@postlark/contract';
import { PURPOSES } from './dns-records.js';

const GRACE_MS = 72 * HOUR_MS;

const CHECK_INTERVAL_MS = { pending: HOUR_MS / 12, verified: HOUR_MS, failed: HOUR_MS };

export const nextCheckAfter = (now, state) => new Date(now.getTime() + CHECK_INTERVAL_MS[state]);

function stateAfter({ state, createdAt, dkimLostAt }, found, now) {
  if (PURPOSES.every((purpose) => found[purpose]?.problem === null)) return 'verified';
  const isOverdue =
    state === 'verified'
      ? found.dkim?.problem && now - dkimLostAt >= GRACE_MS
      : PURPOSES.some((purpose) => found[purpose]?.problem) && now - createdAt >= GRACE_MS;
  return isOverdue ? 'failed' : state;
}

/**
 * What a check changes in a domain. Only what DNS answered just now counts, so a resolver's failure neither
 * verifies nor fails anything.
 * @param {import('./dns-survey.js').Findings} found
 */
export function changesAfterCheck(domain, found, now) {
  let { dkimLostAt } = domain;
  if (found.dkim) dkimLostAt = found.dkim.problem ? (dkimLostAt ?? now) : null;
  const state = stateAfter({ ...domain, dkimLostAt }, found, now);
  return {
    state,
    dkimLostAt,
    findings: { ...domain.findings, ...found },
    lastCheckedAt: Object.keys(found).length > 0 ? now : domain.lastCheckedAt,
    nextCheckAt: nextCheckAfter(now, state),
  };
}
