import { randomUUID } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { AccountsService } from '../accounts/accounts.service.js';
import { fingerprintOf } from '../accounts/idempotency-key.js';
import { IdempotencyService } from '../accounts/idempotency.service.js';
import { ApiError } from '../common/api-error.js';
import { Batcher } from '../common/batcher.js';
import { Settings } from '../common/settings.js';
import { JobQueue } from '../database/job-queue.js';
import { QUEUES } from '../database/queues.js';
import { firstJob } from '../delivery/delivery-jobs.js';
import { SendingDomains } from '../domains/sending-domains.js';
import { storeSends } from '../sends/store-sends.js';
import { QuotaService } from '../usage/quota.service.js';
import { readEmailRequest } from './email-request.js';
import { authorizeSender } from './sender-rule.js';

// One transaction takes about 2 MB of bodies or 500 sends.
const BATCH_SIZE = {
  maxWeight: 2_000_000,
  weigh: ({ message: { text = '', html = '' }, recipients }) =>
    text.length + html.length + 4000 * recipients.length,
};

/** @returns {import('../sends/store-sends.js').AcceptedMail} */
function acceptedMail({ keyId, message, recipients }, domainId) {
  const { name, address } = message.from;
  return {
    keyId,
    domainId,
    sender: name ? `${name} <${address}>` : address,
    subject: message.subject,
    content: JSON.stringify(message),
    sends: recipients.map((recipient) => ({ id: randomUUID(), recipient })),
  };
}

function answerOrRefusal(decide) {
  try {
    return decide();
  } catch (error) {
    if (error instanceof ApiError) return error;
    throw error;
  }
}

/** Accepts mail: its sends are stored, counted and queued in one transaction, or none of them is. */
@Injectable()
@Dependencies(AccountsService, IdempotencyService, SendingDomains, QuotaService, JobQueue, Settings)
export class EmailsService {
  // An account's requests must take turns at its quota, so those that wait share the next transaction.
  #turns = new Batcher(async (requests, accountId) => {
    const answers = await this.accounts.withLock(accountId, (locked) => this.#decide(locked, requests));
    this.jobs.wake(QUEUES.deliveries);
    return answers;
  }, BATCH_SIZE);

  constructor(accounts, idempotency, domains, quotas, jobs, settings) {
    Object.assign(this, { accounts, idempotency, domains, quotas, jobs, settings });
  }

  accept(caller, body, idempotencyKey) {
    const request = readEmailRequest(body);
    const fingerprint = fingerprintOf(idempotencyKey, request);
    return this.#turns.add({ ...request, fingerprint, keyId: caller.id }, caller.accountId);
  }

  async #decide(locked, requests) {
    const fingerprints = requests.map(({ fingerprint }) => fingerprint);
    const earlier = await this.idempotency.open(locked, 'POST /emails', fingerprints);
    const quota = await this.quotas.open(locked);
    const verifiedDomains = await this.domains.verifiedIds(locked);
    const rights = { account: locked.account, testSender: this.settings.testSender, verifiedDomains };
    const mails = [];

    const admit = (request) => {
      const domainId = authorizeSender(request, rights);
      quota.take(request.recipients.length);
      const mail = acceptedMail(request, domainId);
      const ids = mail.sends.map(({ id }) => id);
      const answer = { id: ids[0], ids };
      mails.push(mail);
      earlier.remember(request.fingerprint, answer);
      return answer;
    };
    const answers = requests.map((request) =>
      answerOrRefusal(() => earlier.recall(request.fingerprint) ?? admit(request)),
    );

    if (mails.length > 0) {
      await storeSends(locked, mails);
      const jobs = mails
        .flatMap(({ sends, content }) => sends.map(({ id }) => ({ id, size: content.length })))
        .map(({ id, size }, index) => firstJob(id, quota.backlog + index, size));
      await this.jobs.add(locked.manager, QUEUES.deliveries, jobs);
      await quota.save();
      await earlier.save();
    }
    return answers;
  }
}
