import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import nodemailer from 'nodemailer';
import { SMTPServer } from 'smtp-server';
import { complaintReport, failureNotice } from './reports.js';

const HOST = '127.0.0.1';
const INBOX_MAX = 10_000;

/** What becomes of a mail, by the start of its recipient's address. */
const FATES = {
  bounce: { atRecipient: [550, '5.1.1 No such mailbox here'] },
  full: { atRecipient: [552, '5.2.2 The mailbox is full'] },
  defer: { atRecipient: [451, '4.3.0 Try again later'] },
  blocked: { afterData: [554, '5.7.1 Message refused by policy'] },
  'late-bounce': { returnAs: failureNotice },
  complain: { returnAs: complaintReport },
};

const fateOf = (address) =>
  Object.entries(FATES).find(([start]) => address.toLowerCase().startsWith(start))?.[1] ?? {};

const refusal = (reply) => reply && Object.assign(new Error(reply[1]), { responseCode: reply[0] });

function sendBack(mail, port) {
  const { returnAs } = fateOf(mail.to);
  if (!returnAs || !port) return;
  nodemailer
    .createTransport({ host: HOST, port })
    .sendMail({ envelope: { from: '', to: mail.from }, raw: returnAs(mail) })
    .catch((error) => console.warn(`The mail for ${mail.to} could not be returned: ${error.message}`));
}

/**
 * Starts an SMTP server on loopback that keeps what it accepts and relays nothing.
 *
 * @param {{ port?: number, returnsPort?: number }} [options] `returnsPort` is where late bounces and
 *   complaints go; it can also be set later, on the result
 * @returns {Promise<{
 *   port: number,
 *   url: string,
 *   returnsPort: number | undefined,
 *   inbox: { from: string, to: string, raw: Buffer }[],
 *   close: () => Promise<void>,
 * }>} `inbox` has one entry for each accepted recipient, oldest first
 */
export async function startLocalSmtp({ port = 0, returnsPort } = {}) {
  const inbox = [];
  const local = { inbox, returnsPort };

  async function receive(stream, { mailFrom, rcptTo }) {
    const raw = await buffer(stream);
    const refused = rcptTo.map(({ address }) => fateOf(address).afterData).find(Boolean);
    if (refused) throw refusal(refused);
    for (const { address } of rcptTo) {
      const mail = { from: mailFrom.address, to: address, raw };
      if (inbox.push(mail) > INBOX_MAX) inbox.shift();
      sendBack(mail, local.returnsPort);
    }
  }

  const smtp = new SMTPServer({
    name: 'smtp.test',
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    noDelay: true,
    closeTimeout: 1,
    onRcptTo: ({ address }, _session, done) => done(refusal(fateOf(address).atRecipient)),
    onData: (stream, { envelope }, done) => receive(stream, envelope).then(() => done(), done),
  });
  // A client that drops its connection is no fault of this server; a port in use still fails below.
  smtp.on('error', () => {});
  const listener = smtp.listen(port, HOST);
  await once(listener, 'listening');

  return Object.assign(local, {
    port: listener.address().port,
    url: `smtp://${HOST}:${listener.address().port}`,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  });
}
