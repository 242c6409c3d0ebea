import { Dependencies, Injectable } from '@nestjs/common';
import { encodeWord } from 'nodemailer/lib/mime-funcs';
import { DataSource } from 'typeorm';
import { Batcher } from '../common/batcher.js';
import { SendingDomains } from '../domains/sending-domains.js';
import { ReturnAddresses } from '../sends/return-addresses.js';

/**
 * @typedef {object} Outgoing A queued send, ready to go.
 * @property {string} accountId
 * @property {Date} createdAt
 * @property {(() => object) | null} compose gives nodemailer's message; null if the sender's domain is gone
 */

// Mail programs would decode text that looks like an encoded word, line breaks and all.
const asWritten = (text) => (text.includes('=?') ? encodeWord(text, 'B', 52) : text);

/** Turns queued sends into mail. */
@Injectable()
@Dependencies(DataSource, SendingDomains, ReturnAddresses)
export class Outbox {
  #reads = new Batcher((sendIds) => this.#read(sendIds));

  constructor(dataSource, domains, returnAddresses) {
    Object.assign(this, { dataSource, domains, returnAddresses });
  }

  /** @returns {Promise<Outgoing | undefined>} nothing once the send has left the queue or been deleted */
  async load(sendId) {
    const send = await this.#reads.add(sendId);
    if (!send) return undefined;
    const { accountId, createdAt, domainId, signingKey } = send;
    return { accountId, createdAt, compose: domainId && !signingKey ? null : () => this.#compose(send) };
  }

  async #read(sendIds) {
    const rows = await this.dataSource.query(
      `SELECT s.id, s.account_id AS "accountId", s.created_at AS "createdAt", s.recipient,
         m.domain_id AS "domainId", m.content
       FROM sends s JOIN messages m ON m.id = s.message_id WHERE s.id = ANY($1)`,
      [sendIds],
    );
    const keys = await this.domains.signingKeys([...new Set(rows.map(({ domainId }) => domainId))]);
    const sends = new Map(rows.map((row) => [row.id, { ...row, signingKey: keys.get(row.domainId) }]));
    return sendIds.map((id) => sends.get(id));
  }

  #compose({ id, recipient, createdAt, content, signingKey }) {
    const message = JSON.parse(content);
    const senderDomain = message.from.address.split('@')[1];
    return {
      ...message,
      subject: asWritten(message.subject),
      envelope: { from: this.returnAddresses.issue(id, senderDomain), to: { address: recipient } },
      messageId: `<${id}@${senderDomain}>`,
      date: createdAt,
      dkim: signingKey?.(),
    };
  }
}
