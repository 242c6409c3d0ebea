import { Dependencies, Injectable } from '@nestjs/common';
import { addMs, HOUR_MS } from '@postlark/contract';
import { Any, DataSource, LessThanOrEqual, MoreThan } from 'typeorm';
import { AccountsService } from '../accounts/accounts.service.js';
import { EmailTakenError, UsersService } from '../accounts/users.service.js';
import { notFound } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { Schedule } from '../common/schedule.js';
import { randomToken, sha256 } from '../common/tokens.js';
import { JobQueue } from '../database/job-queue.js';
import { QUEUES } from '../database/queues.js';
import { RateLimits } from '../database/rate-limits.js';
import { SessionsService } from '../sessions/sessions.service.js';
import { Link } from './link.entity.js';

/** How long a link works, for each purpose. */
export const LINK_HOURS = { signup: 24, 'reset-password': 1 };

/** Single-use links, each of which lets whoever reads an address's mail choose its password. */
@Injectable()
@Dependencies(
  DataSource,
  AccountsService,
  UsersService,
  SessionsService,
  JobQueue,
  Clock,
  RateLimits,
  Schedule,
)
export class LinksService {
  constructor(dataSource, accounts, users, sessions, jobs, clock, rateLimits, schedule) {
    Object.assign(this, { manager: dataSource.manager, accounts, users, sessions, jobs, clock });
    this.limitRate = rateLimits.limiter('link-opened', { limit: 300, seconds: 60 });
    schedule.every(HOUR_MS, 'purging links', () => this.purgeExpired());
  }

  /** Gives the token, of which only the hash is kept. */
  async issue({ purpose, email, userId }) {
    const token = randomToken();
    const expiresAt = addMs(this.clock.now(), LINK_HOURS[purpose] * HOUR_MS);
    await this.manager.insert(Link, { tokenHash: sha256(token), purpose, email, userId, expiresAt });
    return token;
  }

  /** Finds a link that still works, and leaves it so: mail scanners open links too. */
  async open(purpose, token, networkAddress) {
    await this.limitRate(sha256(networkAddress));
    const live = { purpose, tokenHash: sha256(token), expiresAt: MoreThan(this.clock.now()) };
    const link = await this.manager.findOneBy(Link, live);
    if (!link) throw notFound('link');
    return link;
  }

  /** Spends an opened link, and with it every other link to its address. */
  use({ tokenHash, email, userId }, password) {
    return this.manager.transaction(async (manager) => {
      // Of two uses at once, the second waits here and then finds its link gone.
      const voided = await this.voidAll([email], manager);
      if (!voided.includes(tokenHash)) throw notFound('link');
      if (userId) await this.#resetPassword(userId, password, manager);
      else await this.#signUp({ email, password }, manager);
    });
  }

  /** Ends the links to some addresses, also those not yet mailed. Gives their tokens' hashes. */
  async voidAll(emails, manager) {
    const deletion = manager.createQueryBuilder().delete().from(Link);
    const { raw } = await deletion
      .where({ email: Any(emails) })
      .returning('token_hash')
      .execute();
    await this.jobs.removeWhere(manager, QUEUES.links, 'to', emails);
    return raw.map((row) => row.token_hash);
  }

  async purgeExpired() {
    await this.manager.delete(Link, { expiresAt: LessThanOrEqual(this.clock.now()) });
  }

  async #signUp(login, manager) {
    await this.accounts.create(login, manager).catch((error) => {
      throw error instanceof EmailTakenError ? notFound('link') : error;
    });
  }

  async #resetPassword(userId, password, manager) {
    await this.users.setPassword(userId, password, manager);
    await this.sessions.endAllOf(userId, manager);
  }
}
