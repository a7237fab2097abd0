/** A rejection handler that turns a missing or hidden resource into null. */
export function ignoreNotFound(error) {
  if (error.code !== 'not_found') throw error;
  return null;
}
