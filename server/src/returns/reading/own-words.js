// A notice says its piece at the top.
const READ_MAX = 20_000;

const COPY_ANNOUNCED =
  /^[-=_*|#\s]{2,80}.{0,40}\b(original|returned|unsent|forwarded|copy of)\b.{0,20}\b(message|mail)|^\W{0,10}original (message|mail)( headers| follows)?\W{0,10}$|\b(message|headers?) follows?\W{0,10}$|^below is a copy/i;
const COPY_HEADER = /^(received|return-path|dkim-signature|mime-version):/i;
const QUOTED_OR_SUBJECT = /^>|^(the )?subject\b.{0,25}:/i;

const withoutMarkup = (html) =>
  html.replace(/<(br|\/p|\/div|\/tr|\/h\d)\b[^<>]*>/gi, '\n').replace(/<[^<>]*>/g, '');

/**
 * What a mail's writer said. The mail that it answers can hold any words at all, so its copy, quotes
 * from it and its subject are left out.
 *
 * @param {import('postal-mime').Email} mail
 * @returns {string} trimmed lines
 */
export function ownWordsOf({ text, html = '' }) {
  const lines = (text ?? withoutMarkup(html))
    .slice(0, READ_MAX)
    .split('\n')
    .map((line) => line.replace(/\s+/g, ' ').trim());
  const copyStart = lines.findIndex((line) => COPY_ANNOUNCED.test(line) || COPY_HEADER.test(line));
  return lines
    .slice(0, copyStart === -1 ? undefined : copyStart)
    .filter((line) => !QUOTED_OR_SUBJECT.test(line))
    .join('\n');
}
