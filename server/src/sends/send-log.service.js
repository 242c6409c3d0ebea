import { Dependencies, Injectable } from '@nestjs/common';
import { SENDS_PAGE_SIZE } from '@postlark/contract';
import { DataSource } from 'typeorm';
import { notFound } from '../common/api-error.js';
import { cursorAfter } from './cursor.js';
import { detailQuery, pageQuery } from './send-queries.js';
import { SendSearch } from './send-search.js';

/** Reads an account's sends. */
@Injectable()
@Dependencies(DataSource, SendSearch)
export class SendLogService {
  constructor(dataSource, search) {
    Object.assign(this, { dataSource, search });
  }

  async page(accountId, { limit = SENDS_PAGE_SIZE, q, ...query }) {
    const filter = { ...query, accountId };
    const rows = await (q
      ? this.search.find(filter, q, limit + 1)
      : this.dataSource.query(...pageQuery(filter, limit + 1)));
    const items = rows.slice(0, limit);
    return { items, nextCursor: rows.length > limit ? cursorAfter(items.at(-1)) : null };
  }

  async find(accountId, id) {
    const [row] = await this.dataSource.query(...detailQuery(accountId, id));
    if (!row) throw notFound('send');
    const { keyId, name, prefix, revokedAt, ...send } = row;
    return { ...send, key: { id: keyId, name, prefix, revokedAt } };
  }
}
