import { Dependencies, Injectable } from '@nestjs/common';
import { Semaphore } from 'async-mutex';
import { LOG } from '../common/log.js';
import { Settings } from '../common/settings.js';
import { takeTurnBy, TOO_LATE } from '../common/timely-turn.js';
import { JobQueue } from '../database/job-queue.js';
import { QUEUES } from '../database/queues.js';
import { Relay } from '../mail/relay.js';
import { Outbox } from './outbox.js';
import { OutcomeRecorder } from './outcome-recorder.js';
import { DOMAIN_REMOVED } from './removed-domains.worker.js';
import { outcomeOfFailure } from './smtp-outcome.js';

const JOBS_IN_HAND = 400;
const CHARACTERS_IN_MEMORY = 16_000_000;
// An attempt begun later than this could outlive its job, and another process would send it again.
const START_WITHIN_MS = 4000;

// As after a change of SECRET_KEY, which the operator can still put right.
const NOT_SIGNED = {
  status: 'queued',
  cause: 'other',
  reason: 'The mail could not be signed with the domain’s DKIM key.',
};

/** Hands each queued send to the relay, at least once. */
@Injectable()
@Dependencies(JobQueue, Outbox, Relay, OutcomeRecorder, Settings, LOG)
export class DeliveryWorker {
  #memory = new Semaphore(CHARACTERS_IN_MEMORY);

  constructor(jobs, outbox, relay, recorder, settings, log) {
    Object.assign(this, { jobs, outbox, relay, recorder, log });
    // However small they are, only mails on a connection or next in line for one are loaded.
    this.leastWeight = Math.floor(CHARACTERS_IN_MEMORY / (2 * settings.SMTP_CONNECTIONS));
  }

  onModuleInit() {
    this.jobs.workAndSettle(QUEUES.deliveries, JOBS_IN_HAND, (job, putBack) => this.#deliver(job, putBack));
  }

  async #deliver(job, putBack) {
    const turn = { startBy: performance.now() + START_WITHIN_MS, priority: job.data.priority };
    const weight = Math.max(job.data.size ?? 0, this.leastWeight);
    const attempt = await takeTurnBy(this.#memory, { ...turn, weight }, () => this.#attempt(job.id, turn));
    if (!attempt) return this.recorder.discard(job);
    if (attempt === TOO_LATE) return putBack();
    return this.recorder.record({ job, ...attempt });
  }

  /** Gives nothing for a send that no longer waits. */
  async #attempt(sendId, turn) {
    const outgoing = await this.outbox.load(sendId);
    if (!outgoing) return undefined;
    const { compose, ...send } = outgoing;
    const outcome = compose ? await this.#handOver(compose, turn) : DOMAIN_REMOVED;
    return outcome === TOO_LATE ? TOO_LATE : { ...send, outcome };
  }

  async #handOver(compose, turn) {
    let mail;
    try {
      mail = compose();
      return (await this.relay.sendInTurn(mail, turn)) === TOO_LATE ? TOO_LATE : { status: 'delivered' };
    } catch (err) {
      const outcome = mail ? outcomeOfFailure(err) : NOT_SIGNED;
      if (!mail || outcome.cause.startsWith('relay_'))
        this.log.warn({ err }, 'a mail could not be handed over');
      return outcome;
    }
  }
}
