import { randomUUID } from 'node:crypto';

const headersOf = (raw) => raw.toString().split('\r\n\r\n', 1)[0];

function report({ type, to, subject, text, fields, original }) {
  const boundary = randomUUID();
  return [
    'From: Local SMTP server <postmaster@smtp.test>',
    `To: <${to}>`,
    `Subject: ${subject}`,
    `Date: ${new Date().toUTCString()}`,
    'Auto-Submitted: auto-generated',
    'MIME-Version: 1.0',
    `Content-Type: multipart/report; report-type=${type}; boundary="${boundary}"`,
    '',
    ...[
      ['text/plain; charset=utf-8', text],
      [`message/${type}`, fields.join('\r\n')],
      ['text/rfc822-headers', headersOf(original)],
    ].flatMap(([contentType, body]) => [`--${boundary}`, `Content-Type: ${contentType}`, '', body, '']),
    `--${boundary}--`,
    '',
  ].join('\r\n');
}

/** The RFC 3464 notice for a mail that was accepted and then found no mailbox. */
export const failureNotice = (mail) =>
  report({
    type: 'delivery-status',
    to: mail.from,
    subject: 'Undelivered mail',
    text: `Your message could not be delivered to ${mail.to}.`,
    fields: [
      'Reporting-MTA: dns; smtp.test',
      '',
      `Final-Recipient: rfc822; ${mail.to}`,
      'Action: failed',
      'Status: 5.1.1',
      'Diagnostic-Code: smtp; 550 5.1.1 No such mailbox here',
    ],
    original: mail.raw,
  });

/** The RFC 5965 report for a mail that its recipient marked as spam. */
export const complaintReport = (mail) =>
  report({
    type: 'feedback-report',
    to: mail.from,
    subject: 'Abuse report',
    text: 'A recipient marked your message as spam.',
    fields: ['Feedback-Type: abuse', 'User-Agent: LocalSmtp/1.0', 'Version: 1'],
    original: mail.raw,
  });
