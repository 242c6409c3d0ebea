import { Dependencies, Injectable } from '@nestjs/common';
import { Semaphore } from 'async-mutex';
import nodemailer from 'nodemailer';
import { Settings } from '../common/settings.js';
import { takeTurnBy } from '../common/timely-turn.js';
import { relayOptions } from './relay-options.js';

/** The SMTP server that all mail leaves through. */
@Injectable()
@Dependencies(Settings)
export class Relay {
  constructor(settings) {
    this.transport = nodemailer.createTransport(relayOptions(settings));
    this.connections = new Semaphore(settings.SMTP_CONNECTIONS);
  }

  /** Sends a mail on the next free connection, ahead of customers' mail. */
  sendFirst(mail) {
    return this.connections.runExclusive(() => this.transport.sendMail(mail), { priority: 1 });
  }

  /**
   * Sends a mail unless its turn comes too late, as {@link takeTurnBy} has it. Once a mail waits
   * inside nodemailer it cannot be taken back, so the waiting is done here.
   */
  sendInTurn(mail, turn) {
    return takeTurnBy(this.connections, turn, () => this.transport.sendMail(mail));
  }

  onApplicationShutdown() {
    this.transport.close();
  }
}
