import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { UsersService } from '../accounts/users.service.js';
import { Settings } from '../common/settings.js';
import { sha256 } from '../common/tokens.js';
import { JobQueue } from '../database/job-queue.js';
import { QUEUES } from '../database/queues.js';
import { RateLimits } from '../database/rate-limits.js';
import { NoticesService } from '../mail/notices.service.js';
import { translatorFor } from './languages.js';
import { LINK_HOURS, LinksService } from './links.service.js';

// No link is shorter-lived than this, so whoever uses up another's five has mailed them working ones.
const LIMIT_SECONDS = 60 * 60;

/**
 * Mails links. A request only queues a job, the same for every address, so its answer cannot tell who
 * has an account. The token is made as the mail goes out, so no job holds one.
 */
@Injectable()
@Dependencies(DataSource, JobQueue, UsersService, LinksService, NoticesService, Settings, RateLimits)
export class LinkMailer {
  #limits = {};

  constructor(dataSource, jobs, users, links, notices, settings, rateLimits) {
    Object.assign(this, { manager: dataSource.manager, jobs, users, links, notices, settings });
    for (const purpose of Object.keys(LINK_HOURS)) {
      this.#limits[purpose] = {
        from: rateLimits.limiter(`${purpose}-from`, { limit: 100, seconds: LIMIT_SECONDS }),
        to: rateLimits.limiter(`${purpose}-to`, { limit: 5, seconds: LIMIT_SECONDS }),
      };
    }
  }

  onModuleInit() {
    this.jobs.work(QUEUES.links, (request) => this.#answer(request));
  }

  /** @param {{ purpose: string, to: string, language: string }} request */
  async request(request, networkAddress) {
    const limit = this.#limits[request.purpose];
    await limit.from(sha256(networkAddress));
    await limit.to(sha256(request.to));
    await this.jobs.add(this.manager, QUEUES.links, [{ data: request }]);
  }

  async #answer(request) {
    const user = await this.users.findByEmail(request.to);
    const isSignUp = request.purpose === 'signup';
    if (isSignUp && user) await this.#send(request, 'existing', '/reset-password');
    else if (isSignUp || user) await this.#sendLink(request, user?.id);
  }

  async #sendLink(request, userId) {
    const { purpose, to } = request;
    const token = await this.links.issue({ purpose, email: to, userId });
    await this.#send(request, purpose, `/${purpose}/confirm?token=${token}`).catch(({ message }) => {
      // The error is logged, and a spam filter's refusal may quote the link.
      throw new Error(message.replaceAll(token, '…'));
    });
  }

  #send({ purpose, to, language }, wording, path) {
    const t = (part) => translatorFor(language)(`mail.${wording}.${part}`, { count: LINK_HOURS[purpose] });
    const paragraphs = [t('opening'), this.settings.PUBLIC_URL + path, t('closing')];
    return this.notices.send({ to, subject: t('subject'), paragraphs });
  }
}
