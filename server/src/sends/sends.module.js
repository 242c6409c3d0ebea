import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { UsageModule } from '../usage/usage.module.js';
import { ReturnAddresses } from './return-addresses.js';
import { SendEventsService } from './send-events.service.js';
import { SendLogService } from './send-log.service.js';
import { SendSearch } from './send-search.js';
import { SendsController } from './sends.controller.js';

@Module({
  imports: [AccountsModule, UsageModule],
  controllers: [SendsController],
  providers: [SendLogService, SendSearch, SendEventsService, ReturnAddresses],
  exports: [SendEventsService, ReturnAddresses],
})
export class SendsModule {}
