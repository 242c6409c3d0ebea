// Mail libraries guess at a damaged address: nodemailer reads "jo smith@example.com" as smith@example.com.
// A guess would send someone's password reset to a stranger, so this reader refuses instead.
import { domainToASCII } from 'node:url';
import { domainNameFault, isSingleLine } from '@postlark/contract';
import { decodeWords } from 'postal-mime';
import { withAsciiDomain } from '../mail/ascii-domain.js';

/** @typedef {{ name: string, address: string }} Mailbox */

export class MailboxError extends Error {}

const NAME_MAX = 256;
const QUOTED = /"(?:[^"\\]|\\.)*"/.source;
const LIST_PIECE = new RegExp(`(?:${QUOTED}|[^",;])*(?:[,;]|$)`, 'gy');
const EMPTY_PIECE = /^\s*[,;]?$/;
const NAMED = new RegExp(`^(?:(${QUOTED}) *|([^<>]*))<([^<>]*)>$`);
const ATOM = "[\\p{L}\\p{M}\\p{N}!#$%&'*+/=?^_`{|}~-]+";
const ADDRESS = new RegExp(`^(${ATOM}(?:\\.${ATOM})*)@([\\p{L}\\p{M}\\p{N}.-]+)$`, 'u');

function notAnAddress(text) {
  const shown = text.length > 80 ? `${text.slice(0, 80).toWellFormed()}…` : text;
  return new MailboxError(`“${shown}” is not an address. Write jo@example.com or Jo <jo@example.com>.`);
}

function readAddress(text) {
  const [, localPart, domain] = (text.length <= 254 && ADDRESS.exec(text.normalize('NFC'))) || [];
  if (!domain || Buffer.byteLength(localPart) > 64 || domainNameFault(domainToASCII(domain)))
    throw notAnAddress(text);
  return `${localPart}@${domain.toLowerCase()}`;
}

function requireSingleLine(text) {
  if (!isSingleLine(text)) throw new MailboxError('Leave out line breaks and other control characters.');
}

function readMailbox(text) {
  requireSingleLine(text);
  const [, quotedName, plainName = '', bracketed = text] = NAMED.exec(text) ?? [];
  const address = readAddress(bracketed.trim());
  // Python's and Go's standard libraries write a name with accents as encoded words (RFC 2047).
  const name = decodeWords(quotedName?.slice(1, -1).replace(/\\(.)/g, '$1') ?? plainName).trim();
  requireSingleLine(name);
  const hidesAnotherAddress = /\S@\S/.test(plainName) && name.toLowerCase() !== address.toLowerCase();
  if (hidesAnotherAddress) throw notAnAddress(text);
  if (name.length > NAME_MAX) throw new MailboxError(`Use a display name of at most ${NAME_MAX} characters.`);
  return { name, address };
}

/**
 * Reads one mailbox, or several with commas or semicolons between them. A comma before any address is
 * part of a name, as in `Acme, Inc. <billing@example.com>`.
 * @returns {Mailbox[]}
 * @throws {MailboxError}
 */
export function readMailboxes(text) {
  const pieces = text.match(LIST_PIECE) ?? [];
  if (pieces.join('') !== text) throw new MailboxError('A quotation mark is not closed.');
  const mailboxes = [];
  let pending = '';
  for (const piece of pieces) {
    if (!pending && EMPTY_PIECE.test(piece)) continue;
    pending += piece;
    if (!piece.includes('@')) continue;
    mailboxes.push(readMailbox(pending.replace(/[,;]$/, '').trim()));
    pending = '';
  }
  if (pending) throw notAnAddress(pending.trim());
  return mailboxes;
}

/** Two addresses are one recipient when this gives the same for both. */
export const identityOf = (address) => withAsciiDomain(address).toLowerCase();
