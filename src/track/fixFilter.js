import { getDistanceM, getSpeedMps } from './geometry';
import { SPEED_LIMITS } from './modes';

const MAX_ACCURACY_M = 30;
const SAMPLE_INTERVAL_MS = 2000;
const SAMPLE_DISTANCE_M = 5;
const MIN_GAP_MS = 60_000;
const ANCHOR_FIX_COUNT = 3;

/** Whether `fix` has a time, a position on Earth and, if it reports one, an acceptable accuracy. */
export function isUsableFix({ t, lat, lng, accuracyM }) {
  const isValid =
    [t, lat, lng].every(Number.isFinite) && Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  return isValid && (accuracyM == null || (accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M));
}

export function isSignalGap(previous, fix) {
  return fix.t - previous.t >= MIN_GAP_MS;
}

function isSampleDue(previous, fix) {
  return (
    fix.t - previous.t >= SAMPLE_INTERVAL_MS || getDistanceM(previous, fix) >= SAMPLE_DISTANCE_M
  );
}

function isReachable(previous, fix) {
  const { jumpMps, gapMps } = SPEED_LIMITS[fix.mode];
  return getSpeedMps(previous, fix) <= (isSignalGap(previous, fix) ? gapMps : jumpMps);
}

/**
 * Selects the fixes that become track points and passes each to `onSample(fix, startsLine)`.
 *
 * A fix that is reachable from a recent sample (the anchor) continues the line. Any other is a
 * candidate: a lone one is a spike and is dropped, and several that agree are accepted, on a new
 * line unless they are reachable from the anchor.
 */
export function createFixFilter(onSample) {
  let anchor = null;
  let candidates = [];
  let skippedFix = null;

  function continuesLine(fix) {
    if (!anchor || isSignalGap(anchor, fix) || !isReachable(anchor, fix)) return false;
    const candidate = candidates.at(-1);
    if (!candidate || !isReachable(candidate, fix)) return true;
    // Any offset becomes reachable as time passes, so the nearer of the two positions decides.
    return getDistanceM(anchor, fix) <= getDistanceM(candidate, fix);
  }

  function canJoinCandidates() {
    return anchor !== null && candidates.length > 0 && isReachable(anchor, candidates[0]);
  }

  function acceptCandidates() {
    const startsLine = !canJoinCandidates();
    candidates.forEach((candidate, index) => onSample(candidate, startsLine && index === 0));
    anchor = candidates.at(-1);
    candidates = [];
  }

  function classifyFix(fix) {
    skippedFix = null;
    if (continuesLine(fix)) {
      anchor = fix;
      candidates = [];
      onSample(fix, false);
      return;
    }
    if (candidates.length > 0 && !isReachable(candidates.at(-1), fix)) candidates = [];
    candidates.push(fix);
    if (candidates.length === ANCHOR_FIX_COUNT) acceptCandidates();
  }

  return {
    /** `fix` is usable, has a `mode`, and is later than every earlier one. */
    addFix(fix) {
      const previous = candidates.at(-1) ?? anchor;
      if (previous && !isSampleDue(previous, fix)) skippedFix = fix;
      else classifyFix(fix);
    },

    /** Extends the line to the last fix received, and makes the next fix start a new one. */
    endLine() {
      if (skippedFix) classifyFix(skippedFix);
      if (canJoinCandidates() || (!anchor && candidates.length > 1)) acceptCandidates();
      anchor = null;
      candidates = [];
    },

    /** Returns the time from which no sample has been emitted, or null before a line's first fix. */
    getPendingSinceT() {
      return (anchor ?? candidates[0])?.t ?? null;
    },
  };
}
