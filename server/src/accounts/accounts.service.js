import { randomUUID } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { PLANS } from '@postlark/contract';
import { DataSource } from 'typeorm';
import { notFound } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { Settings } from '../common/settings.js';
import { Account } from './account.entity.js';
import { leadingTermOf } from './plan-terms.js';
import { standingOf } from './standing.js';
import { UsersService } from './users.service.js';

/**
 * @typedef {object} Locked A transaction that holds one account's lock.
 * @property {import('typeorm').EntityManager} manager
 * @property {import('./standing.js').Standing} account
 * @property {Date} now the transaction's one clock reading, taken once the lock was won
 */

@Injectable()
@Dependencies(DataSource, Clock, Settings, UsersService)
export class AccountsService {
  constructor(dataSource, clock, settings, users) {
    Object.assign(this, { dataSource, clock, settings, users });
  }

  /** Makes a free account whose owner's address is taken as verified. Gives the owner. */
  create({ email, password }, within = this.dataSource.manager) {
    return within.transaction(async (manager) => {
      const accountId = randomUUID();
      await manager.insert(Account, {
        id: accountId,
        verifiedAddress: email,
        plan: 'free',
        createdAt: this.clock.now(),
      });
      return this.users.add({ accountId, email, password, role: 'owner' }, manager);
    });
  }

  async standing(accountId, now) {
    return standingOf(await this.#read(this.dataSource.manager, accountId), now);
  }

  async leadingTerm(accountId) {
    return leadingTermOf(await this.#read(this.dataSource.manager, accountId), this.clock.now());
  }

  async describe({ accountId, email, kind }) {
    return {
      ...(await this.standing(accountId, this.clock.now())),
      email,
      role: kind,
      testSender: this.settings.testSender,
      supportEmail: this.settings.SUPPORT_EMAIL ?? null,
    };
  }

  /**
   * Runs `work` in a transaction that holds the account's row. Whatever changes an account's sends,
   * counts, keys or domains takes this lock first, so limits hold across processes and no two such
   * transactions can deadlock. Never hold it across SMTP or DNS.
   * @template T
   * @param {(locked: Locked) => Promise<T>} work
   * @returns {Promise<T>}
   */
  withLock(accountId, work) {
    return this.dataSource.transaction(async (manager) => {
      const row = await this.#read(manager, accountId, { mode: 'for_no_key_update' });
      const now = this.clock.now();
      return work({ manager, account: standingOf(row, now), now });
    });
  }

  /** Replaces every plan, bought ones too. A null `monthlyQuota` is unlimited, and a null `expiresAt` never comes. */
  async setPlan(
    accountId,
    { plan, monthlyQuota = PLANS[plan].monthlyQuota, expiresAt = null },
    manager = this.dataSource.manager,
  ) {
    await manager.update(Account, accountId, { plan, monthlyQuota, planExpiresAt: expiresAt, paidUntil: {} });
  }

  /**
   * Records that `plan` is paid for until `expiresAt`, unless it already is for longer.
   * @param {Locked} locked
   */
  async addPaidTime({ manager, account }, plan, expiresAt) {
    const { paidUntil } = await this.#read(manager, account.id);
    if (new Date(paidUntil[plan] ?? 0) >= expiresAt) return;
    await manager.update(Account, account.id, { paidUntil: { ...paidUntil, [plan]: expiresAt } });
  }

  async #read(manager, id, lock) {
    const account = await manager.findOne(Account, { where: { id }, lock });
    if (!account) throw notFound('account');
    return account;
  }
}
