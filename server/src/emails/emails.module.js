import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { DomainsModule } from '../domains/domains.module.js';
import { KeysModule } from '../keys/keys.module.js';
import { UsageModule } from '../usage/usage.module.js';
import { EmailsController } from './emails.controller.js';
import { EmailsService } from './emails.service.js';
import { RefusalCounter } from './refusal-counter.js';

@Module({
  imports: [AccountsModule, DomainsModule, KeysModule, UsageModule],
  controllers: [EmailsController],
  providers: [EmailsService, RefusalCounter],
})
export class EmailsModule {}
