import { isStatusAfter, SEND_STATUSES } from '@postlark/contract';
import * as fc from 'fast-check';
import { NO_FILTER } from '../src/features/Sends/sendFilterSlice';
import { findNews, laterReport, mergeRows } from '../src/features/Sends/sendRows';

const PAGE_SIZE = 4;
const check = (...args) => fc.assert(fc.property(...args), { seed: 4, numRuns: 500 });

const at = (second) => new Date(second * 1000).toISOString();
const send = (number, fields) => ({
  id: String(number).padStart(3, '0'),
  status: 'queued',
  cause: null,
  // Three sends share each moment.
  createdAt: at(Math.floor(number / 3)),
  lastEventAt: at(100),
  ...fields,
});

const newestFirst = (statuses, from = 0) =>
  statuses.map((status, index) => send(from + index, { status })).reverse();
const listOf = (log, { status }) => log.filter((row) => status === 'all' || row.status === status);
const idsOf = (rows) => rows.map(({ id }) => id);
const byId = (rows) => Object.fromEntries(rows.map((row) => [row.id, row]));

function firstPage(log, filter) {
  const rows = listOf(log, filter);
  return { items: rows.slice(0, PAGE_SIZE), nextCursor: rows.length > PAGE_SIZE ? 'next' : null };
}

const advance = (log, events) =>
  log.map((row, index) =>
    isStatusAfter(events[index], row.status) ? { ...row, status: events[index] } : row,
  );

const anyStatus = fc.constantFrom(...SEND_STATUSES, 'queued', 'queued', 'queued');
const statuses = fc.array(anyStatus, { maxLength: 30, size: 'max' });
const logs = statuses.map((list) => newestFirst(list));
const filters = fc.constantFrom('all', ...SEND_STATUSES).map((status) => ({ ...NO_FILTER, status }));

describe('merging', () => {
  test('with every send opened, the rows are those that the server would still list, in order', () => {
    check(logs, statuses, filters, (log, events, filter) => {
      const rows = listOf(log, filter);
      const pages = [firstPage(log, filter), { items: rows.slice(PAGE_SIZE), nextCursor: null }];
      const later = advance(log, events);
      const stillListed = listOf(later, filter).filter(({ id }) => idsOf(rows).includes(id));
      expect(mergeRows(pages, byId(later), filter)).toEqual(stillListed);
    });
  });

  test('what was learned earlier never takes a row back', () => {
    check(logs, statuses, filters, (log, events, filter) => {
      const page = firstPage(advance(log, events), filter);
      expect(mergeRows([page], byId(log), filter)).toEqual(page.items);
    });
  });

  test('of two deferrals, the later one counts', () => {
    const [first, second] = [send(1), send(1, { cause: 'server_busy', lastEventAt: at(200) })];
    expect([laterReport(first, second), laterReport(second, first)]).toEqual([second, second]);
  });
});

describe('news', () => {
  test('arrivals are counted, as "at least" once they overflow the page', () => {
    check(logs, statuses, filters, (log, added, filter) => {
      const arrivals = newestFirst(added, log.length);
      const count = listOf(arrivals, filter).length;
      const latest = firstPage([...arrivals, ...log], filter);
      const news = findNews(firstPage(log, filter), latest, {}, filter);

      if (count === 0) expect(news).toBeNull();
      else if (count >= PAGE_SIZE && latest.nextCursor)
        expect(news).toEqual({ kind: 'newAtLeast', count: PAGE_SIZE });
      else expect(news).toEqual({ kind: 'new', count });
    });
  });

  test.each(['all', 'queued'])('under %s, a change of status is "updated" and never "new"', (status) => {
    const filter = { ...NO_FILTER, status };
    check(logs, statuses, (log, events) => {
      const later = advance(log, events);
      const held = firstPage(log, filter);
      const hasChanged = held.items.some((row) => !later.includes(row));
      expect(findNews(held, firstPage(later, filter), {}, filter)).toEqual(
        hasChanged ? { kind: 'updated' } : null,
      );
    });
  });

  test('a change that the list already shows is no news', () => {
    check(logs, statuses, fc.constantFrom('all', 'queued'), (log, events, status) => {
      const filter = { ...NO_FILTER, status };
      const later = advance(log, events);
      expect(findNews(firstPage(log, filter), firstPage(later, filter), byId(later), filter)).toBeNull();
    });
  });

  test('an older send that has just bounced is new under Bounced', () => {
    const filter = { ...NO_FILTER, status: 'bounced' };
    const log = newestFirst(['delivered', 'bounced']);
    const later = advance(log, ['bounced', 'bounced']);
    expect(findNews(firstPage(log, filter), firstPage(later, filter), {}, filter)).toEqual({
      kind: 'new',
      count: 1,
    });
  });
});
