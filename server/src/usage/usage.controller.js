import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
import { statsQuerySchema, statsSchema, usageSchema } from '@postlark/contract';
import { Callers, CurrentCaller, Endpoint } from '../common/endpoint.js';
import { CountsService } from './counts.service.js';
import { UsageService } from './usage.service.js';

const callers = Callers.usersAndFullKeys;

@Controller()
@Dependencies(UsageService, CountsService)
export class UsageController {
  constructor(usage, counts) {
    Object.assign(this, { usage, counts });
  }

  @Get('usage')
  @Endpoint('Read today’s and this month’s usage', { callers, answer: usageSchema })
  @Bind(CurrentCaller())
  summarize({ accountId }) {
    return this.usage.summarize(accountId);
  }

  @Get('stats')
  @Endpoint('Read delivery counts by hour or day', { callers, answer: statsSchema })
  @Bind(CurrentCaller(), Query({ schema: statsQuerySchema }))
  stats({ accountId }, { period }) {
    return this.counts.stats(accountId, period);
  }
}
