import { Dependencies, Injectable } from '@nestjs/common';
import { SEND_STATUSES, utcSpan } from '@postlark/contract';
import { DataSource } from 'typeorm';
import { Clock } from '../common/clock.js';
import { readBreakdown, readSeries } from './rollup-reads.js';

const PERIODS = { today: { span: 'day', unit: 'hour' }, month: { span: 'month', unit: 'day' } };

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

function addUp(rows) {
  const counts = SEND_STATUSES.map((status) => [status, sum(rows.map((row) => row[status]))]);
  return { ...Object.fromEntries(counts), total: sum(counts.map(([, count]) => count)) };
}

/** Sends by status, for the Overview's chart and the Sends filter. */
@Injectable()
@Dependencies(DataSource, Clock)
export class CountsService {
  constructor(dataSource, clock) {
    Object.assign(this, { manager: dataSource.manager, clock });
  }

  async stats(accountId, period) {
    const now = this.clock.now();
    const { span, unit } = PERIODS[period];
    const { since, until } = utcSpan(span, now);
    const rows = await readSeries(this.manager, accountId, { unit, since, until });
    // Another process's clock may already be in the next hour.
    const last = Math.max(now, ...rows.map(({ start }) => start));
    const series = [];
    for (let start = since; start <= last; start = utcSpan(unit, start).until) {
      series.push({ start, ...addUp(rows.filter((row) => row.start.getTime() === start.getTime())) });
    }
    return { period, ...addUp(rows), series };
  }

  async byStatusAndCause(accountId, period) {
    const { causes, ...counts } = await readBreakdown(this.manager, accountId, period);
    const causesOf = (wanted) =>
      causes.filter(({ status }) => status === wanted).map(({ cause, count }) => ({ cause, count }));
    return {
      all: sum(Object.values(counts)),
      ...counts,
      causes: { bounced: causesOf('bounced'), failed: causesOf('failed') },
    };
  }
}
