import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const SEND_ID = /^Message-ID:\s*<([^@]+)@/im;

/**
 * An SMTP server on loopback that misbehaves when told to, at one step: `greeting`, `sender`,
 * `recipient` or `data`. `arrivals` lists each mail that it took, or hangs on after DATA, and `hits`
 * counts the times that the present fault has struck.
 * @param {{ size?: number }} [options] the largest mail that it takes
 */
export async function startFaultyRelay({ size } = {}) {
  const relay = { arrivals: [], hits: 0 };
  let fault = {};

  function setFault(next) {
    fault.release?.();
    fault = next;
    relay.hits = 0;
  }

  const refusal = (reply) => Object.assign(new Error(reply.slice(4)), { responseCode: parseInt(reply) });

  async function reach(step, accept) {
    const { reply, released } = fault.step === step ? fault : {};
    if (fault.step === step) relay.hits += 1;
    if (reply) throw refusal(reply);
    accept?.();
    await released;
  }

  async function receive(stream, { rcptTo: [{ address }] }) {
    const raw = await buffer(stream);
    if (stream.sizeExceeded) throw refusal('552 5.3.4 Message size exceeds fixed limit');
    const [, id] = SEND_ID.exec(raw.toString('latin1', 0, raw.indexOf('\r\n\r\n')));
    await reach('data', () => relay.arrivals.push({ id, to: address, size: raw.length }));
  }

  const at =
    (step) =>
    (...args) =>
      reach(step).then(args.at(-1), args.at(-1));
  const smtp = new SMTPServer({
    size,
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    lenientAddressParsing: true,
    closeTimeout: 1,
    onConnect: at('greeting'),
    onMailFrom: at('sender'),
    onRcptTo: at('recipient'),
    onData: (stream, { envelope }, done) => receive(stream, envelope).then(done, done),
  });
  smtp.on('error', () => {});
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();

  return Object.assign(relay, {
    port,
    url: `smtp://127.0.0.1:${port}`,
    /** @param {string} reply such as "451 4.3.0 Try later" */
    refuse: (step, reply) => setFault({ step, reply }),
    hang(step) {
      setFault({ step });
      fault.released = new Promise((resolve) => (fault.release = resolve));
    },
    /** Behaves from now on, and leaves hanging what hangs. */
    abandon: () => (fault = {}),
    /** Behaves from now on, and answers what hangs. */
    recover: () => setFault({}),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  });
}
