import { StandardSchemaValidationPipe } from '@nestjs/common';
import { ApiError, invalidInput } from '../common/api-error.js';

const MAX_FIELDS_NAMED = 20;
const MAX_NAME_LENGTH = 100;

const fieldsOf = ({ code, keys, path }) => (code === 'unrecognized_keys' ? keys : path.slice(0, 1));

function toApiError(issues) {
  const faults = new Map();
  for (const issue of issues) {
    for (const field of fieldsOf(issue).slice(0, MAX_FIELDS_NAMED)) {
      const name = field.slice(0, MAX_NAME_LENGTH);
      if (!faults.has(name)) faults.set(name, issue.message);
    }
  }
  if (faults.size === 0) return new ApiError('validation_error', 'The body must be a JSON object.');
  return invalidInput(Object.fromEntries(faults));
}

/** Checks each `{ schema }` parameter, and names the first fault of each field. */
export const validationPipe = new StandardSchemaValidationPipe({ exceptionFactory: toApiError });
