/**
 * Why a domain was not added. Its name has passed the shared rules, so the server can only object to whose
 * it is, or to one more.
 * @returns {'exists' | 'reserved' | 'tooMany' | null}
 */
export function refusalOf({ name, fields }) {
  if (name === 'domain_exists') return 'exists';
  if (name === 'validation_error') return fields.name ? 'reserved' : 'tooMany';
  return null;
}
