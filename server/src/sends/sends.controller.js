import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
import {
  sendCountsQuerySchema,
  sendCountsSchema,
  sendDetailSchema,
  sendPageSchema,
  sendQuerySchema,
} from '@postlark/contract';
import { Callers, CurrentCaller, Endpoint, IdOf } from '../common/endpoint.js';
import { CountsService } from '../usage/counts.service.js';
import { SendLogService } from './send-log.service.js';

const callers = Callers.usersAndFullKeys;

@Controller('sends')
@Dependencies(SendLogService, CountsService)
export class SendsController {
  constructor(sendLog, counts) {
    Object.assign(this, { sendLog, counts });
  }

  @Get()
  @Endpoint('List sends, newest first', { callers, answer: sendPageSchema })
  @Bind(CurrentCaller(), Query({ schema: sendQuerySchema }))
  list({ accountId }, filter) {
    return this.sendLog.page(accountId, filter);
  }

  @Get('counts')
  @Endpoint('Count sends by status and cause', { callers, answer: sendCountsSchema })
  @Bind(CurrentCaller(), Query({ schema: sendCountsQuerySchema }))
  count({ accountId }, period) {
    return this.counts.byStatusAndCause(accountId, period);
  }

  @Get(':id')
  @Endpoint('Read one send', { callers, answer: sendDetailSchema })
  @Bind(CurrentCaller(), IdOf('send'))
  read({ accountId }, id) {
    return this.sendLog.find(accountId, id);
  }
}
