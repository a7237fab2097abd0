import { createAccumulator } from './accumulator';
import { isUsableFix } from './fixFilter';

const STEP_FIX_COUNT = 100;

/** A fix at the time of a command ends the interval before it, unless the command resumes. */
function precedesFix(command, fix) {
  return command.t < fix.t || (command.t === fix.t && command.type === 'resume');
}

/** `measureTrack` as a generator, so that a caller can keep the app responsive between steps. */
export function* measureTrackInSteps({
  mode,
  fixes,
  commands = [],
  startedAt,
  endedAt,
  isAutoPauseEnabled,
}) {
  const usableFixes = fixes.filter(isUsableFix);
  const startTimeMs = startedAt ?? usableFixes[0]?.t ?? 0;
  const endTimeMs = endedAt ?? usableFixes.at(-1)?.t ?? startTimeMs;
  const accumulator = createAccumulator({ mode, isAutoPauseEnabled });

  function toSessionTime(input) {
    return { ...input, t: Math.round(input.t - startTimeMs) };
  }

  let commandIndex = 0;
  for (const [fixIndex, fix] of usableFixes.entries()) {
    if (fixIndex % STEP_FIX_COUNT === 0) yield;
    for (
      ;
      commandIndex < commands.length && precedesFix(commands[commandIndex], fix);
      commandIndex += 1
    ) {
      accumulator.addCommand(toSessionTime(commands[commandIndex]));
    }
    accumulator.addFix(toSessionTime(fix));
  }
  for (const command of [...commands.slice(commandIndex), { t: endTimeMs, type: 'pause' }]) {
    accumulator.addCommand(toSessionTime(command));
  }
  return {
    ...accumulator.getTrack(),
    startedAt: startTimeMs,
    limit: accumulator.getLimit(endTimeMs - startTimeMs),
  };
}

/**
 * Measures a whole session, exactly as if it had been recorded live. Times are epoch milliseconds.
 * A session that ends paused ends at that pause.
 *
 * @param {object} session
 * @param {'run' | 'walk' | 'ride'} session.mode The mode at the start.
 * @param {object[]} session.fixes Unfiltered `{ t, lat, lng, altM?, accuracyM? }`, as received.
 * @param {object[]} [session.commands] `{ t, type: 'pause' | 'resume' | 'mode', mode? }`, in order.
 * @param {number} [session.startedAt] Defaults to the time of the first usable fix.
 * @param {number} [session.endedAt] Defaults to the time of the last usable fix.
 * @returns The `Track`, with `startedAt` and with `limit`: 'points' or 'duration' when that limit
 *   cut the track short, and otherwise null.
 */
export function measureTrack(session) {
  const steps = measureTrackInSteps(session);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
