import { addMs, DAY_MS } from '@postlark/contract';
import { DataSource } from 'typeorm';
import { Account } from '../../../server/src/accounts/account.entity.js';
import { AccountsService } from '../../../server/src/accounts/accounts.service.js';
import { UsersService } from '../../../server/src/accounts/users.service.js';

const needsRenewal = ({ plan, renewsAt }, now) =>
  plan === 'free' || (renewsAt && renewsAt - now < 7 * DAY_MS);

/**
 * Makes a profile's account and logins where they are missing, and keeps its subscription from lapsing.
 * @param {import('./profiles.js').Profile} profile
 * @returns {Promise<string>} the account's id
 */
export async function seedAccount(app, { owner, member, subscription, testsUsed }, now) {
  const accounts = app.get(AccountsService);
  const users = app.get(UsersService);
  const { accountId } = (await users.findByEmail(owner.email)) ?? (await accounts.create(owner));

  if (member && !(await users.findByEmail(member.email)))
    await users.add({ ...member, accountId, role: 'member' });
  if (testsUsed) await app.get(DataSource).manager.update(Account, accountId, { testsUsed });
  if (subscription && needsRenewal(await accounts.standing(accountId, now), now)) {
    await accounts.setPlan(accountId, { ...subscription, expiresAt: addMs(now, 24 * DAY_MS) });
  }
  return accountId;
}
