import { z } from 'zod';
import { HOUR_MS } from './calendar.js';
import { anyCase, count, id, time } from './fields.js';
import { apiKeySchema } from './keys.js';
import { isStorableText } from './text.js';

/** In the order of the filter's chips. */
export const SEND_STATUSES = ['queued', 'delivered', 'bounced', 'complained', 'failed'];

const STATUS_PROGRESS = ['queued', 'failed', 'delivered', 'bounced', 'complained'];

/** A status only moves forward, and may skip steps. */
export const isStatusAfter = (status, other) =>
  STATUS_PROGRESS.indexOf(status) > STATUS_PROGRESS.indexOf(other);

/** Why a send bounced, failed or still waits. */
export const SEND_CAUSES = [
  'no_such_mailbox',
  'no_such_domain',
  'mailbox_disabled',
  'mailbox_full',
  'message_too_large',
  'content_refused',
  'policy',
  'authentication',
  'unreachable',
  'server_busy',
  'relay_unreachable',
  'relay_refused',
  'domain_removed',
  'other',
];

export const SENDS_PAGE_SIZE = 50;
export const SEARCH_MAX = 1000;

const sendStatus = z.enum(SEND_STATUSES);
const sendCause = z.enum(SEND_CAUSES);

export const sendSchema = z.object({
  id: id.describe('The message ID. The mail’s Message-ID header is <id@sender’s domain>.'),
  to: z.string().describe('The bare address'),
  from: z.string(),
  subject: z.string(),
  status: sendStatus,
  cause: sendCause
    .nullable()
    .describe('Set on bounced and failed sends, and on queued ones that were deferred'),
  smtpCode: z.string().nullable().describe('The enhanced status code, such as 5.1.1, or else the reply code'),
  bounceReason: z.string().nullable().describe('The latest reason, in the remote server’s words'),
  createdAt: time,
  lastEventAt: time,
});

export const sendDetailSchema = sendSchema.extend({
  key: apiKeySchema
    .pick({ id: true, name: true, prefix: true, revokedAt: true })
    .describe('The key that sent it'),
});

export const sendPageSchema = z.object({
  items: z.array(sendSchema).describe('Newest first: by createdAt, then by id, both descending'),
  nextCursor: z.string().nullable(),
});

export const statusCountsSchema = z.object(
  Object.fromEntries(SEND_STATUSES.map((status) => [status, count])),
);

const causeCounts = z.array(z.object({ cause: sendCause, count })).describe('Largest first');

export const sendCountsSchema = statusCountsSchema.extend({
  all: count,
  causes: z.object({ bounced: causeCounts, failed: causeCounts }),
});

/** An empty query parameter is no filter. */
const filter = (schema) =>
  z
    .preprocess((value) => (typeof value === 'string' ? value.trim() || undefined : value), schema.optional())
    .optional();

// ISO 8601 also allows 09:00 and +0100, and a plus that is not escaped in a query arrives as a space.
const inFullForm = (text) =>
  text
    .replace(/[ +](\d\d):?(\d\d)$/, '+$1:$2')
    .replace(/-(\d\d)(\d\d)$/, '-$1:$2')
    .replace(/T\d\d:\d\d(?=[Z+-])/, '$&:00');

const bound = z.preprocess(
  (value) => (typeof value === 'string' ? inFullForm(value) : value),
  z.iso
    .datetime({ offset: true, error: 'Give an ISO time with its zone, such as 2027-01-31T09:00:00Z.' })
    .transform((text) => new Date(text)),
);

const wholeHour = bound.refine((date) => date % HOUR_MS === 0, 'Give a whole UTC hour.');

export const sendQuerySchema = z.object({
  status: filter(anyCase(z.enum(['all', ...SEND_STATUSES]))),
  cause: filter(anyCase(sendCause)),
  q: filter(z.string().max(SEARCH_MAX).refine(isStorableText, 'Leave out NUL characters.')),
  since: filter(bound),
  until: filter(bound),
  cursor: filter(z.string()),
  limit: filter(z.coerce.number().int().min(1).max(100)),
});

export const sendCountsQuerySchema = z.object({ since: filter(wholeHour), until: filter(wholeHour) });
