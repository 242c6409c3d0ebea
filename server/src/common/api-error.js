import { ERROR_STATUS } from '@postlark/contract';

/** A refusal that the caller is meant to read. */
export class ApiError extends Error {
  /**
   * @param {keyof typeof ERROR_STATUS} name
   * @param {string} message
   * @param {{ retryAfterMs?: number }} [details] `retryAfterMs` becomes Retry-After; the rest joins the body
   */
  constructor(name, message, { retryAfterMs, ...extra } = {}) {
    super(message);
    this.name = name;
    this.statusCode = ERROR_STATUS[name];
    this.headers =
      retryAfterMs === undefined ? {} : { 'Retry-After': Math.max(1, Math.ceil(retryAfterMs / 1000)) };
    this.body = { statusCode: this.statusCode, name, message, ...extra };
  }
}

/** @param {Record<string, string>} fields field name to message */
export function invalidInput(fields) {
  const summary = Object.entries(fields).map(([field, message]) => `${field}: ${message}`);
  return new ApiError('validation_error', summary.join(' '), { fields });
}

export const notFound = (thing) => new ApiError('not_found', `There is no such ${thing}.`);
