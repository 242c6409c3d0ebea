import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccountsModule } from '../accounts/accounts.module.js';
import { BillingController } from './billing.controller.js';
import { BillingService } from './billing.service.js';
import { PURCHASE_VERIFIER } from './purchase-verifier.js';
import { Subscription } from './subscription.entity.js';

@Module({
  imports: [TypeOrmModule.forFeature([Subscription]), AccountsModule],
  controllers: [BillingController],
  providers: [BillingService],
})
export class BillingModule {
  /** @param {import('./purchase-verifier.js').PurchaseVerifier | null} [verifier] */
  static forRoot(verifier = null) {
    return { module: BillingModule, providers: [{ provide: PURCHASE_VERIFIER, useValue: verifier }] };
  }
}
