import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS, SEND_CAUSES } from '@postlark/contract';
import { Semaphore } from 'async-mutex';
import fc from 'fast-check';
import nodemailer from 'nodemailer';
import { takeTurnBy, TOO_LATE } from '../src/common/timely-turn.js';
import { firstJob, retryJob } from '../src/delivery/delivery-jobs.js';
import { outcomeOfFailure } from '../src/delivery/smtp-outcome.js';
import { relayOptions } from '../src/mail/relay-options.js';

test('retries come first within 10 s, then under 15 minutes apart, and the last is at 24 hours', () => {
  const property = fc.property(fc.nat(40_000), (attemptMs) => {
    let job = firstJob('send', 3);
    for (let ageMs = attemptMs; ageMs < DAY_MS; ageMs += attemptMs) {
      job = retryJob(job, ageMs);
      const waitMs = parseInt(job.startAfter) * 1000;
      assert.ok(waitMs > 0 && waitMs < (job.data.tries === 1 ? 10_000 : 15 * MINUTE_MS - attemptMs));
      ageMs += waitMs;
      assert.ok(ageMs < DAY_MS + 1000);
    }
    assert.deepEqual([job.id, job.priority], ['send', -2]);
  });
  fc.assert(property, { seed: 1 });
});

test('mail behind a backlog yields to mail behind a far smaller one', () => {
  const priorityBehind = (backlog) => firstJob('send', backlog).priority;
  const property = fc.property(
    fc.nat(1e8),
    (backlog) => priorityBehind(2 * backlog + 1) < priorityBehind(backlog),
  );
  fc.assert(property, { seed: 1 });
});

test('only a 5xx to the message, or one to the recipient that does not deny us access, is a bounce', () => {
  const command = fc.constantFrom('CONN', 'EHLO', 'STARTTLS', 'AUTH PLAIN', 'MAIL FROM', 'RCPT TO', 'DATA');
  const responseCode = fc.constantFrom(421, 450, 451, 452, 500, 530, 550, 552, 553, 554);
  const property = fc.property(
    fc.record({ command, responseCode }),
    fc.nat(7),
    fc.string(),
    (error, subject, words) => {
      const kind = Math.floor(error.responseCode / 100);
      const smtpCode = `${kind}.${subject}.1`;
      const outcome = outcomeOfFailure({ ...error, response: `${error.responseCode} ${smtpCode} ${words}` });
      const refusesRecipient = error.command === 'RCPT TO' && subject !== 7 && error.responseCode !== 530;
      const bounces = kind === 5 && (error.command === 'DATA' || refusesRecipient);
      assert.deepEqual([outcome.status, outcome.smtpCode], [bounces ? 'bounced' : 'queued', smtpCode]);
      assert.ok(SEND_CAUSES.includes(outcome.cause));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('TLS is required off loopback, unless the address turns it off', () => {
  // Making a transport opens no connection.
  function tlsOf(SMTP_URL) {
    const { options } = nodemailer.createTransport(relayOptions({ SMTP_URL, SMTP_CONNECTIONS: 1 }));
    if (options.tls?.rejectUnauthorized === false) return 'any certificate';
    if (options.secure || (options.requireTLS && !options.ignoreTLS)) return 'required';
    return options.ignoreTLS ? 'off' : 'if offered';
  }
  const expected = {
    'smtp://relay.test': 'required',
    'SMTP://user:p%40ss@Relay.test:587': 'required',
    'smtp://localhost.relay.test': 'required',
    'smtp://127.0.0.1.relay.test': 'required',
    'smtp://relay.test?ignoreTLS=false': 'required',
    'smtp://relay.test?requireTLS': 'required',
    'smtp://relay.test?requireTLS=false': 'if offered',
    'smtp://relay.test?ignoreTLS=true': 'off',
    'smtps://relay.test': 'required',
    'smtps://localhost': 'required',
    'smtp://localhost?requireTLS=true': 'required',
    'smtp://user:pass@localhost?requireTLS=true': 'required',
    'smtps://user:pass@localhost': 'required',
    'smtp://user:pass@localhost:587': 'any certificate',
    'smtp://LocalHost:25': 'off',
    'smtp://127.0.0.2': 'off',
    'smtp://[::1]:25': 'off',
  };
  assert.deepEqual(Object.fromEntries(Object.keys(expected).map((url) => [url, tlsOf(url)])), expected);
});

test('a task still waiting at its deadline is never run, and one that has begun runs on', async () => {
  const room = new Semaphore(1);
  const turn = { startBy: performance.now() + MINUTE_MS, priority: 0 };
  let finish;
  const running = takeTurnBy(room, turn, () => new Promise((resolve) => (finish = resolve)));
  const waiting = takeTurnBy(room, { ...turn, startBy: performance.now() + 20 }, assert.fail);
  assert.equal(await waiting, TOO_LATE);
  finish('sent');
  assert.equal(await running, 'sent');
});
