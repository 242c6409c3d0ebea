import { z } from 'zod';
import { INPUT_MESSAGES } from './errors.js';
import { count, id, time } from './fields.js';

export const DOMAIN_CHECK_INTERVAL_SECONDS = 60;

const LABEL = /^[a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?$/;

/** @returns {string | undefined} why a lower-case name is not a domain name */
export function domainNameFault(name) {
  if (name === '') return INPUT_MESSAGES.domainRequired;
  if (/[:/?#]/.test(name)) return INPUT_MESSAGES.domainIsUrl;
  if (name.includes('@')) return INPUT_MESSAGES.domainIsAddress;
  if (name.length > 253) return INPUT_MESSAGES.domainTooLong;
  if (/[\u0080-\uFFFF]/.test(name)) return INPUT_MESSAGES.domainNotAscii;
  const labels = name.split('.');
  if (!labels.every((label) => LABEL.test(label))) return INPUT_MESSAGES.domainBadLabel;
  if (labels.length < 2) return INPUT_MESSAGES.domainNeedsDot;
  if (/^\d+$/.test(labels[labels.length - 1])) return INPUT_MESSAGES.domainIsNumeric;
  return undefined;
}

/** Spaces around a name, capitals and a zone file's final dot make no difference. */
export const normalizeDomainName = (name) =>
  name
    .trim()
    .toLowerCase()
    .replace(/([^.])\.$/, '$1');

export const newDomainSchema = z.object({
  name: z
    .string(INPUT_MESSAGES.domainRequired)
    .overwrite(normalizeDomainName)
    .refine((name) => !domainNameFault(name), { error: ({ input }) => domainNameFault(input) }),
});

const verificationState = z.enum(['pending', 'verified', 'failed']);

const dnsRecordSchema = z.object({
  purpose: z.enum(['spf', 'dkim', 'dmarc', 'return_path']),
  type: z.enum(['TXT', 'CNAME', 'MX']),
  host: z.string().describe('The full name'),
  value: z.string(),
  priority: count.nullable(),
  status: verificationState,
  problem: z
    .enum(['missing', 'mismatch', 'duplicate'])
    .nullable()
    .describe('What the last look-up found wrong'),
});

export const domainSchema = z.object({
  id,
  name: z.string(),
  state: verificationState,
  createdAt: time,
  lastCheckedAt: time.nullable(),
  records: z.array(dnsRecordSchema),
});

export const domainListSchema = z.object({ items: z.array(domainSchema) });

export const removedDomainSchema = z.object({ id });
