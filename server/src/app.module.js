import { Module } from '@nestjs/common';
import { AuthModule } from './auth/auth.module.js';
import { BillingModule } from './billing/billing.module.js';
import { CommonModule } from './common/common.module.js';
import { DatabaseModule } from './database/database.module.js';
import { DeliveryModule } from './delivery/delivery.module.js';
import { DomainsModule } from './domains/domains.module.js';
import { EmailsModule } from './emails/emails.module.js';
import { PagesModule } from './pages/pages.module.js';
import { ReturnsModule } from './returns/returns.module.js';

@Module({
  imports: [
    DatabaseModule,
    AuthModule,
    DeliveryModule,
    DomainsModule,
    EmailsModule,
    PagesModule,
    ReturnsModule,
  ],
})
export class AppModule {
  static forRoot(surroundings) {
    return {
      module: AppModule,
      imports: [CommonModule.forRoot(surroundings), BillingModule.forRoot(surroundings.purchaseVerifier)],
    };
  }
}
