// Each outcome takes a source of chance, and gives a status, the reply behind it, and how long it took.
import { HOUR_MS, MINUTE_MS } from '@postlark/contract';
import { GIVE_UP_AFTER_MS } from '../../../server/src/delivery/delivery-jobs.js';
import { pick, weighted } from './chance.js';

const REFUSALS = weighted([
  [12, '550 5.1.1 Recipient address rejected: user unknown'],
  [4, '552 5.2.2 The mailbox is over its quota'],
  [3, '550 5.2.1 This mailbox has been disabled'],
  [2, '550 5.1.2 The recipient’s domain has no mail server'],
  [2, '554 5.7.1 Message refused by the recipient’s policy'],
  [1, '550 5.7.26 Forwarded mail failed authentication'],
  [1, '552 5.3.4 The message is larger than this server accepts'],
]);
const STAFF_GONE = weighted([
  [5, '550 5.1.1 No such user in this directory'],
  [1, '550 5.2.1 This account has been closed'],
]);
const DEFERRALS = [
  '451 4.4.1 No answer from the recipient’s server',
  '451 4.3.2 The server is busy, try again later',
  '452 4.2.2 The mailbox is full for now',
];

const atOnce = (status, replies) => (chance) => ({
  status,
  reply: replies && pick(replies, chance),
  afterMs: 300 + Math.floor(chance() * 2500),
});

const either = (share, rare, usual) => (chance) => (chance() < share ? rare : usual)(chance);

export const delivered = atOnce('delivered');
export const bounced = atOnce('bounced', REFUSALS);
export const mostlyDelivered = either(0.011, bounced, delivered);
export const staffGone = atOnce('bounced', STAFF_GONE);
export const complained = (chance) => ({ status: 'complained', afterMs: Math.ceil(chance() * 9 * HOUR_MS) });
export const deferred = (chance) => ({
  status: 'queued',
  reply: pick(DEFERRALS, chance),
  afterMs: MINUTE_MS,
});
export const failed = (chance) => ({ ...deferred(chance), status: 'failed', afterMs: GIVE_UP_AFTER_MS });
