import { createPrivateKey } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { LRUCache } from 'lru-cache';
import { Any } from 'typeorm';
import { Settings } from '../common/settings.js';
import { Domain } from './domain.entity.js';
import { unseal } from './sealing.js';

/** What accepting and delivering mail need to know of domains. */
@Injectable()
@Dependencies(getRepositoryToken(Domain), Settings)
export class SendingDomains {
  // Parsing an RSA key costs more than signing with it, and a domain's key never changes.
  #privateKeys = new LRUCache({
    max: 1000,
    memoMethod: (_id, _stale, { context: sealed }) =>
      createPrivateKey({ key: unseal(sealed, this.settings.SECRET_KEY), format: 'der', type: 'pkcs8' }),
  });

  constructor(domains, settings) {
    Object.assign(this, { domains, settings });
  }

  /** @returns {Promise<Map<string, string>>} the account's verified domains: name to id */
  async verifiedIds({ manager, account }) {
    const sql = `SELECT name, id FROM domains WHERE account_id = $1 AND state = 'verified'`;
    return new Map((await manager.query(sql, [account.id])).map(({ name, id }) => [name, id]));
  }

  /**
   * @returns {Promise<Map<string, () => object>>} for each domain that still exists, a function that gives
   *   nodemailer's `dkim` options, and throws if SECRET_KEY no longer opens that one key
   */
  async signingKeys(ids) {
    const domains = await this.domains.findBy({ id: Any(ids) });
    return new Map(domains.map((domain) => [domain.id, () => this.#dkimOptions(domain)]));
  }

  #dkimOptions({ id, name, dkimSelector, sealedDkimKey }) {
    const privateKey = this.#privateKeys.memo(id, { context: sealedDkimKey });
    return { domainName: name, keySelector: dkimSelector, privateKey };
  }
}
