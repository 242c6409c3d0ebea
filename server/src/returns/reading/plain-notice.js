import { readSmtpReply } from '../../mail/smtp-reply.js';
import { isFromMailSystem, namesFailedRecipients } from './mail-system.js';
import { blocksOf } from './report-fields.js';

const anyOf = (...patterns) => new RegExp(patterns.map(({ source }) => source).join('|'), 'i');

// A subject is read only up to its first colon: the original's subject may follow.
const NO_FAILURE_SUBJECT = /^[^:]{0,60}\b(delay|warning|deferred|success|relay)/i;

const FAILURE_SUBJECT = anyOf(
  /^\W{0,3}(undeliver|returned mail|failure notice|non.?deliver)/,
  /^\W{0,3}((e?mail|message|system|delivery|status|notification|has)\W{1,2}){1,4}(fail|error|not deliver)/,
);

const STILL_TRYING = anyOf(
  /(\bwill|'ll) (be )?(continue|keep|retr(y|ied)|tr(y|ied) again)/,
  /\bstill (trying|being|queued|in the queue)/,
  /(\bnot|n't) (yet (be(en)? )?delivered|(be(en)? )?delivered yet)/,
  /\b(is|been|was) (delayed|deferred|postponed)/,
  /\b(warning( message)? only|(only|just) a (warning|temporary))/,
  /(\bnot?|n't) (need|have) to re-?send/,
);

const SUCCEEDED = /\b(successfully (delivered|relayed)|(was|has been) (delivered|relayed|read|displayed))\b/i;

const GAVE_UP = anyOf(
  /(\bnot|n't) (be |been )?(delivered|reached)/,
  /(unable|not able|n't able|failed) to deliver/,
  /(not|n't) (deliver|reach)\b/,
  /\bundeliver(able|ed)/,
  /\bdelivery\b.{0,60}\bfail(ed|ure)/,
  /\berror\b.{0,40}\bdeliver(ing)?\b/,
  /\b(permanent|fatal|delivery) (error|failure)/,
  /\b(given|giving|gave) up/,
);

const CONDITION = /\b(if|when|should)\b[^.,]{0,200}/gi;
const QUOTED_REPLY = /\b[45]\d\d[ :#-]{1,2}[45]\.\d\.\d/;
const BARE_ADDRESS = /^\S{1,200}@\S{1,260}$/;

const codeIn = (text) => readSmtpReply(text).smtpCode;

/**
 * The passage of a notice that says why: the paragraph from a quoted reply or the first code on, or else
 * what follows the recipient's address.
 *
 * @param {string} words the notice's own words
 */
export function explanationIn(words) {
  const reply = words.search(QUOTED_REPLY);
  if (reply !== -1) return blocksOf(words.slice(reply))[0];

  const lines = words.split('\n');
  const coded = lines.findIndex(codeIn);
  if (coded !== -1) return blocksOf(lines.slice(coded).join('\n'))[0];

  const addressed = lines.findIndex((line) => line.includes('@'));
  const rest = lines.slice(Math.max(addressed, 0)).filter((line) => !BARE_ADDRESS.test(line));
  return rest.join('\n').trim() || words.trim();
}

/**
 * Whether a mail says, in prose, that a server has given up. Any sign that it has not wins.
 *
 * @param {import('postal-mime').Email} mail
 * @param {string} words its own words
 */
export function tellsOfFailure(mail, words) {
  const { subject = '' } = mail;
  const prose = words.replace(/\s+/g, ' ').replaceAll('’', "'");
  if (NO_FAILURE_SUBJECT.test(subject) || STILL_TRYING.test(prose) || SUCCEEDED.test(prose)) return false;

  const statements = prose.replace(CONDITION, '');
  const signs = [
    namesFailedRecipients(mail) || FAILURE_SUBJECT.test(subject),
    GAVE_UP.test(statements),
    /^5[.5]/.test(codeIn(statements)),
  ];
  return isFromMailSystem(mail) ? signs.some(Boolean) : signs.every(Boolean);
}
