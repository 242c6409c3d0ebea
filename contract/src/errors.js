import { z } from 'zod';

/** Every error's `name`, with its HTTP status. */
export const ERROR_STATUS = {
  validation_error: 400,
  invalid_credentials: 401,
  invalid_token: 401,
  invalid_api_key: 401,
  plan_required: 402,
  forbidden: 403,
  domain_not_verified: 403,
  not_found: 404,
  domain_exists: 409,
  key_name_taken: 409,
  key_already_created: 409,
  invalid_idempotent_request: 409,
  receipt_in_use: 409,
  payload_too_large: 413,
  account_locked: 423,
  rate_limit_exceeded: 429,
  daily_quota_exceeded: 429,
  monthly_quota_exceeded: 429,
  internal_error: 500,
  unavailable: 503,
};

/** What the input rules say, in English. The app finds a message's key here to translate it. */
export const INPUT_MESSAGES = {
  emailRequired: 'Enter your email address.',
  emailInvalid: 'Enter an email address such as you@example.com.',
  passwordRequired: 'Enter your password.',
  keyNameRequired: 'Give the key a name.',
  keyNameTooLong: 'Use 50 characters or fewer.',
  keyNameNotPlain: 'Leave out control characters.',
  domainRequired: 'Enter a domain name.',
  domainIsUrl: 'Enter only the domain name, with no https:// and no path.',
  domainIsAddress: 'Enter only the part after the @.',
  domainTooLong: 'A domain name has at most 253 characters.',
  domainNotAscii: 'Enter an international name in its xn-- form.',
  domainNeedsDot: 'Enter the full name, such as example.com.',
  domainBadLabel: 'Use letters, digits and hyphens: 1 to 63 between dots, with no hyphen first or last.',
  domainIsNumeric: 'Enter a domain name, not an IP address.',
};

export const errorSchema = z.looseObject({
  statusCode: z.int(),
  name: z.enum(Object.keys(ERROR_STATUS)),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional().describe('For invalid input: field name to message'),
});
