import { ACCESS_TOKEN_START, KEY_SECRET_START } from '@postlark/contract';

const REMOVED = '[removed]';
const PRIVATE_WORD = new RegExp(`@|%40|${KEY_SECRET_START}|${ACCESS_TOKEN_START}`, 'i');
const STACK_FRAME = /^\s+at /;
const JSON_ESCAPE = /\\(u[\da-f]{4}|.)/g;
const URL_ESCAPE = /%[\dA-F]{2}/g;

const secretReaders = new Set();

/**
 * Keeps a secret that has no pattern, such as a password, out of reports. It is read only when an error is
 * scrubbed, so no copy is kept.
 * @param {() => string} readSecret
 * @returns {() => void} to call once the app no longer holds the secret
 */
export function withholdFromReports(readSecret) {
  secretReaders.add(readSecret);
  return () => {
    secretReaders.delete(readSecret);
  };
}

const lettersAndDigits = (text) => text.replace(/[^a-z\d]/gi, '');

// JSON and URLs escape a secret's other characters, and leave its letters and digits as they are. A
// secret that has none matches every text, which errs on the safe side.
const quotesSecret = (text, secret) =>
  [text, text.replace(JSON_ESCAPE, ''), text.replace(URL_ESCAPE, '')].some((reading) =>
    lettersAndDigits(reading).includes(lettersAndDigits(secret)),
  );

function scrubText(text) {
  const secrets = Array.from(secretReaders, (read) => read()).filter(Boolean);
  // All of it goes, since a gap in a familiar message would give the secret away.
  if (secrets.some((secret) => quotesSecret(text, secret))) return REMOVED;
  return text.replace(/\S+/g, (word) => (PRIVATE_WORD.test(word) ? REMOVED : word));
}

const textOf = (value, otherwise) => (typeof value === 'string' ? value : otherwise);

/**
 * @param {unknown} thrown
 * @returns {Error} a copy with only a name, a message and a stack, and no key, token, password or address
 */
export function scrubError(thrown) {
  const message = textOf(thrown?.message, textOf(thrown, `Thrown: ${typeof thrown}`));
  const frames = textOf(thrown?.stack, '')
    .replace(message, '')
    .split('\n')
    .filter((line) => STACK_FRAME.test(line));

  const error = new Error(scrubText(message));
  error.name = scrubText(thrown instanceof Error ? String(thrown.name) : 'Error');
  error.stack = [String(error), ...frames.map(scrubText)].join('\n');
  return error;
}
