import { ApiError, invalidInput } from '../common/api-error.js';

// Two megabytes of "[[[" or "{},{}" would parse into a hundred. No valid body has a tenth of this many.
const MAX_VALUES = 20_000;
const MAX_NAME_BYTES = 100;
const [QUOTE, BACKSLASH, COMMA, COLON, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] =
  Buffer.from('"\\,:[]{}');

// Fatal, so that text in another encoding is refused and not mailed out garbled.
const utf8 = new TextDecoder('utf-8', { fatal: true });

function endOfString(bytes, start) {
  let at = start;
  while (at < bytes.length && bytes[at] !== QUOTE) at += bytes[at] === BACKSLASH ? 2 : 1;
  return at;
}

function tooManyValues(field) {
  const message = `The body holds more than ${MAX_VALUES} values.`;
  return field ? invalidInput({ [field]: message }) : new ApiError('validation_error', message);
}

/** Counts values without building them, and names the top-level field in which they become too many. */
function requireFewValues(bytes) {
  let values = 0;
  let depth = 0;
  let lastString = [0, 0];
  let field = lastString;
  for (let at = 0; at < bytes.length; at += 1) {
    const byte = bytes[at];
    const opens = byte === OPEN_LIST || byte === OPEN_OBJECT;
    if (byte === QUOTE) {
      const start = at + 1;
      at = endOfString(bytes, start);
      lastString = [start, Math.min(at, start + MAX_NAME_BYTES)];
    }
    if (byte === COLON && depth === 1) field = lastString;
    if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) depth -= 1;
    if (opens) depth += 1;
    if (opens || byte === COMMA) values += 1;
    if (values > MAX_VALUES) throw tooManyValues(bytes.toString('utf8', ...field));
  }
}

// JSON.parse's own message quotes the body, which may hold a password.
function describeFault(error) {
  if (!(error instanceof SyntaxError)) return 'The body is not in UTF-8.';
  return `The body is not valid JSON${/ at position \d+/.exec(error.message) ?? ''}.`;
}

/** @param {Buffer} bytes a request's body */
export function parseJson(bytes) {
  // Clients send a JSON content type with no body on DELETE.
  if (bytes.length === 0) return undefined;
  requireFewValues(bytes);
  try {
    return JSON.parse(utf8.decode(bytes));
  } catch (error) {
    throw new ApiError('validation_error', describeFault(error));
  }
}
