import { Dependencies, Injectable } from '@nestjs/common';
import { z } from 'zod';
import { LOG } from '../common/log.js';
import { Settings } from '../common/settings.js';
import { ReturnAddresses } from '../sends/return-addresses.js';
import { SendEventsService } from '../sends/send-events.service.js';
import { listenForReturns } from './returns-listener.js';

const sendIdIn = (messageId) => z.uuid().safeParse(/^<? ?([^@]*)@/.exec(messageId.toLowerCase())?.[1]).data;

/** Turns the mail that comes back into bounces and complaints. */
@Injectable()
@Dependencies(ReturnAddresses, SendEventsService, Settings, LOG)
export class ReturnsService {
  #listener;

  constructor(returnAddresses, sendEvents, settings, log) {
    Object.assign(this, { returnAddresses, sendEvents, settings, log });
  }

  /** The port in use, which the system chooses where RETURNS_PORT is 0. */
  get port() {
    return this.#listener.port;
  }

  async onApplicationBootstrap() {
    const { MAIL_DOMAIN, HOST, RETURNS_PORT } = this.settings;
    this.#listener = await listenForReturns({
      name: `returns.${MAIL_DOMAIN}`,
      host: HOST,
      port: RETURNS_PORT,
      accepts: (address) => this.#accepts(address),
      record: (address, reading) => this.#record(address, reading),
      onFault: (err) => this.log.error({ err }, 'returned mail could not be stored'),
    }).catch((cause) => {
      throw new Error(`HOST and RETURNS_PORT cannot be listened on: ${cause.message}`);
    });
    this.log.info(`Listening for returned mail at smtp://${HOST}:${this.port}`);
  }

  async onModuleDestroy() {
    await this.#listener?.close();
  }

  #accepts(address) {
    const isForReports = address.toLowerCase() === `complaints@${this.settings.MAIL_DOMAIN}`;
    return isForReports || this.returnAddresses.sendIdOf(address) !== undefined;
  }

  // Only a complaint has a `messageId`, so a bounce needs its send's own return address.
  async #record(address, { kind, failure, messageId = '' }) {
    const sendId = this.returnAddresses.sendIdOf(address) ?? sendIdIn(messageId);
    if (sendId && kind !== 'ignored') await this.sendEvents.record({ sendId, status: kind, ...failure });
  }
}
