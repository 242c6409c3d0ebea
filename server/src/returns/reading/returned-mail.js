import PostalMime from 'postal-mime';
import { readSmtpReply } from '../../mail/smtp-reply.js';
import { failureOf, recipientReportsIn } from './delivery-status.js';
import { isFromMailSystem } from './mail-system.js';
import { ownWordsOf } from './own-words.js';
import { explanationIn, tellsOfFailure } from './plain-notice.js';
import { blocksOf, fieldOf, keywordOf } from './report-fields.js';

// An enclosed mail stays closed, so that nothing in it is taken for the report's own.
const MIME_OPTIONS = {
  forceRfc822Attachments: true,
  attachmentEncoding: 'utf8',
  maxNestingDepth: 20,
  maxPartCount: 200,
  maxHeadersSize: 128 * 1024,
};

// Parsing costs by the line, and the API waits meanwhile.
const FIRST_LINES = /^(?:[^\n]*\n?){0,5000}/;

const FEEDBACK_PART = /^message\/feedback-report$/;
const STATUS_PART = /^message\/(global-)?delivery-status$/;
const RECEIPT_PART = /^message\/(global-)?disposition-notification$/;
const ORIGINAL_PART = /^(message|text)\/(rfc822|global)(-headers?)?$/;

const COMPLAINT_TYPES = ['abuse', 'fraud', 'virus', 'other'];

const IGNORED = { kind: 'ignored' };

const partOf = (mail, type) => mail.attachments.find(({ mimeType }) => type.test(mimeType))?.content ?? '';

function readFeedback(mail) {
  if (!COMPLAINT_TYPES.includes(keywordOf(partOf(mail, FEEDBACK_PART), 'feedback-type'))) return IGNORED;
  const [originalHeaders] = blocksOf(partOf(mail, ORIGINAL_PART));
  return { kind: 'complained', messageId: fieldOf(originalHeaders, 'message-id') };
}

function readNotice(mail) {
  const words = ownWordsOf(mail);
  // Where the MIME is broken, the report's fields are in the text.
  const recipients = recipientReportsIn(partOf(mail, STATUS_PART) || words);
  if (recipients.length > 0) {
    const failed = recipients.find(({ hasFailed }) => hasFailed);
    if (!failed || !isFromMailSystem(mail)) return IGNORED;
    return { kind: 'bounced', failure: failureOf(failed, words) };
  }
  if (!tellsOfFailure(mail, words)) return IGNORED;
  return { kind: 'bounced', failure: readSmtpReply(explanationIn(words) || (mail.subject ?? '')) };
}

/**
 * Reads what a mail that came back says of the mail that was sent. In doubt it is ignored, since a false
 * bounce misleads more than a missed one.
 *
 * @param {Buffer} raw the mail, or its start
 * @returns {Promise<
 *   | { kind: 'bounced', failure: ReturnType<typeof readSmtpReply> }
 *   | { kind: 'complained', messageId: string }
 *   | { kind: 'ignored' | 'unreadable' }
 * >} `messageId` is the enclosed mail's Message-ID header, or ''
 */
export async function readReturnedMail(raw) {
  const [start] = FIRST_LINES.exec(raw.toString('latin1'));
  const mail = await PostalMime.parse(raw.subarray(0, start.length), MIME_OPTIONS).catch(() => null);
  if (!mail) return { kind: 'unreadable' };
  if (partOf(mail, FEEDBACK_PART)) return readFeedback(mail);
  return partOf(mail, RECEIPT_PART) ? IGNORED : readNotice(mail);
}
