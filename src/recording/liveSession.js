import { createAccumulator } from '../track/accumulator';
import { getCurrentSpeedMps } from '../track/currentSpeed';
import { getTotals } from '../track/points';
import { createLiveLine } from './liveLine';
import { createSessionClock } from './sessionClock';

/**
 * One recording in memory. It stamps each input with the session time, measures it, and passes it
 * to `onEntry` to be logged. `entries`, if given, are the logged inputs of an earlier process.
 */
export function createLiveSession({ header, entries, clock, onEntry }) {
  const accumulator = createAccumulator(header);
  const liveLine = createLiveLine();
  for (const entry of entries ?? []) {
    if (entry.type) accumulator.addCommand(entry);
    else accumulator.addFix(entry);
  }

  // Only the wall clock spans two processes, and it may have been set back in between.
  const lastEntryT = entries?.at(-1)?.t ?? 0;
  const wallT = clock.getWallTimeMs() - header.startedAt;
  const sessionClock = createSessionClock(clock, entries ? Math.max(lastEntryT, wallT) : wallT);

  function addCommand(command) {
    const entry = { t: sessionClock.getTimeMs(), ...command };
    accumulator.addCommand(entry);
    onEntry(entry);
  }

  return {
    header,
    addCommand,
    getTimeMs: sessionClock.getTimeMs,
    getTrack: accumulator.getTrack,

    addFix(fix) {
      const entry = { ...fix, t: sessionClock.convertFixTime(fix.t) };
      if (accumulator.addFix(entry)) onEntry(entry);
    },

    /** Excludes the time since the earlier process ended. */
    pauseAtLastEntry() {
      addCommand({ type: 'pause', t: lastEntryT });
    },

    getLimit() {
      return accumulator.getLimit(sessionClock.getTimeMs());
    },

    /** Returns the measured part of the recorder's state. */
    getMeasurements() {
      const snapshot = accumulator.getSnapshot();
      const { points, mode, isAutoPaused, uncountedSinceT } = snapshot;
      return {
        ...getTotals(points),
        ...liveLine.update(snapshot),
        points,
        pointCount: points.length,
        mode,
        isAutoPaused,
        uncountedSinceT,
        speedMps: uncountedSinceT === null ? null : getCurrentSpeedMps(points),
      };
    },
  };
}
