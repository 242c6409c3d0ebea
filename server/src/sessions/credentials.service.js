import { Dependencies, Injectable } from '@nestjs/common';
import { isPasswordRight } from '../accounts/passwords.js';
import { UsersService } from '../accounts/users.service.js';
import { ApiError } from '../common/api-error.js';
import { Batcher } from '../common/batcher.js';
import { Settings } from '../common/settings.js';
import { sha256 } from '../common/tokens.js';
import { RateLimits } from '../database/rate-limits.js';

const LOCK_SECONDS = 15 * 60;

/** Checks a password, behind the sign-in lock. An unknown email behaves as a wrong password does. */
@Injectable()
@Dependencies(UsersService, RateLimits, Settings)
export class CredentialsService {
  // A try is counted before it is judged. Taking turns keeps a burst of right ones from looking like wrong ones.
  #turns = new Batcher(async ([attempt]) => [await this.#judge(attempt)], { maxWeight: 1 });

  constructor(users, rateLimits, settings) {
    this.users = users;
    this.limitRate = rateLimits.limiter('sign-in', { limit: settings.REQUESTS_PER_MINUTE, seconds: 60 });
    this.triesFromAddress = rateLimits.counter('tries-from-address', { limit: 10, seconds: LOCK_SECONDS });
    this.triesAnywhere = rateLimits.counter('tries-anywhere', { limit: 100, seconds: LOCK_SECONDS });
  }

  /** Gives the user, or throws `invalid_credentials` or `account_locked`. */
  async check({ email, password }, networkAddress) {
    await this.limitRate(sha256(networkAddress));
    return this.#turns.add({ email, password, networkAddress }, email);
  }

  async #judge({ email, password, networkAddress }) {
    const user = await this.users.findByEmail(email);
    // Tries count against one password, so choosing a new one lifts every lock.
    const target = `${email} ${user?.passwordHash}`;
    const tries = [
      await this.#countTry(this.triesFromAddress, sha256(`${target} ${networkAddress}`)),
      await this.#countTry(this.triesAnywhere, sha256(target)),
    ];
    if (await isPasswordRight(password, user?.passwordHash)) {
      await Promise.all(tries.map(({ forget }) => forget()));
      return user;
    }
    await Promise.all(tries.map(({ lockIfLast }) => lockIfLast()));
    throw new ApiError('invalid_credentials', 'The email or password is wrong.');
  }

  async #countTry(counter, key) {
    const { consumedPoints, msBeforeNext } = await counter.penalty(key);
    if (consumedPoints > counter.points) {
      const message = 'Sign-in is locked after too many wrong tries. Wait 15 minutes, or reset the password.';
      throw new ApiError('account_locked', message, { retryAfterMs: msBeforeNext });
    }
    return {
      forget: () => counter.reward(key),
      lockIfLast: () => consumedPoints === counter.points && counter.block(key, LOCK_SECONDS),
    };
  }
}
