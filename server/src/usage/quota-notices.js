import { QUOTA_WARNING_PERCENT } from '@postlark/contract';

const number = (count) => count.toLocaleString('en');

function noticeAt(percent, { limit, used, resetsAt }) {
  const allowance = resetsAt ? 'monthly quota' : 'test allowance';
  const until = resetsAt
    ? `until it resets on ${resetsAt.toUTCString()}, or you upgrade`
    : 'until you upgrade';
  return {
    subject: `You have used ${percent}% of your Postlark ${allowance}`,
    paragraphs: [
      `Your account has sent ${number(used)} of the ${number(limit)} emails in its ${allowance}.`,
      `${used < limit ? 'Once it is used up, all mail is refused' : 'All mail is being refused'} ${until}.`,
      'You can see your usage and change your plan in the Postlark app.',
    ],
  };
}

/**
 * The warnings that `added` more sends call for. Usage only grows within a quota's period, so each
 * mark is crossed once, and nothing needs remembering.
 * @param {import('./quota.js').Quota} quota as it stood before them
 */
export function quotaNotices(quota, added) {
  if (quota.limit === null) return [];
  const after = { ...quota, used: quota.used + added };
  const reaches = ({ used, limit }, percent) => used * 100 >= limit * percent;
  return [QUOTA_WARNING_PERCENT, 100]
    .filter((percent) => !reaches(quota, percent) && reaches(after, percent))
    .map((percent) => noticeAt(percent, after));
}
