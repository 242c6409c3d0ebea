/** A server clock that runs with the system's until a test stops it at a moment of its own. */
export class TestClock {
  #stoppedAt;

  now() {
    return new Date(this.#stoppedAt ?? Date.now());
  }

  set(moment) {
    this.#stoppedAt = new Date(moment).getTime();
  }

  advance(ms) {
    this.set(this.now().getTime() + ms);
  }

  reset() {
    this.#stoppedAt = undefined;
  }
}
