import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { DomainsModule } from '../domains/domains.module.js';
import { MailModule } from '../mail/mail.module.js';
import { SendsModule } from '../sends/sends.module.js';
import { DeliveryWorker } from './delivery.worker.js';
import { Outbox } from './outbox.js';
import { OutcomeRecorder } from './outcome-recorder.js';
import { RemovedDomainsWorker } from './removed-domains.worker.js';

@Module({
  imports: [AccountsModule, DomainsModule, MailModule, SendsModule],
  providers: [DeliveryWorker, Outbox, OutcomeRecorder, RemovedDomainsWorker],
})
export class DeliveryModule {}
