import { TEST_ALLOWANCE } from '@postlark/contract';
import { bookingHistory, buildHistory, shopHistory, trialHistory } from './histories.js';
import { LOGINS } from './logins.js';

/**
 * @typedef {object} Profile What one seeded account holds.
 * @property {{ email: string, password: string }} owner
 * @property {{ email: string, password: string }} [member]
 * @property {{ plan: string, monthlyQuota?: null }} [subscription]
 * @property {number} [testsUsed]
 * @property {{ name: string, permission: string, daysOld: number, replacedBy?: string }[]} keys one that was
 *   replaced is revoked, and made its successor's sends until then
 * @property {{ verified?: string, pending?: string, failed?: string }} domains
 * @property {(now: Date) => object[]} history
 */

const PRODUCTION_KEY = { name: 'production', permission: 'sending', daysOld: 100 };

/** @type {Profile[]} */
export const PROFILES = [
  {
    owner: LOGINS.paid,
    member: LOGINS.member,
    subscription: { plan: 'paid_tier_1' },
    keys: [
      { name: 'launch', permission: 'full', daysOld: 120, replacedBy: 'production' },
      { name: 'billing-worker', permission: 'sending', daysOld: 104 },
      { name: 'production', permission: 'sending', daysOld: 19 },
      { name: 'admin-scripts', permission: 'full', daysOld: 6 },
    ],
    domains: { verified: 'shop.example.com', pending: 'receipts.example.org', failed: 'outlet.example.net' },
    history: shopHistory,
  },
  {
    owner: LOGINS.highBounces,
    subscription: { plan: 'paid_tier_1' },
    keys: [PRODUCTION_KEY],
    domains: { verified: 'bookings.example.org' },
    history: bookingHistory,
  },
  {
    owner: LOGINS.unlimited,
    subscription: { plan: 'paid_tier_2', monthlyQuota: null },
    keys: [PRODUCTION_KEY],
    domains: { verified: 'builds.example.net' },
    history: buildHistory,
  },
  { owner: LOGINS.free, keys: [], domains: {}, history: () => [] },
  {
    owner: LOGINS.usedUp,
    testsUsed: TEST_ALLOWANCE.total,
    keys: [{ name: 'first-try', permission: 'full', daysOld: 4 }],
    domains: {},
    history: trialHistory,
  },
];
