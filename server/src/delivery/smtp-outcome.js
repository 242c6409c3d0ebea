import { readSmtpReply } from '../mail/smtp-reply.js';

// What a server with no enhanced codes says for 5.7.0.
const AUTHENTICATION_REQUIRED = 530;

// The error's own text would show customers the relay's address.
const RELAY_UNREACHABLE = {
  status: 'queued',
  cause: 'relay_unreachable',
  reason: 'The outgoing mail server could not be reached, or did not answer.',
};

/**
 * What a failed attempt means for its send. Only a permanent refusal of the recipient or the message
 * is a bounce: one that is about our own set-up must not count against the customer.
 * @param {{ command?: string, responseCode?: number, response?: string }} error nodemailer's
 */
export function outcomeOfFailure({ command, responseCode, response }) {
  if (!responseCode) return RELAY_UNREACHABLE;
  const reply = readSmtpReply(response);
  const deniesAccess = responseCode === AUTHENTICATION_REQUIRED || reply.smtpCode?.startsWith('5.7.');
  const isAboutTheMail = command === 'DATA' || (command === 'RCPT TO' && !deniesAccess);
  if (!isAboutTheMail) return { ...reply, status: 'queued', cause: 'relay_refused' };
  return { ...reply, status: responseCode >= 500 ? 'bounced' : 'queued' };
}
