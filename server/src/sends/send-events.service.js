import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { AccountsService } from '../accounts/accounts.service.js';
import { Batcher } from '../common/batcher.js';
import { applyEvents } from './apply-events.js';

/** Records what is heard of a send by its id alone, as returned mail gives it. */
@Injectable()
@Dependencies(DataSource, AccountsService)
export class SendEventsService {
  #writes = new Batcher((events, accountId) =>
    this.accounts.withLock(accountId, (locked) => applyEvents(locked, events)),
  );

  constructor(dataSource, accounts) {
    Object.assign(this, { dataSource, accounts });
  }

  /** @param {import('./apply-events.js').SendEvent} event its `sendId` is a UUID; an unknown one changes nothing */
  async record(event) {
    const [send] = await this.dataSource.query('SELECT account_id FROM sends WHERE id = $1', [event.sendId]);
    if (send) await this.#writes.add(event, send.account_id);
  }
}
