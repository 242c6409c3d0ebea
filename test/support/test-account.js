import { randomUUID } from 'node:crypto';
import { DataSource } from 'typeorm';
import { AccountsService } from '../../server/src/accounts/accounts.service.js';
import { UsersService } from '../../server/src/accounts/users.service.js';
import { DomainChecksService } from '../../server/src/domains/domain-checks.service.js';
import { Domain } from '../../server/src/domains/domain.entity.js';
import { DomainsService } from '../../server/src/domains/domains.service.js';
import { insertSends } from '../../dev/server/seed/insert-sends.js';
import { ok } from './api-caller.js';

const uniqueName = (start) => `${start}-${randomUUID().slice(0, 8)}`;

async function signIn(world, login) {
  const { accessToken, userId } = await ok(world.as().post('/session', login));
  return { ...login, userId, token: accessToken, api: world.as(accessToken) };
}

async function addVerifiedDomain(world, account) {
  const name = `${uniqueName('shop')}.example.com`;
  const { id, records } = await world.app.get(DomainsService).add(account.id, { name });
  world.dns.publish(records);
  // As the schedule would, so that the test still has its "Check now".
  const domain = await world.app.get(DataSource).manager.findOneBy(Domain, { id });
  await world.app.get(DomainChecksService).check(domain);
  return name;
}

/**
 * Makes an account, signs its owner in, and gives it one sending key, named "production". A paid one
 * also gets a verified domain.
 * @param {{ plan?: string, quota?: number | null, email?: string }} [options]
 */
export async function createAccount(
  world,
  { plan = 'free', quota, email = `${uniqueName('ops')}@example.com` } = {},
) {
  const accounts = world.app.get(AccountsService);
  const login = { email, password: randomUUID() };
  const { accountId } = await accounts.create(login);
  const account = { id: accountId, ...(await signIn(world, login)) };
  const isPaid = plan !== 'free';

  account.setPlan = (newPlan, options) => accounts.setPlan(accountId, { plan: newPlan, ...options });
  account.createKey = async ({ name = uniqueName('key'), permission = 'sending' } = {}) => {
    const { key, secret } = await ok(account.api.post('/keys', { name, permission }));
    return { ...key, secret, api: world.as(secret) };
  };
  account.addMember = async () => {
    const member = { email: `${uniqueName('dev')}@example.com`, password: randomUUID() };
    await world.app.get(UsersService).add({ ...member, accountId, role: 'member' });
    return signIn(world, member);
  };

  if (isPaid) {
    await account.setPlan(plan, { monthlyQuota: quota });
    account.domain = await addVerifiedDomain(world, account);
  }
  account.key = await account.createKey({ name: 'production' });
  account.sender = isPaid ? `hello@${account.domain}` : `test@${world.environment.MAIL_DOMAIN}`;

  /** A body that this account may send, with any fields replaced. */
  account.mail = (fields) => ({
    from: account.sender,
    to: isPaid ? 'customer@example.org' : email,
    subject: 'Your receipt',
    text: 'Thank you.',
    ...fields,
  });
  account.send = (fields, headers) => account.key.api.post('/emails', account.mail(fields), headers);

  /** Adds `count` past sends; `fields`, or what it gives for each index, is as for `insertSends`. */
  account.addHistory = (count, fields) => {
    const createdAt = world.clock.now();
    const sends = Array.from({ length: count }, (_, index) => ({
      recipient: `customer-${index}@example.org`,
      subject: `Your receipt #${1000 + index}`,
      status: 'delivered',
      createdAt,
      ...(typeof fields === 'function' ? fields(index) : fields),
    }));
    return insertSends(world.app, { accountId, keyId: account.key.id, sender: account.sender }, sends);
  };
  return account;
}
