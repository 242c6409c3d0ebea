import { BADNAME, NODATA, NOTFOUND, Resolver } from 'node:dns/promises';
import { getDomain } from 'tldts';
import { PURPOSES, spfIncludeOf, wantedRecords } from './dns-records.js';
import { dkimProblem, readDmarc, returnPathProblem, spfProblem } from './record-rules.js';

/**
 * @typedef {Record<string, { problem: import('./record-rules.js').Problem, host?: string, value?: string }>} Findings
 *   By purpose. A record whose look-up got no answer is left out.
 */

const DEADLINE_MS = 6000;

// BADNAME: the domain's name leaves no room for the record's host within DNS's 253 characters.
function noneIfAbsent(error) {
  if ([NOTFOUND, NODATA, BADNAME].includes(error.code)) return [];
  throw error;
}

async function textsAt(resolver, host) {
  const records = await resolver.resolveTxt(host).catch(noneIfAbsent);
  return records.map((strings) => strings.join(''));
}

// RFC 7489, section 6.6.3: a domain with no policy of its own has that of its registered domain.
async function findPolicy(resolver, name) {
  for (const owner of new Set([name, getDomain(name, { allowPrivateDomains: true }) ?? name])) {
    const host = `_dmarc.${owner}`;
    const finding = readDmarc(await textsAt(resolver, host));
    if (finding.problem !== 'missing') return { ...finding, host };
  }
  return { problem: 'missing' };
}

function lookUps(resolver, domain, mailDomain) {
  const { spf, dkim, return_path: mx } = wantedRecords(domain, mailDomain);
  return {
    spf: async () => ({ problem: spfProblem(await textsAt(resolver, spf.host), spfIncludeOf(mailDomain)) }),
    dkim: async () => ({ problem: dkimProblem(await textsAt(resolver, dkim.host), domain.dkimPublicKey) }),
    dmarc: () => findPolicy(resolver, domain.name),
    return_path: async () => ({
      problem: returnPathProblem(await resolver.resolveMx(mx.host).catch(noneIfAbsent), mx.value),
    }),
  };
}

/**
 * Looks a domain's records up, all at once, for six seconds at most.
 * @returns {Promise<Findings>}
 */
export async function surveyDns(domain, { DNS_SERVERS, MAIL_DOMAIN }, purposes = PURPOSES) {
  const resolver = new Resolver({ timeout: 1500, tries: 2 });
  if (DNS_SERVERS.length > 0) resolver.setServers(DNS_SERVERS);
  const lookUp = lookUps(resolver, domain, MAIL_DOMAIN);

  const deadline = setTimeout(() => resolver.cancel(), DEADLINE_MS);
  const results = await Promise.allSettled(
    purposes.map(async (purpose) => [purpose, await lookUp[purpose]()]),
  );
  clearTimeout(deadline);
  return Object.fromEntries(results.map(({ value }) => value).filter(Boolean));
}
