import { z } from 'zod';
import { id } from './fields.js';
import { characterCount, isSingleLine, isStorableText } from './text.js';

export const MAX_RECIPIENTS = 50;
const SUBJECT_MAX = 998;
// Room for every recipient to be given several times over; the exact limit is checked once they are read.
const ADDRESS_LIST_MAX = 4 * MAX_RECIPIENTS;
const ADDRESS_TEXT_MAX = 30_000;

function isTooLong(value) {
  const entries = Array.isArray(value) ? value : [value];
  const texts = entries.filter((entry) => typeof entry === 'string');
  return entries.length > ADDRESS_LIST_MAX || texts.join('').length > ADDRESS_TEXT_MAX;
}

const addresses = z.preprocess(
  (value, context) => {
    // Checked first, since zod would otherwise report on each entry of a huge list.
    if (isTooLong(value)) context.addIssue(`Give at most ${MAX_RECIPIENTS} addresses.`);
    return value;
  },
  z.union([z.string(), z.array(z.string())], 'Give an address, or a list of them.'),
);

const body = z
  .string('Give text.')
  .refine(isStorableText, 'Leave out NUL characters and broken surrogate pairs.')
  .nullish();

const unsupportedField = ({ code }) =>
  code === 'unrecognized_keys' ? 'This field is not supported.' : undefined;

export const emailSchema = z
  .strictObject(
    {
      from: addresses.describe('One sender: jo@example.com, or Jo <jo@example.com>'),
      to: addresses.describe(`With cc and bcc, at most ${MAX_RECIPIENTS} recipients`),
      cc: addresses.nullish(),
      bcc: addresses.nullish(),
      reply_to: addresses.nullish(),
      subject: z
        .string('Give a subject.')
        .regex(/\S/, 'Give a subject.')
        .refine(isSingleLine, 'Leave out line breaks and other control characters.')
        .refine(
          (subject) => subject.length <= 2 * SUBJECT_MAX && characterCount(subject) <= SUBJECT_MAX,
          `Use at most ${SUBJECT_MAX} characters.`,
        )
        .describe(`One line of at most ${SUBJECT_MAX} characters`),
      text: body,
      html: body,
    },
    { error: unsupportedField },
  )
  .refine(({ text, html }) => text || html, { path: ['text'], error: 'Give text, html or both.' });

export const acceptedEmailSchema = z.object({
  id: id.describe('The first recipient’s message ID'),
  ids: z.array(id).describe('One message ID for each recipient, in the order to, cc, bcc'),
});
