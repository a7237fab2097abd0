/** Keeps a floating-point error in a sum from failing a target that is met exactly. */
export const SUM_TOLERANCE = 1e-6;

export function sumField(items, fieldName) {
  return items.reduce((sum, item) => sum + item[fieldName], 0);
}
