import { MAX_RECIPIENTS } from '@postlark/contract';
import { invalidInput } from '../common/api-error.js';
import { withAsciiDomain } from '../mail/ascii-domain.js';
import { identityOf, MailboxError, readMailboxes } from './mailboxes.js';

const ADDRESS_FIELDS = ['from', 'to', 'cc', 'bcc', 'reply_to'];

function readAddressFields(body) {
  const mailboxes = {};
  const faults = {};
  for (const field of ADDRESS_FIELDS) {
    try {
      mailboxes[field] = [body[field] ?? []].flat().flatMap(readMailboxes);
    } catch (error) {
      if (!(error instanceof MailboxError)) throw error;
      faults[field] = error.message;
    }
  }
  if (Object.keys(faults).length > 0) throw invalidInput(faults);
  return mailboxes;
}

function distinctAddresses(mailboxes) {
  const addresses = new Map();
  for (const { address } of mailboxes) {
    const identity = identityOf(address);
    if (!addresses.has(identity)) addresses.set(identity, address);
  }
  return [...addresses.values()];
}

/**
 * @typedef {object} EmailRequest
 * @property {string[]} recipients bare addresses, each once, in the order to, cc, bcc
 * @property {object} message what every recipient's copy shares, in nodemailer's terms; it names no Bcc
 */

/**
 * @param {object} body as `emailSchema` passed it
 * @returns {EmailRequest}
 */
export function readEmailRequest(body) {
  const { from, to, cc, bcc, reply_to: replyTo } = readAddressFields(body);
  const recipients = distinctAddresses([...to, ...cc, ...bcc]);
  if (from.length !== 1) throw invalidInput({ from: 'Give exactly one sender.' });
  if (to.length === 0) throw invalidInput({ to: 'Give at least one recipient.' });
  if (recipients.length > MAX_RECIPIENTS) {
    throw invalidInput({ to: `Give at most ${MAX_RECIPIENTS} recipients in to, cc and bcc together.` });
  }
  if (replyTo.length > MAX_RECIPIENTS)
    throw invalidInput({ reply_to: `Give at most ${MAX_RECIPIENTS} addresses.` });

  const sender = { ...from[0], address: withAsciiDomain(from[0].address) };
  const { subject, text, html } = body;
  return {
    recipients,
    message: { from: sender, to, cc, replyTo, subject, text: text || undefined, html: html || undefined },
  };
}
