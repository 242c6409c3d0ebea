import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { cursorAfter, readCursor } from '../src/sends/cursor.js';
import { readSearch } from '../src/sends/search-terms.js';

fc.configureGlobal({ seed: 1, numRuns: 300 });

const createdAt = fc.date({ min: new Date(0), max: new Date('2999-01-01Z'), noInvalidDate: true });

test('a cursor reads back, and no part of one does', () => {
  fc.assert(
    fc.property(createdAt, fc.uuid(), fc.integer({ min: 1, max: 40 }), (time, id, cut) => {
      const cursor = cursorAfter({ createdAt: time, id });
      assert.deepEqual(readCursor(cursor), { createdAt: time, id });
      assert.throws(() => readCursor(cursor.slice(0, -cut)), { name: 'validation_error' });
    }),
  );
});

test('a message ID is recognised however it is pasted', () => {
  fc.assert(
    fc.property(fc.uuid(), fc.domain(), (id, domain) => {
      const pasted = [
        ` ${id.toUpperCase()}\n`,
        `"${id}"`,
        `${id}@${domain}`,
        `Message-ID:\r\n <${id}@${domain}>`,
      ];
      for (const text of pasted) assert.equal(readSearch(text).sendId, id);
    }),
  );
});

test('each word of a search is part of its term, so asking the index for words loses no match', () => {
  assert.deepEqual(readSearch('Jo <Desk12@example.org>').words, ['desk12@', '@example.', '.org']);
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 40 }), (typed) => {
      const { term, words } = readSearch(typed);
      assert.ok(words.every((word) => term.includes(word) && word.isWellFormed()));
    }),
  );
});
