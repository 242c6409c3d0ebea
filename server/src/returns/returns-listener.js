import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { withAsciiDomain } from '../mail/ascii-domain.js';
import { readReturnedMail } from './reading/returned-mail.js';

const MAIL_MAX_BYTES = 10 * 1024 * 1024;
// A report's findings and the original's headers come first; only the original's body can be large.
const KEPT_BYTES = 256 * 1024;
const CLIENTS_MAX = 200;
const RECIPIENTS_MAX = 100;

class Refusal extends Error {
  constructor(responseCode, message) {
    super(message);
    this.responseCode = responseCode;
  }
}

// smtp-server turns an xn-- domain into Unicode, which is not the address that was issued.
const addressOf = (recipient) => withAsciiDomain(recipient.address);

async function readStart(stream) {
  const start = Buffer.alloc(KEPT_BYTES);
  let length = 0;
  for await (const chunk of stream) length += chunk.copy(start, length);
  return start.subarray(0, length);
}

/**
 * Listens for returned mail over SMTP. It relays nothing, and answers 250 only after `record` is done.
 *
 * @param {object} options
 * @param {string} options.name the host name to greet with
 * @param {string} options.host
 * @param {number} options.port
 * @param {(address: string) => boolean} options.accepts
 * @param {(address: string, reading: object) => Promise<void>} options.record takes what readReturnedMail found
 * @param {(error: Error) => void} options.onFault told when a mail could not be recorded
 * @returns {Promise<{ port: number, close: () => Promise<void> }>}
 */
export async function listenForReturns({ name, host, port, accepts, record, onFault }) {
  async function takeRecipient(recipient) {
    if (!accepts(addressOf(recipient))) throw new Refusal(550, '5.1.1 No such address here');
  }

  async function takeMail(stream, { envelope }) {
    const start = await readStart(stream).catch(() => {
      throw new Refusal(451, '4.4.2 The mail broke off');
    });
    if (stream.sizeExceeded) throw new Refusal(552, '5.3.4 The limit is 10 MB');
    const reading = await readReturnedMail(start);
    if (reading.kind === 'unreadable') throw new Refusal(554, '5.6.0 Too many parts, or headers too large');
    for (const recipient of envelope.rcptTo) await record(addressOf(recipient), reading);
  }

  // A fault of ours is temporary to the sender, who keeps the mail and tries again.
  const replying = (step) => (subject, session, reply) =>
    step(subject, session).then(reply, (error) => {
      if (error instanceof Refusal) return reply(error);
      onFault(error);
      reply(new Refusal(451, '4.3.0 Try again later'));
    });

  const smtp = new SMTPServer({
    name,
    size: MAIL_MAX_BYTES,
    maxClients: CLIENTS_MAX,
    maxRecipients: RECIPIENTS_MAX,
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 2000,
    onRcptTo: replying(takeRecipient),
    onData: replying(takeMail),
  });
  // Clients drop connections all day. A port in use still fails the wait below.
  smtp.on('error', () => {});
  const listener = smtp.listen(port, host);
  await once(listener, 'listening');
  return { port: listener.address().port, close: () => new Promise((resolve) => smtp.close(resolve)) };
}
