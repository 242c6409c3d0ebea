import fc from 'fast-check';

const PIECES = [
  ...['\0', '\ud800', '\udfff', '\r\n', '\n', '\t', '\u0085', '\u2028', '\u202e', '\ufeff', '\u0301'],
  ...' @<>",;:\\%_\'.(İß😀ﷺ',
  ...[
    'jo',
    'jo@example.org',
    'example.org',
    'xn--',
    '\r\nBcc: x@example.net',
    '=?utf-8?q?=0A?=',
    '$1',
    '__proto__',
  ],
];

/** Text made of what tends to break parsers, headers and databases. */
export const hostileText = fc.oneof(
  { weight: 4, arbitrary: fc.string({ unit: fc.constantFrom(...PIECES), maxLength: 4 }) },
  fc.string({ unit: 'binary' }),
  fc.tuple(fc.constantFrom(...PIECES), fc.nat(1200)).map(([piece, count]) => piece.repeat(count)),
);

/** A good text with hostile text put into it, or in its place. */
export const damaged = (good) =>
  fc.oneof(
    hostileText,
    fc.tuple(fc.nat(good.length), hostileText).map(([at, text]) => good.slice(0, at) + text + good.slice(at)),
  );

/** A good body with a field or two damaged, added or of another type; or any JSON; or no JSON at all. */
export function hostileBody(good) {
  const valueFor = (text) =>
    fc.oneof({ weight: 4, arbitrary: damaged(text) }, fc.array(damaged(text)), fc.jsonValue());
  const change = fc.oneof(
    fc.tuple(hostileText, fc.jsonValue()),
    ...Object.entries(good).map(([name, text]) => fc.tuple(fc.constant(name), valueFor(text))),
  );
  const changed = fc
    .array(change, { minLength: 1, maxLength: 2 })
    .map((changes) => JSON.stringify({ ...good, ...Object.fromEntries(changes) }));
  return fc.oneof(
    { weight: 12, arbitrary: changed },
    fc.json(),
    damaged(JSON.stringify(good)),
    fc.uint8Array().map((bytes) => Buffer.from(bytes)),
  );
}
