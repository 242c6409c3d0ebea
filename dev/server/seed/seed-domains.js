import { addMs, DAY_MS, HOUR_MS } from '@postlark/contract';
import { DataSource } from 'typeorm';
import { Settings } from '../../../server/src/common/settings.js';
import { wantedRecords } from '../../../server/src/domains/dns-records.js';
import { DomainChecksService } from '../../../server/src/domains/domain-checks.service.js';
import { Domain } from '../../../server/src/domains/domain.entity.js';
import { newDomain } from '../../../server/src/domains/new-domain.js';
import { idFor } from './chance.js';

const clipped = (record) => ({ ...record, value: record.value.slice(0, 255) });

/** The age and the published records that bring a real check to each state. */
const SET_UPS = {
  verified: { ageMs: 120 * DAY_MS, published: Object.values },
  pending: { ageMs: 2 * HOUR_MS, published: ({ spf }) => [spf] },
  failed: { ageMs: 9 * DAY_MS, published: ({ spf, dmarc, dkim }) => [spf, dmarc, clipped(dkim)] },
};

/**
 * Adds a profile's domains where they are missing, publishes their records and checks them. One that a
 * developer has verified stays so, and one that they added under the same name is left alone.
 * @param {import('./profiles.js').Profile & { accountId: string }} profile
 */
export async function seedDomains({ app, dns }, { accountId, domains }, now) {
  const { MAIL_DOMAIN, SECRET_KEY } = app.get(Settings);
  const stored = app.get(DataSource).getRepository(Domain);

  for (const [state, name] of Object.entries(domains)) {
    const { ageMs, published } = SET_UPS[state];
    const own = { id: idFor(`${accountId} ${name}`), accountId, name, createdAt: addMs(now, -ageMs) };
    const found = (await stored.findOneBy({ accountId, name })) ?? (await newDomain(own, SECRET_KEY));
    if (found.id !== own.id) continue;

    await dns.publish(published(wantedRecords(found, MAIL_DOMAIN)));
    const domain = await stored.save({
      ...found,
      ...own,
      state: found.state === 'failed' ? 'pending' : found.state,
    });
    await app.get(DomainChecksService).check(domain);
  }
}
