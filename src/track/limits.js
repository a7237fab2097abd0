export const MAX_POINT_COUNT = 200_000;
export const MAX_DURATION_DAYS = 7;
export const MAX_DURATION_MS = MAX_DURATION_DAYS * 24 * 3600 * 1000;

/** A track with fewer points has no line and cannot be stored. */
export const MIN_POINT_COUNT = 2;
