/**
 * Each rule takes what DNS holds at a record's host, and judges it as a receiving mail server would.
 * @typedef {'missing' | 'mismatch' | 'duplicate' | null} Problem
 */

// RFC 7208, section 12. One term outside it spoils the whole record.
const SPF_TERM = /^([+?~-]?(all|(include|exists|ip4|ip6):[^,;"]+|(a|mx|ptr)([:/][^,;"]+)?)|[a-z][\w.-]*=.*)$/;

const DMARC_POLICIES = ['none', 'quarantine', 'reject'];

const withoutFinalDot = (name) => name.replace(/\.$/, '');

/** The `name=value;` list of DKIM and DMARC, in which spaces carry no meaning. */
function tagsOf(text) {
  const tags = text.replace(/\s/g, '').matchAll(/([^;=]+)=([^;]*)/g);
  return Object.fromEntries([...tags].map(([, name, value]) => [name, value]));
}

function problemAmong(candidates, isRight) {
  if (candidates.length === 0) return 'missing';
  if (candidates.length > 1) return 'duplicate';
  return isRight(candidates[0]) ? null : 'mismatch';
}

function spfAllows(text, included) {
  const terms = text.toLowerCase().trim().split(/ +/).slice(1);
  if (!terms.every((term) => SPF_TERM.test(term))) return false;
  const plain = terms.map((term) => withoutFinalDot(term).replace(/^\+/, ''));
  // The first term that matches decides, and a redirect counts only where none does.
  const deciding = plain.find((term) => ['all', `include:${included}`].includes(term.replace(/^[?~-]/, '')));
  return deciding ? deciding === `include:${included}` : plain.includes(`redirect=${included}`);
}

/** @returns {Problem} */
export const spfProblem = (texts, included) =>
  problemAmong(
    texts.filter((text) => /^v=spf1( |$)/i.test(text)),
    (text) => spfAllows(text, included),
  );

/** @returns {Problem} */
export const dkimProblem = (texts, publicKey) =>
  problemAmong(
    texts.map(tagsOf).filter((tags) => tags.v === 'DKIM1' || 'p' in tags),
    ({ v = 'DKIM1', k = 'rsa', h = 'sha256', s = '*', p }) =>
      v === 'DKIM1' && /^rsa$/i.test(k) && /sha256/i.test(h) && /\*|email/i.test(s) && p === publicKey,
  );

/** @returns {Problem} returned mail goes to the most preferred hosts, so ours must be the only one */
export function returnPathProblem(exchanges, expected) {
  if (exchanges.length === 0) return 'missing';
  const first = Math.min(...exchanges.map(({ priority }) => priority));
  const isOurs = ({ exchange }) => withoutFinalDot(exchange).toLowerCase() === expected;
  return exchanges.filter(({ priority }) => priority === first).every(isOurs) ? null : 'mismatch';
}

const strictnessOf = (policy) => DMARC_POLICIES.indexOf(tagsOf(policy.toLowerCase()).p);

const isUsablePolicy = (policy) => /^[\t -~]+$/.test(policy) && strictnessOf(policy) >= 0;

/** @returns {{ problem: Problem, value?: string }} `value` is the policy to keep: the strictest one there */
export function readDmarc(texts) {
  const policies = texts.filter((text) => /^[vV]\s*=\s*DMARC1\s*(;|$)/.test(text));
  const [value] = policies.filter(isUsablePolicy).sort((a, b) => strictnessOf(b) - strictnessOf(a));
  return { problem: problemAmong(policies, isUsablePolicy), value };
}
