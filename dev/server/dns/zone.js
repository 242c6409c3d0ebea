import dns2 from 'dns2';

const { CLASS, TYPE } = dns2.Packet;

// One TXT string holds 255 bytes, so a DNS host splits a longer value.
const toStrings = (value) => (Array.isArray(value) ? value : value.match(/.{1,255}/gs));

const DATA_BY_TYPE = {
  A: ({ value }) => ({ address: value }),
  CNAME: ({ value }) => ({ domain: value }),
  MX: ({ value, priority }) => ({ exchange: value, priority }),
  TXT: ({ value }) => ({ data: toStrings(value) }),
};

/** What an operator publishes, for a service that runs on loopback. */
export const operatorRecords = (mailDomain) => [
  { type: 'TXT', host: `spf.${mailDomain}`, value: 'v=spf1 ip4:127.0.0.1 -all' },
  { type: 'A', host: `returns.${mailDomain}`, value: '127.0.0.1' },
  { type: 'MX', host: mailDomain, value: `returns.${mailDomain}`, priority: 10 },
  { type: 'TXT', host: mailDomain, value: `v=spf1 include:spf.${mailDomain} -all` },
];

/** `records`, less those with the host and type of one of `others`. */
export const without = (records, others) =>
  records.filter(({ host, type }) => !others.some((other) => other.host === host && other.type === type));

/** @returns {object[] | null} dns2's answers to a question, or null where the name does not exist */
export function answersTo({ name, type }, records) {
  const recordsAt = (host) => records.filter((record) => record.host === host.toLowerCase());
  const own = recordsAt(name);
  if (own.length === 0) return null;
  const aliased = own.filter((record) => record.type === 'CNAME').flatMap(({ value }) => recordsAt(value));
  return [...own, ...aliased]
    .filter((record) => record.type === 'CNAME' || TYPE[record.type] === type)
    .map((record) => ({
      name: record.host,
      type: TYPE[record.type],
      class: CLASS.IN,
      ttl: 0,
      ...DATA_BY_TYPE[record.type](record),
    }));
}
