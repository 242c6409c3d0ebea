import { foldCase } from '@postlark/contract';

const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const MESSAGE_ID = new RegExp(`^(?:message-id: ?)?["<]?(${UUID})(?:@[^ <>]+)?[">]?$`);
const NAMED_ADDRESS = /^[^<>]*< ?([^ <>@]+@[^ <>@]+) ?>[,;]?$/;
const MAIL_LINK = /^mailto:(\S+)$/;

// Folded here and not by ILIKE, whose idea of letter case depends on the database's locale.
const searchable = (text) =>
  foldCase(text)
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();

/** What a search looks through. No term holds a line break, so none matches across the two parts. */
export const searchTextOf = ({ recipient, subject }) => `${searchable(recipient)}\n${searchable(subject)}`;

/**
 * Reads what was typed or pasted into the search field.
 * @returns {{ pattern: string, sendId: string | undefined }} a LIKE pattern, and the id if it is one
 */
export function readSearch(typed) {
  const text = searchable(typed);
  const sendId = MESSAGE_ID.exec(text)?.[1];
  const term = sendId ?? (NAMED_ADDRESS.exec(text) ?? MAIL_LINK.exec(text))?.[1] ?? text;
  return { pattern: `%${term.replace(/[\\%_]/g, '\\$&')}%`, sendId };
}
