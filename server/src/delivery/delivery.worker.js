import { Dependencies, Injectable } from '@nestjs/common';
import PQueue from 'p-queue';
import { LOG } from '../common/log.js';
import { Settings } from '../common/settings.js';
import { JobQueue } from '../database/job-queue.js';
import { QUEUES } from '../database/queues.js';
import { Relay } from '../mail/relay.js';
import { Outbox } from './outbox.js';
import { OutcomeRecorder } from './outcome-recorder.js';
import { DOMAIN_REMOVED } from './removed-domains.worker.js';
import { outcomeOfFailure } from './smtp-outcome.js';

const JOBS_IN_HAND = 400;
// An attempt begun later than this could outlive its job, and another process would send it again.
const START_WITHIN_MS = 8000;

/** Hands each queued send to the relay, at least once. */
@Injectable()
@Dependencies(JobQueue, Outbox, Relay, OutcomeRecorder, Settings, LOG)
export class DeliveryWorker {
  constructor(jobs, outbox, relay, recorder, settings, log) {
    Object.assign(this, { jobs, outbox, relay, recorder, log });
    // A body can be 2 MB, so only those on a connection, or next in line for one, are in memory.
    this.loadedMail = new PQueue({ concurrency: 2 * settings.SMTP_CONNECTIONS });
  }

  onModuleInit() {
    this.jobs.workAndSettle(QUEUES.deliveries, JOBS_IN_HAND, (job, putBack) => this.#deliver(job, putBack));
  }

  async #deliver(job, putBack) {
    const startBy = performance.now() + START_WITHIN_MS;
    const { priority } = job.data;
    const attempt = await this.loadedMail.add(() => this.#attempt(job.id, priority, startBy), { priority });
    if (!attempt) return this.recorder.discard(job);
    if (!attempt.outcome) return putBack();
    return this.recorder.record({ job, ...attempt });
  }

  /** Gives nothing for a send that no longer waits, and no outcome for one whose turn came too late. */
  async #attempt(sendId, priority, startBy) {
    const outgoing = await this.outbox.load(sendId);
    if (!outgoing) return undefined;
    const { mail, ...send } = outgoing;
    if (!mail) return { ...send, outcome: DOMAIN_REMOVED };
    const handOverInTime = (sendMail) =>
      performance.now() < startBy ? this.#handOver(sendMail, mail) : undefined;
    return { ...send, outcome: await this.relay.withConnection(handOverInTime, priority) };
  }

  async #handOver(sendMail, mail) {
    try {
      await sendMail(mail);
      return { status: 'delivered' };
    } catch (err) {
      const outcome = outcomeOfFailure(err);
      if (outcome.cause.startsWith('relay_')) this.log.warn({ err }, 'the relay did not take a mail');
      return outcome;
    }
  }
}
