/**
 * Why a call failed. `name` is the server's name for a refusal, or else one of:
 * - `offline`: the connection failed
 * - `timeout`: the whole answer did not arrive in time
 * - `bad_response`: what answered does not speak the API, such as a captive portal or a proxy
 * - `cancelled`: the caller gave up, or the session that asked has ended
 */
export class ApiError extends Error {
  constructor(name, { message = name, status = null, fields = {}, retryAfter = null, details = {} } = {}) {
    super(message);
    this.name = name;
    /** @type {number | null} the HTTP status, where it can be believed */
    this.status = status;
    /** @type {Record<string, string>} for invalid input, field name to message */
    this.fields = fields;
    /** @type {number | null} seconds to wait before trying again */
    this.retryAfter = retryAfter;
    /** @type {object} the rest of the answer, such as the `key` of `key_already_created` */
    this.details = details;
  }

  /** Whether the same call may work if repeated. A write that fails this way may still have happened. */
  get isTransient() {
    return this.status === null || this.status >= 500;
  }
}
