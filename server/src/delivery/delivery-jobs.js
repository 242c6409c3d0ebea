import { DAY_MS, MINUTE_MS } from '@postlark/contract';

const FIRST_RETRY_MS = 5000;
// Leaves room, within 15 minutes, for the attempt itself and the queue's poll.
const LONGEST_RETRY_MS = 14 * MINUTE_MS;
export const GIVE_UP_AFTER_MS = DAY_MS;

// A job has its send's id, so a send can never have two.
const jobFor = (sendId, data) => ({ id: sendId, priority: data.priority, data });

/**
 * Priority falls with the log of the account's backlog, so that a bulk run can't hold up others' mail.
 * @param {number} [size] the length of the stored content, so that a worker can make room before loading it
 */
export const firstJob = (sendId, backlog, size) =>
  jobFor(sendId, { priority: -Math.floor(Math.log2(backlog + 1)), tries: 0, size });

/** The job after a deferral. The wait doubles each time, and the last one ends at the 24-hour mark. */
export function retryJob({ id, data }, ageMs) {
  const waitMs = Math.min(FIRST_RETRY_MS * 2 ** data.tries, LONGEST_RETRY_MS, GIVE_UP_AFTER_MS - ageMs);
  return {
    ...jobFor(id, { ...data, tries: data.tries + 1 }),
    startAfter: `${Math.ceil(waitMs / 1000)} seconds`,
  };
}
