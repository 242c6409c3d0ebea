import { Dependencies, Injectable } from '@nestjs/common';
import { Settings } from '../common/settings.js';
import { JobQueue } from '../database/job-queue.js';
import { QUEUES } from '../database/queues.js';
import { Relay } from './relay.js';

/** @typedef {{ to: string, subject: string, paragraphs: string[] }} Notice */

/** The service's own mail to its users. None of it counts as a send. */
@Injectable()
@Dependencies(Settings, JobQueue, Relay)
export class NoticesService {
  constructor(settings, jobs, relay) {
    Object.assign(this, { settings, jobs, relay });
  }

  onModuleInit() {
    this.jobs.work(QUEUES.notices, (notice) => this.send(notice));
  }

  /**
   * Sends the notices once the transaction commits, with retries. They are stored until then, so they
   * must hold no secret.
   * @param {Notice[]} notices
   */
  enqueue(manager, notices) {
    return this.jobs.add(
      manager,
      QUEUES.notices,
      notices.map((data) => ({ data })),
    );
  }

  /** @param {Notice} notice */
  send({ to, subject, paragraphs }) {
    const mail = {
      from: { name: 'Postlark', address: `no-reply@${this.settings.MAIL_DOMAIN}` },
      to: { address: to },
      subject,
      text: `${paragraphs.join('\n\n')}\n`,
      headers: { 'Auto-Submitted': 'auto-generated' },
    };
    return this.relay.sendFirst(mail);
  }
}
