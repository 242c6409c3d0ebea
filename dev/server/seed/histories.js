// Each history takes the present moment, and gives an account's sends up to it.
import {
  addMs,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  startOfUtcDay,
  startOfUtcHour,
  startOfUtcMonth,
  TEST_ALLOWANCE,
} from '@postlark/contract';
import { LOGINS } from './logins.js';
import { bounced, complained, deferred, delivered, failed, mostlyDelivered, staffGone } from './outcomes.js';
import { spread } from './rhythm.js';
import { bookingMail, buildMail, invitationMail, shopMail, testMailTo } from './sample-mail.js';

/** The start of the UTC day that many days before today. */
export const daysAgo = (days, now) => addMs(startOfUtcDay(now), -days * DAY_MS);

const between = (since, until) => ({ since, through: addMs(until, -1) });
const pastDays = (first, last, now) => between(daysAgo(first, now), daysAgo(last - 1, now));
const pastMonth = (back, now) => between(startOfUtcMonth(now, -back), startOfUtcMonth(now, 1 - back));
const thisMonth = (now) => ({ since: startOfUtcMonth(now), through: now });
const todayFrom = (moment, now) => ({ since: new Date(Math.max(moment, startOfUtcDay(now))), through: now });

const batch = (name, count, period, mail, outcome) =>
  spread({ name, count, ...period }).map(({ chance, ...moment }) => ({
    ...moment,
    ...mail(chance),
    ...outcome(chance),
  }));

// Early in the month each day holds more of the 8,500, so a spike must be larger to stand out.
function bounceSpike(now) {
  const count = Math.max(30, Math.round(600 / now.getUTCDate()));
  const period = todayFrom(startOfUtcHour(now) - 2 * HOUR_MS, now);
  return [
    ...batch('stale invitations', count, period, invitationMail, staffGone),
    ...batch('invitations', 25, period, invitationMail, delivered),
  ];
}

export function shopHistory(now) {
  const troubles = [
    ...bounceSpike(now),
    ...batch('complaints', 3, pastDays(7, 1, now), shopMail, complained),
    ...batch('old complaints', 5, pastDays(58, 8, now), shopMail, complained),
    ...batch('failures', 45, pastDays(58, 2, now), shopMail, failed),
    ...batch('deferrals', 3, todayFrom(now - 2 * MINUTE_MS, now), shopMail, deferred),
  ];
  const alreadyThisMonth = troubles.filter(({ createdAt }) => createdAt >= startOfUtcMonth(now)).length;
  return [
    ...batch('shop', 7600, pastMonth(2, now), shopMail, mostlyDelivered),
    ...batch('shop', 9300, pastMonth(1, now), shopMail, mostlyDelivered),
    ...batch('shop', 8500 - alreadyThisMonth, thisMonth(now), shopMail, mostlyDelivered),
    ...troubles,
  ];
}

export const bookingHistory = (now) => [
  ...batch('bookings', 340, pastMonth(1, now), bookingMail, mostlyDelivered),
  ...batch('bookings', 188, thisMonth(now), bookingMail, delivered),
  ...batch('mistyped bookings', 12, thisMonth(now), bookingMail, bounced),
];

export function buildHistory(now) {
  const period = { since: daysAgo(40, now), through: now };
  const count = Math.round((60 * (now - period.since)) / DAY_MS);
  return batch('builds', count, period, buildMail, delivered);
}

export const trialHistory = (now) =>
  [3, 2].flatMap((day) =>
    batch(
      'tests',
      TEST_ALLOWANCE.perDay,
      pastDays(day, day, now),
      testMailTo(LOGINS.usedUp.email),
      delivered,
    ),
  );
