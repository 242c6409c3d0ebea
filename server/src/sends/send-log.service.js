import { Dependencies, Injectable } from '@nestjs/common';
import { SENDS_PAGE_SIZE } from '@postlark/contract';
import { Semaphore } from 'async-mutex';
import { DataSource } from 'typeorm';
import { invalidInput, notFound } from '../common/api-error.js';
import { cursorAfter } from './cursor.js';
import { detailQuery, pageQuery } from './send-queries.js';

// A common term fills its page from these, where the trigram index would bring all its matches to be sorted.
const NEWEST_SEARCHED_FIRST = 2000;
const SEARCH_TIMEOUT_MS = 1800;
const QUERY_CANCELED = '57014';

/** Reads an account's sends. */
@Injectable()
@Dependencies(DataSource)
export class SendLogService {
  // A term too short for the trigram index scans, so searches get only a part of the pool.
  #searches = new Semaphore(3);

  constructor(dataSource) {
    this.dataSource = dataSource;
  }

  async page(accountId, { limit = SENDS_PAGE_SIZE, ...filter }) {
    const query = (among) => pageQuery(accountId, filter, limit + 1, among);
    let rows = await this.dataSource.query(...query(filter.q && NEWEST_SEARCHED_FIRST));
    if (filter.q && rows.length <= limit)
      rows = await this.#searches.runExclusive(() => this.#searchAll(query()));
    const items = rows.slice(0, limit);
    return { items, nextCursor: rows.length > limit ? cursorAfter(items.at(-1)) : null };
  }

  async find(accountId, id) {
    const [row] = await this.dataSource.query(...detailQuery(accountId, id));
    if (!row) throw notFound('send');
    const { keyId, name, prefix, revokedAt, ...send } = row;
    return { ...send, key: { id: keyId, name, prefix, revokedAt } };
  }

  async #searchAll(query) {
    try {
      return await this.dataSource.transaction(async (manager) => {
        await manager.query(
          `SET LOCAL statement_timeout = ${SEARCH_TIMEOUT_MS}; SET LOCAL enable_bitmapscan = on`,
        );
        return manager.query(...query);
      });
    } catch (error) {
      if (error.code !== QUERY_CANCELED) throw error;
      throw invalidInput({
        q: 'This search takes too long. Type more of it, or choose a status or a period.',
      });
    }
  }
}
