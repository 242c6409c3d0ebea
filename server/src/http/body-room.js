import { Semaphore } from 'async-mutex';

const MB = 1024 * 1024;
const ACCOUNT_SHARE = 8 * MB;

/**
 * Bounds the memory that large request bodies take. A request with no room waits, unread, in its socket.
 * Room for arriving bytes is shared out by account, so slow clients hold up only their own. The far
 * smaller room on the heap goes only to bodies that have arrived, so no client can sit on it.
 */
export class BodyRoom {
  #shares = new Map();
  #bytes = new Semaphore(16 * ACCOUNT_SHARE);
  // On its way to the database a body is copied several times, at up to two bytes a character.
  #heap = new Semaphore(8 * MB);

  async forBytes(accountId, size, work) {
    const share = this.#shares.get(accountId) ?? new Semaphore(ACCOUNT_SHARE);
    this.#shares.set(accountId, share);
    try {
      return await share.runExclusive(() => this.#bytes.runExclusive(work, size), size);
    } finally {
      if (share.getValue() === ACCOUNT_SHARE) this.#shares.delete(accountId);
    }
  }

  onHeap(size, work) {
    return this.#heap.runExclusive(work, size);
  }
}
