import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { MailModule } from '../mail/mail.module.js';
import { CountsService } from './counts.service.js';
import { QuotaService } from './quota.service.js';
import { RefusalsService } from './refusals.service.js';
import { UsageController } from './usage.controller.js';
import { UsageService } from './usage.service.js';

@Module({
  imports: [AccountsModule, MailModule],
  controllers: [UsageController],
  providers: [UsageService, CountsService, QuotaService, RefusalsService],
  exports: [CountsService, QuotaService, RefusalsService],
})
export class UsageModule {}
