/** The system's time. The server's factory accepts any object with the same method. */
export class Clock {
  /** @returns {Date} */
  now() {
    return new Date();
  }
}
