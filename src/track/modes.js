export const MODES = ['run', 'walk', 'ride'];

/**
 * A fix that implies more than `jumpMps` is a position error. A signal gap crossed faster than
 * `gapMps` was crossed in a vehicle.
 */
export const SPEED_LIMITS = {
  run: { jumpMps: 20, gapMps: 10 },
  walk: { jumpMps: 20, gapMps: 10 },
  ride: { jumpMps: 35, gapMps: 30 },
};
