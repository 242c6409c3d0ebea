import { createHmac, timingSafeEqual } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { Settings } from '../common/settings.js';
import { returnHostOf } from '../domains/dns-records.js';

const SIGNATURE_LENGTH = 20;
const ADDRESS = new RegExp(`^r-([0-9a-f-]{36})-([0-9a-f]{${SIGNATURE_LENGTH}})@(.+)$`);

/** Each send's own envelope sender. It is signed, so knowing a message ID is not enough to forge a bounce. */
@Injectable()
@Dependencies(Settings)
export class ReturnAddresses {
  constructor(settings) {
    this.settings = settings;
  }

  issue(sendId, senderDomain) {
    const host = senderDomain === this.settings.MAIL_DOMAIN ? senderDomain : returnHostOf(senderDomain);
    return `r-${sendId}-${this.#sign(sendId, host)}@${host}`;
  }

  /** @returns {string | undefined} the send that this address, in any letter case, was issued for */
  sendIdOf(address) {
    const [, sendId, signature, host] = ADDRESS.exec(address.toLowerCase()) ?? [];
    const isOurs = sendId && timingSafeEqual(Buffer.from(signature), Buffer.from(this.#sign(sendId, host)));
    return isOurs ? sendId : undefined;
  }

  #sign(sendId, host) {
    const hmac = createHmac('sha256', this.settings.SECRET_KEY).update(`return address ${sendId} ${host}`);
    return hmac.digest('hex').slice(0, SIGNATURE_LENGTH);
  }
}
