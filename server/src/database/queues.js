const TEN_YEARS_IN_MINUTES = 10 * 365 * 24 * 60;

// pg-boss would otherwise drop a job after two failures, or after two weeks with the server off.
const NEVER_GIVE_UP = { retryLimit: 2 ** 31 - 1, retentionMinutes: TEN_YEARS_IN_MINUTES };

/** pg-boss's queues. A job whose process died is taken up again after `expireInSeconds`. */
export const QUEUES = {
  deliveries: { name: 'deliveries', expireInSeconds: 40, retryDelay: 1, ...NEVER_GIVE_UP },
  notices: { name: 'notices', expireInSeconds: 120, retryDelay: 5, retryBackoff: true, retryLimit: 13 },
  links: { name: 'links', expireInSeconds: 120, retryDelay: 2, retryBackoff: true, retryLimit: 11 },
  deletedAccounts: { name: 'deleted-accounts', expireInSeconds: 60, retryDelay: 5, ...NEVER_GIVE_UP },
  removedDomains: { name: 'removed-domains', expireInSeconds: 300, retryDelay: 5, ...NEVER_GIVE_UP },
};
