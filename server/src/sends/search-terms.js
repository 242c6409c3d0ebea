import { foldCase } from '@postlark/contract';

const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const MESSAGE_ID = new RegExp(`^(?:message-id: ?)?["<]?(${UUID})(?:@[^ <>]+)?[">]?$`);
const NAMED_ADDRESS = /^[^<>]*< ?([^ <>@]+@[^ <>@]+) ?>[,;]?$/;
const MAIL_LINK = /^mailto:(\S+)$/;
const WORD = /(?<=(.?))[\p{L}\p{N}]{3,}(?=(.?))/gu;
const MAX_WORDS = 20;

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
 * @returns {{ term: string, words: string[], sendId: string | undefined }} `words` are the term's first
 *   few that are long enough for the index, each with the characters beside it
 */
export function readSearch(typed) {
  const text = searchable(typed);
  const sendId = MESSAGE_ID.exec(text)?.[1];
  const term = sendId ?? (NAMED_ADDRESS.exec(text) ?? MAIL_LINK.exec(text))?.[1] ?? text;
  const words = [...term.matchAll(WORD)]
    .slice(0, MAX_WORDS)
    .map(([word, before, after]) => before + word + after);
  return { term, words, sendId };
}
