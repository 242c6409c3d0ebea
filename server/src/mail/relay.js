import { Dependencies, Injectable } from '@nestjs/common';
import nodemailer from 'nodemailer';
import PQueue from 'p-queue';
import { Settings } from '../common/settings.js';
import { relayOptions } from './relay-options.js';

/** The SMTP server that all mail leaves through. */
@Injectable()
@Dependencies(Settings)
export class Relay {
  constructor(settings) {
    this.transport = nodemailer.createTransport(relayOptions(settings));
    this.connections = new PQueue({ concurrency: settings.SMTP_CONNECTIONS });
  }

  /**
   * Waits for a free connection, then calls `use` with a function that sends one mail. Waiting here
   * and not inside nodemailer lets the caller back out once its turn has come too late.
   * @param {(send: (mail: object) => Promise<object>) => Promise<any>} use
   * @param {number} [priority] higher goes first
   */
  withConnection(use, priority = 0) {
    return this.connections.add(() => use((mail) => this.transport.sendMail(mail)), { priority });
  }

  onApplicationShutdown() {
    this.transport.close();
  }
}
