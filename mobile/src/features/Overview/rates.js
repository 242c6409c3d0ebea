/** A status gets a warning when its rate is above `limit`, out of at least `minTotal` sends. */
export const WARNING_RULES = {
  bounced: { limit: 0.04, minTotal: 50 },
  complained: { limit: 0.001, minTotal: 1 },
};

const RATE_DIGITS = { delivered: 1, bounced: 1, complained: 2 };

export const RATED_STATUSES = Object.keys(RATE_DIGITS);

/**
 * A status's share of the total, rounded for showing. It reads as 0%, 100% or its warning's limit only
 * when it is exactly that: nearby it gets one more digit (4.04%), and nearer still a `sign` (>4.0%, <0.01%).
 * @returns {{ ratio: number, digits: number, sign: '' | '<' | '>' } | null} null for a total of 0
 */
export function rateOf(counts, status) {
  if (counts.total === 0) return null;
  const exact = counts[status] / counts.total;
  const stepsAt = (digits) => 100 * 10 ** digits;
  const [usual, finer] = [RATE_DIGITS[status], RATE_DIGITS[status] + 1].map((digits) => ({
    ratio: Math.round((counts[status] * stepsAt(digits)) / counts.total) / stepsAt(digits),
    digits,
    sign: '',
  }));
  const landmarks = [0, 1, WARNING_RULES[status]?.limit];
  const truthful = [usual, finer].find(({ ratio }) => ratio === exact || !landmarks.includes(ratio));
  if (truthful) return truthful;

  const step = 1 / stepsAt(finer.digits);
  if (finer.ratio === 0) return { ...finer, ratio: step, sign: '<' };
  if (finer.ratio === 1) return { ...finer, ratio: 1 - step, sign: '>' };
  return { ...usual, sign: exact > usual.ratio ? '>' : '<' };
}

export function breaksRule(counts, status) {
  const rule = WARNING_RULES[status];
  return Boolean(rule) && counts.total >= rule.minTotal && counts[status] / counts.total > rule.limit;
}

/**
 * One warning for each status that breaks its rule. It is about today where it can be, since that is
 * still happening; `wider` is then the month, if that breaks the rule too and holds more than today.
 * @param {{ today?: object, month?: object }} stats whichever have loaded
 * @returns {{ status: string, stats: object, wider?: object }[]}
 */
export function warningsOf({ today, month }) {
  return Object.keys(WARNING_RULES).flatMap((status) => {
    const [stats, wider] = [today, month].filter((counts) => counts && breaksRule(counts, status));
    return stats ? [{ status, stats, wider: wider?.total > stats.total ? wider : undefined }] : [];
  });
}

/**
 * The change from one period to the next, in whole percent. Only a complete stop is −100.
 * @returns {number | null} null with nothing to compare with
 */
export function changeOf({ current, previous }) {
  if (previous === 0) return null;
  return Math.max(current === 0 ? -100 : -99, Math.round((current * 100) / previous) - 100);
}
