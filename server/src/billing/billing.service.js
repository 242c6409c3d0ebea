import { Dependencies, Injectable } from '@nestjs/common';
import { planOfProduct, PLANS } from '@postlark/contract';
import { AccountsService } from '../accounts/accounts.service.js';
import { ApiError, invalidInput } from '../common/api-error.js';
import { LOG } from '../common/log.js';
import { PURCHASE_VERIFIER } from './purchase-verifier.js';
import { Subscription } from './subscription.entity.js';

@Injectable()
@Dependencies(AccountsService, PURCHASE_VERIFIER, LOG)
export class BillingService {
  constructor(accounts, verifier, log) {
    Object.assign(this, { accounts, verifier, log });
  }

  async entitlement(accountId) {
    const { plan, active, expiresAt } = await this.accounts.leadingTerm(accountId);
    const purchasesAvailable = this.verifier !== null;
    return { productId: PLANS[plan].productId, active, expiresAt, purchasesAvailable };
  }

  async redeem(accountId, report) {
    const { subscriptionId, productId, expiresAt } = await this.#verify(report);
    await this.accounts.withLock(accountId, async (locked) => {
      await this.#claim(locked, subscriptionId);
      await this.accounts.addPaidTime(locked, planOfProduct(productId), expiresAt);
    });
    return this.entitlement(accountId);
  }

  async #verify(report) {
    if (!this.verifier) throw new ApiError('unavailable', 'This server takes no purchases.');
    const purchase = await this.verifier.verify(report).catch((err) => {
      this.log.warn({ err }, 'the store could not be asked about a receipt');
      throw new ApiError('unavailable', 'The store cannot be reached. Restore the purchase in a moment.');
    });
    if (!purchase) throw invalidInput({ receipt: 'The store does not accept this receipt.' });
    if (purchase.productId !== report.productId) {
      throw invalidInput({ receipt: 'This receipt is for another product.' });
    }
    return purchase;
  }

  async #claim({ manager, account }, subscriptionId) {
    const claim = { id: subscriptionId, accountId: account.id };
    // The insert waits for another account's concurrent claim, so the read after it sees the winner.
    await manager.createQueryBuilder().insert().into(Subscription).values(claim).orIgnore().execute();
    if (!(await manager.existsBy(Subscription, claim))) {
      throw new ApiError('receipt_in_use', 'This subscription belongs to another Postlark account.');
    }
  }
}
