const REASON_MAX = 500;
// Far more than a reason keeps, so that the work is bounded whatever arrives.
const READ_MAX = 20_000;

// The look-arounds keep out parts of IP addresses, host names, ids and longer numbers.
const REPLY_CODE = /(?<![^\s:;("'[<#])(?<!\d:)[45][0-7]\d(?![^\s:;,)"'\]>-]|[,:]\d)/;
const STATUS_CODE = /(?<![\w./])[45]\.[0-7]\.\d{1,3}(?!\w|\.\d)/g;
const BOTH_CODES = new RegExp(`(${REPLY_CODE.source})[ :,#-]{1,3}(${STATUS_CODE.source})`);

/** Status codes of RFC 3463 and the IANA registry, where x is any class or detail; then reply codes. */
const CODES_BY_CAUSE = {
  // The registry pairs 5.1.10 with 556, for a null MX. Exchange sends it with 550, for an unknown recipient.
  no_such_mailbox: ['x.1.1', 'x.1.3', 'x.1.6', '550 5.1.10', '551'],
  no_such_domain: ['x.1.2', 'x.1.10', '5.4.4', '521', '556'],
  mailbox_disabled: ['5.2.1', 'x.7.13', 'x.7.17'],
  mailbox_full: ['x.2.2', '552'],
  message_too_large: ['x.2.3', 'x.3.4'],
  content_refused: ['x.6.x'],
  policy: ['x.7.x', 'x.1.7', 'x.1.8'],
  authentication: [20, 21, 22, 23, 24, 25, 26, 27, 29, 509, 515].map((detail) => `x.7.${detail}`),
  unreachable: ['x.4.x'],
  server_busy: ['4.3.x', 'x.3.1', 'x.3.2', 'x.4.5', '4.7.28', '421', '450', '451', '452'],
};

const CAUSE_BY_CODE = new Map(
  Object.entries(CODES_BY_CAUSE).flatMap(([cause, codes]) => codes.map((code) => [code, cause])),
);

/** For a bare 550 or 5.0.0, which says nothing: the words that servers use with it. First match wins. */
const WORDS_BY_CAUSE = {
  mailbox_full: /\b(mail ?box|inbox) (is )?full|\bover ?quota|\bquota exceeded/i,
  no_such_domain:
    /\b(host|domain)( name)? (unknown|not found|does not exist)|\b(no such|unknown) (host|domain)/i,
  mailbox_disabled: /\b(account|mailbox|user) (is |has been )?(disabled|suspended|inactive)/i,
  no_such_mailbox:
    /\b(no such|unknown|invalid) (user|mailbox|recipient)|\b(user|mailbox|recipient) (unknown|not found|does not exist)/i,
  policy: /\b(spam|blocked|b(lack|lock) ?list(ed)?|policy)\b(?![@.]\w)/i,
};

const causeInWords = (line) => Object.keys(WORDS_BY_CAUSE).find((cause) => WORDS_BY_CAUSE[cause].test(line));

function findCodes(line) {
  const both = BOTH_CODES.exec(line);
  if (both) return { reply: both[1], status: both[2] };
  const reply = REPLY_CODE.exec(line)?.[0];
  const statuses = line.match(STATUS_CODE) ?? [];
  // Later in a reply, a number of the other class is a version or the like.
  const isReply = reply && line.startsWith(reply);
  return { reply, status: statuses.find((status) => !isReply || status[0] === reply[0]) };
}

function causeOf({ reply, status }) {
  const [kind, subject, detail] = status?.split('.') ?? [];
  const narrowestFirst = [
    `${reply} ${status}`,
    status,
    `x.${subject}.${detail}`,
    `${kind}.${subject}.x`,
    `x.${subject}.x`,
    reply,
  ];
  return CAUSE_BY_CODE.get(narrowestFirst.find((code) => CAUSE_BY_CODE.has(code)));
}

function shorten(line) {
  if (line.length <= REASON_MAX) return line;
  return `${line.slice(0, REASON_MAX - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

/**
 * Reads a refusal: an SMTP reply, or the diagnostic text of a failure notice.
 *
 * @param {string} text
 * @returns {{ smtpCode: string | null, cause: string, reason: string }} the enhanced status code, or else
 *   the reply code; one of SEND_CAUSES; and the text on one storable line of at most 500 characters
 */
export function readSmtpReply(text) {
  const line = text
    .slice(0, READ_MAX)
    .toWellFormed()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  const codes = findCodes(line);
  const cause = causeOf(codes) ?? causeInWords(line) ?? 'other';
  return { smtpCode: codes.status ?? codes.reply ?? null, cause, reason: shorten(line) };
}
