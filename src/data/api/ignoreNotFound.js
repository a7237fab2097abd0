/**
 * Whether a request whose only inputs are IDs named a missing or hidden resource. A link with a
 * malformed ID fails validation, and names none either.
 */
export function isNotFound(error) {
  return ['not_found', 'validation_failed'].includes(error?.code);
}

/** A rejection handler that turns such an error into null. */
export function ignoreNotFound(error) {
  if (!isNotFound(error)) throw error;
  return null;
}
