import { DOMAIN_CHECK_INTERVAL_SECONDS } from '@postlark/contract';

export const VERIFICATION_TONES = { pending: 'warning', verified: 'good', failed: 'danger' };

const isVerified = ({ status }) => status === 'verified';

export const verifiedCount = ({ records }) => records.filter(isVerified).length;

export const outstandingFirst = (records) => [...records].sort((a, b) => isVerified(a) - isVerified(b));

/** A domain's state, or `slipping` for one that is still verified though a record has since gone wrong. */
export const conditionOf = (domain) =>
  domain.state === 'verified' && verifiedCount(domain) < domain.records.length ? 'slipping' : domain.state;

export const secondsUntilCheck = (nextCheckAt, now) =>
  Math.min(DOMAIN_CHECK_INTERVAL_SECONDS, Math.max(0, Math.ceil((nextCheckAt - now) / 1000)));
