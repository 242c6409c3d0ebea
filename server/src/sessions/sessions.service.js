import { randomUUID } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { ACCESS_TOKEN_START, addMs, DAY_MS, HOUR_MS } from '@postlark/contract';
import { LessThanOrEqual } from 'typeorm';
import { ApiError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { Schedule } from '../common/schedule.js';
import { randomToken, sha256 } from '../common/tokens.js';
import { CredentialsService } from './credentials.service.js';
import { Session } from './session.entity.js';

const LIFETIME_MS = 30 * DAY_MS;

@Injectable()
@Dependencies(getRepositoryToken(Session), CredentialsService, Clock, Schedule)
export class SessionsService {
  constructor(sessions, credentials, clock, schedule) {
    Object.assign(this, { sessions, credentials, clock });
    schedule.every(HOUR_MS, 'purging sessions', () => this.purgeExpired());
  }

  async signIn(login, networkAddress) {
    const user = await this.credentials.check(login, networkAddress);
    const accessToken = ACCESS_TOKEN_START + randomToken();
    const expiresAt = addMs(this.clock.now(), LIFETIME_MS);
    // The guard keeps a sign-in that races with a password reset from outliving the reset.
    const started = await this.sessions.query(
      `INSERT INTO sessions (id, user_id, token_hash, expires_at)
       SELECT $1, id, $2, $3 FROM users WHERE id = $4 AND password_hash = $5 FOR SHARE
       RETURNING id`,
      [randomUUID(), sha256(accessToken), expiresAt, user.id, user.passwordHash],
    );
    if (started.length === 0)
      throw new ApiError('invalid_credentials', 'The password has just been changed.');
    return { userId: user.id, email: user.email, accessToken, expiresAt };
  }

  /** @returns {Promise<import('../common/endpoint.js').Caller>} */
  async authenticate(accessToken) {
    const [caller] = await this.sessions.query(
      `SELECT s.id, u.role AS kind, u.account_id AS "accountId", u.email
       FROM sessions s JOIN users u ON u.id = s.user_id
       WHERE s.token_hash = $1 AND s.expires_at > $2`,
      [sha256(accessToken), this.clock.now()],
    );
    if (!caller) throw new ApiError('invalid_token', 'The session has ended. Sign in again.');
    return caller;
  }

  async end(sessionId) {
    await this.sessions.delete(sessionId);
    return { signedOut: true };
  }

  async endAllOf(userId, manager) {
    await manager.delete(Session, { userId });
  }

  async purgeExpired() {
    await this.sessions.delete({ expiresAt: LessThanOrEqual(this.clock.now()) });
  }
}
