import { readSmtpReply } from '../../mail/smtp-reply.js';
import { explanationIn } from './plain-notice.js';
import { blocksOf, fieldOf, keywordOf } from './report-fields.js';

/** The recipients' blocks of an RFC 3464 delivery-status part. */
export const recipientReportsIn = (part) =>
  blocksOf(part)
    .filter((block) => keywordOf(block, 'action'))
    .map((block) => ({
      hasFailed: /^(fail|expired)/.test(keywordOf(block, 'action')),
      status: fieldOf(block, 'status'),
      diagnostic: fieldOf(block, 'diagnostic-code').replace(/^[\w-]+ ?; ?/, ''),
    }));

/**
 * Why a recipient failed. The Status field gives the code, unless it is a vague one such as 5.0.0 and the
 * remote server's words hold a better one.
 *
 * @param {string} words the notice's own words, for a report with no Diagnostic-Code
 */
export function failureOf({ status, diagnostic }, words) {
  const stated = readSmtpReply(status);
  const said = readSmtpReply(diagnostic || explanationIn(words) || status);
  if (stated.cause !== 'other' && stated.smtpCode !== said.smtpCode)
    return { ...stated, reason: said.reason };
  return said.smtpCode?.includes('.') ? said : { ...said, smtpCode: stated.smtpCode ?? said.smtpCode };
}
