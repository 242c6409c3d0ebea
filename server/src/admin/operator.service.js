import { Dependencies, Injectable } from '@nestjs/common';
import { PLANS } from '@postlark/contract';
import { AccountsService } from '../accounts/accounts.service.js';
import { UsersService } from '../accounts/users.service.js';

/** What an operator can do from the command line. Each method gives a line to print. */
@Injectable()
@Dependencies(AccountsService, UsersService)
export class OperatorService {
  constructor(accounts, users) {
    Object.assign(this, { accounts, users });
  }

  async createAccount(email, password) {
    await this.accounts.create({ email, password });
    return `Created a free account for ${email}.`;
  }

  async addMember(ownerEmail, email, password) {
    const { accountId, role } = await this.#user(ownerEmail);
    if (role !== 'owner') throw new Error(`${ownerEmail} is a member. Name the account’s owner.`);
    await this.users.add({ accountId, email, password, role: 'member' });
    return `Added ${email} to the account of ${ownerEmail}.`;
  }

  async removeMember(email) {
    const { id, role } = await this.#user(email);
    if (role === 'owner') throw new Error(`${email} owns an account, and only a member can be removed.`);
    await this.users.remove(id);
    return `Removed ${email}, and signed them out. Keys that they made still work.`;
  }

  /** @param {number | null} [monthlyQuota] the plan's own by default; null is unlimited */
  async setPlan(email, plan, monthlyQuota) {
    if (plan === 'free' && monthlyQuota !== undefined) throw new Error('--quota is for paid plans.');
    const { accountId } = await this.#user(email);
    await this.accounts.setPlan(accountId, { plan, monthlyQuota });
    return `The account of ${email} is on ${PLANS[plan].name}.`;
  }

  async #user(email) {
    const user = await this.users.findByEmail(email);
    if (!user) throw new Error(`There is no login for ${email}.`);
    return user;
  }
}
