export const PURPOSES = ['spf', 'dkim', 'dmarc', 'return_path'];

/** Return addresses are on a subdomain, which leaves the SPF and MX of the customer's own mail untouched. */
export const returnHostOf = (name) => `send.${name}`;

export const spfIncludeOf = (mailDomain) => `spf.${mailDomain}`;

/** The records that a domain is asked to publish, by purpose. */
export const wantedRecords = ({ name, dkimSelector, dkimPublicKey }, mailDomain) => ({
  spf: { type: 'TXT', host: returnHostOf(name), value: `v=spf1 include:${spfIncludeOf(mailDomain)} ~all` },
  dkim: {
    type: 'TXT',
    host: `${dkimSelector}._domainkey.${name}`,
    value: `v=DKIM1; k=rsa; p=${dkimPublicKey}`,
  },
  dmarc: { type: 'TXT', host: `_dmarc.${name}`, value: 'v=DMARC1; p=none;' },
  return_path: { type: 'MX', host: returnHostOf(name), value: `returns.${mailDomain}`, priority: 10 },
});

function statusOf(finding, state) {
  if (!finding || (finding.problem === 'missing' && state === 'pending')) return 'pending';
  return finding.problem ? 'failed' : 'verified';
}

/** A domain's records as the API gives them. A DMARC policy that was found takes the suggestion's place. */
export function recordsOf(domain, mailDomain) {
  const wanted = wantedRecords(domain, mailDomain);
  return PURPOSES.map((purpose) => ({
    purpose,
    priority: null,
    problem: null,
    ...wanted[purpose],
    ...domain.findings[purpose],
    status: statusOf(domain.findings[purpose], domain.state),
  }));
}
