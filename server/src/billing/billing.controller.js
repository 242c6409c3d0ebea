import { Bind, Body, Controller, Dependencies, Get, Post } from '@nestjs/common';
import { entitlementSchema, purchaseReportSchema } from '@postlark/contract';
import { Callers, CurrentCaller, Endpoint } from '../common/endpoint.js';
import { BillingService } from './billing.service.js';

@Controller()
@Dependencies(BillingService)
export class BillingController {
  constructor(billing) {
    this.billing = billing;
  }

  @Get('entitlement')
  @Endpoint('Read the paid plan, current or lapsed', { callers: Callers.users, answer: entitlementSchema })
  @Bind(CurrentCaller())
  entitlement({ accountId }) {
    return this.billing.entitlement(accountId);
  }

  @Post('purchases')
  @Endpoint('Report a store receipt', { callers: Callers.owner, answer: entitlementSchema })
  @Bind(CurrentCaller(), Body({ schema: purchaseReportSchema }))
  report({ accountId }, report) {
    return this.billing.redeem(accountId, report);
  }
}
