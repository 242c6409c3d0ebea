const NOW = '2027-01-20T14:32:00.000Z';
const EARLIER = '2027-01-04T09:00:00.000Z';
const RENEWAL = '2027-02-04T09:00:00.000Z';

const id = (serial) => `00000000-0000-4000-8000-${String(serial).padStart(12, '0')}`;

export const session = {
  userId: id(1),
  email: 'ops@example.com',
  accessToken: 'fake-access-token',
  expiresAt: RENEWAL,
};

export const account = {
  id: id(2),
  email: session.email,
  role: 'owner',
  verifiedAddress: session.email,
  testSender: 'test@postlark.test',
  plan: 'paid_tier_1',
  monthlyQuota: 10_000,
  testTotalUsed: 0,
  testTodayUsed: 0,
  renewsAt: RENEWAL,
  supportEmail: 'support@postlark.test',
};

export const entitlement = {
  productId: 'postlark.starter.monthly',
  active: true,
  expiresAt: RENEWAL,
  purchasesAvailable: true,
};

const send = (serial, fields) => ({
  id: id(serial),
  from: 'hello@example.com',
  cause: null,
  smtpCode: null,
  bounceReason: null,
  createdAt: NOW,
  lastEventAt: NOW,
  ...fields,
});

export const sends = [
  send(4, { to: 'team@example.net', subject: 'Reset your password', status: 'delivered' }),
  send(3, {
    to: 'billing@example.org',
    subject: 'Your receipt',
    status: 'bounced',
    cause: 'no_such_mailbox',
    smtpCode: '5.1.1',
    bounceReason: '550 5.1.1 User unknown',
  }),
];

const statusCounts = { queued: 0, delivered: 1, bounced: 1, complained: 0, failed: 0 };
const totals = { ...statusCounts, total: sends.length };

export const sendCounts = {
  ...statusCounts,
  all: sends.length,
  causes: { bounced: [{ cause: 'no_such_mailbox', count: 1 }], failed: [] },
};

export const stats = {
  today: { ...totals, period: 'today', series: [{ ...totals, start: '2027-01-20T14:00:00.000Z' }] },
  month: { ...totals, period: 'month', series: [{ ...totals, start: '2027-01-20T00:00:00.000Z' }] },
};

export const usage = {
  sentToday: sends.length,
  sentMonth: sends.length,
  monthlyQuota: account.monthlyQuota,
  quotaUsed: sends.length,
  periodStart: '2027-01-01',
  resetsAt: '2027-02-01T00:00:00.000Z',
  fetchedAt: NOW,
  hasSent: true,
  comparisons: { today: { current: 0, previous: 0 }, month: { current: 0, previous: 0 } },
  pace: null,
  waiting: null,
  refused: null,
};

export const domain = {
  id: id(5),
  name: 'example.com',
  state: 'verified',
  createdAt: EARLIER,
  lastCheckedAt: NOW,
  records: [
    {
      purpose: 'spf',
      type: 'TXT',
      host: 'send.example.com',
      value: 'v=spf1 include:spf.postlark.test ~all',
      priority: null,
      status: 'verified',
      problem: null,
    },
  ],
};

export const secret = 'sk_live_'.padEnd(57, 'EXAMPLE');

export const key = {
  id: id(6),
  name: 'production',
  prefix: secret.slice(0, 12),
  permission: 'full',
  createdAt: EARLIER,
  lastUsedAt: NOW,
  revokedAt: null,
};

export const revokedKey = { ...key, revokedAt: NOW };
