import { Dependencies, Injectable } from '@nestjs/common';
import { Semaphore } from 'async-mutex';
import { DataSource } from 'typeorm';
import { invalidInput } from '../common/api-error.js';
import { readSearch } from './search-terms.js';
import { fullSearchQuery, sampleCountsQuery, sampleSearchQuery } from './send-queries.js';

const SAMPLE_SIZE = 2000;
const RARE_IN_SAMPLE = 5;
const TIMEOUT_MS = 1800;
const QUERY_CANCELED = '57014';

/**
 * The trigram index is slow for whatever most sends hold, such as the "example.com" of an address. So the
 * newest sends are read first: a common term fills its page there, and they show which words are rare.
 */
@Injectable()
@Dependencies(DataSource)
export class SendSearch {
  // A term too short for the index scans, so searches get only a part of the pool.
  #connections = new Semaphore(3);

  constructor(dataSource) {
    this.dataSource = dataSource;
  }

  async find(filter, typed, rowCount) {
    const { words, ...search } = { ...readSearch(typed), rowCount };
    const newest = await this.dataSource.query(...sampleSearchQuery(filter, search, SAMPLE_SIZE));
    if (newest.length === rowCount) return newest;
    const rareWords = words.length > 1 ? await this.#rareAmong(words, filter) : [];
    return this.#connections.runExclusive(() => this.#runInTime(fullSearchQuery(filter, search, rareWords)));
  }

  async #rareAmong(words, filter) {
    const [{ counts }] = await this.dataSource.query(...sampleCountsQuery(filter, words, SAMPLE_SIZE));
    return words.filter((_, index) => counts[index] <= RARE_IN_SAMPLE);
  }

  async #runInTime(query) {
    try {
      return await this.dataSource.transaction(async (manager) => {
        await manager.query(`SET LOCAL statement_timeout = ${TIMEOUT_MS}; SET LOCAL enable_bitmapscan = on`);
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
