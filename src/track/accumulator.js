import { createFixFilter, isUsableFix } from './fixFilter';
import { MAX_DURATION_MS, MAX_POINT_COUNT } from './limits';
import { createLineAccumulator } from './lineAccumulator';
import { buildTrack } from './segments';

// Devices write sentinels such as -19999 for an unknown altitude.
const MIN_ALTITUDE_M = -450;
const MAX_ALTITUDE_M = 9000;

export function normalizeAltitude(altM) {
  return Number.isFinite(altM) && altM >= MIN_ALTITUDE_M && altM <= MAX_ALTITUDE_M ? altM : null;
}

/**
 * Measures a session from its fixes and commands, whose `t` is whole milliseconds since the start.
 * The result depends only on the sequence of inputs, so replaying them restores a recording.
 */
export function createAccumulator({ mode, isAutoPauseEnabled = true }) {
  const points = [];
  const modeChanges = [{ mode, startS: 0 }];
  const fixFilter = createFixFilter(addSample);
  let line = null;
  let sampleCount = 0;
  let isPaused = false;
  let minFixT = 0;
  let lastActiveT = 0;

  function addSample(sample, startsLine) {
    if (sampleCount === MAX_POINT_COUNT) return;
    if (startsLine) {
      line?.close();
      line = createLineAccumulator({ points, isAutoPauseEnabled });
    }
    line.addSample(sample);
    sampleCount += 1;
  }

  return {
    /** Returns false when `fix` was dropped without any effect on the state. */
    addFix(fix) {
      if (isPaused || !isUsableFix(fix) || fix.t < minFixT || fix.t > MAX_DURATION_MS) return false;
      minFixT = fix.t + 1;
      lastActiveT = Math.max(lastActiveT, fix.t);
      fixFilter.addFix({
        t: fix.t,
        lat: fix.lat,
        lng: fix.lng,
        altM: normalizeAltitude(fix.altM),
        accuracyM: fix.accuracyM ?? null,
        mode: modeChanges.at(-1).mode,
      });
      return true;
    },

    /** @param {{ t: number, type: 'pause' | 'resume' | 'mode', mode?: string }} command */
    addCommand(command) {
      const t = Math.min(Math.max(command.t, lastActiveT), MAX_DURATION_MS);
      if (command.type === 'mode') {
        const startS = Math.max(Math.round(t / 1000), modeChanges.at(-1).startS);
        modeChanges.push({ mode: command.mode, startS });
      } else if (command.type === 'pause' && !isPaused) {
        fixFilter.endLine();
        line?.close();
        isPaused = true;
        lastActiveT = t;
      } else if (command.type === 'resume' && isPaused) {
        isPaused = false;
        minFixT = Math.max(minFixT, t);
        lastActiveT = t;
      }
    },

    /** Returns the limit that the session has reached at time `t`: 'points', 'duration' or null. */
    getLimit(t) {
      if (sampleCount === MAX_POINT_COUNT) return 'points';
      return t > MAX_DURATION_MS ? 'duration' : null;
    },

    /**
     * Returns the live state. `points` is always the same array, whose last 60 s are provisional.
     * `uncountedSinceT` is the time from which moving time runs but is not yet in `points`.
     */
    getSnapshot() {
      const isMoving = line?.updateTail().isMoving ?? true;
      const pendingSinceT = fixFilter.getPendingSinceT();
      const isAutoPaused = !isMoving && pendingSinceT === points.at(-1).t;
      return {
        points,
        mode: modeChanges.at(-1).mode,
        modeChanges,
        isAutoPaused,
        uncountedSinceT: isAutoPaused ? null : pendingSinceT,
      };
    },

    /** Returns the `Track` up to the last pause, which must precede this call. */
    getTrack() {
      return buildTrack([...points], modeChanges, Math.ceil(lastActiveT / 1000));
    },
  };
}
