import { setImmediate } from 'node:timers/promises';
import { Dependencies, Injectable } from '@nestjs/common';
import { Mutex, Semaphore } from 'async-mutex';
import nodemailer from 'nodemailer';
import { Settings } from '../common/settings.js';
import { takeTurnBy } from '../common/timely-turn.js';
import { relayOptions } from './relay-options.js';

/** The SMTP server that all mail leaves through. */
@Injectable()
@Dependencies(Settings)
export class Relay {
  #pace = new Mutex();

  constructor(settings) {
    this.transport = nodemailer.createTransport(relayOptions(settings));
    this.connections = new Semaphore(settings.SMTP_CONNECTIONS);
  }

  /** Sends a mail on the next free connection, ahead of customers' mail. */
  sendFirst(mail) {
    return this.connections.runExclusive(() => this.#send(mail), { priority: 1 });
  }

  /**
   * Sends a mail unless its turn comes too late, as {@link takeTurnBy} has it. Once a mail waits
   * inside nodemailer it cannot be taken back, so the waiting is done here.
   */
  sendInTurn(mail, turn) {
    return takeTurnBy(this.connections, turn, () => this.#send(mail));
  }

  /** Building and signing a mail blocks, so one starts in each turn of the event loop and requests get theirs. */
  async #send(mail) {
    await this.#pace.runExclusive(() => setImmediate());
    return this.transport.sendMail(mail);
  }

  onApplicationShutdown() {
    this.transport.close();
  }
}
