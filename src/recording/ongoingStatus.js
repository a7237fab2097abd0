import { createUnitFormat } from '../format/units';
import { getLiveActivityContent, getNotificationContent } from './ongoingContent';
import { getDisplayStatus, isRecorderActive } from './recorderState';

const NOTIFICATION_INTERVAL_MS = 900;
// The widget runs its own timer, and each update wakes the system's renderer.
const LIVE_ACTIVITY_INTERVAL_MS = 5000;

/**
 * Drives one system surface. Calls run in order, so an end cannot overtake a start. A start that
 * the system refuses, as it does in the background, is tried again at the next update.
 */
function createSurface({ start, update, end, intervalMs }) {
  let lastCall = Promise.resolve();
  let isStarted = false;
  let shown = null;

  function enqueueCall(call) {
    lastCall = lastCall
      .then(call)
      .catch((error) => console.warn('Showing the recording failed', error));
  }

  return {
    /** Shows `content` at once when `phase` has changed, and otherwise every `intervalMs`. */
    show(content, { phase, nowMs }) {
      const text = JSON.stringify(content);
      if (shown?.phase === phase && (shown.text === text || nowMs - shown.nowMs < intervalMs))
        return;
      shown = { phase, text, nowMs };
      enqueueCall(async () => {
        await (isStarted ? update(content) : start(content));
        isStarted = true;
      });
    },

    hide() {
      if (!shown) return;
      shown = null;
      enqueueCall(() => {
        isStarted = false;
        return end();
      });
    },
  };
}

function getHapticKind(state, previous, splitLengthM) {
  if (state.savedSession && !previous.savedSession) return 'success';
  if (state.hasWriteError && !previous.hasWriteError) return 'warning';
  if (!isRecorderActive(state)) return null;
  if (getDisplayStatus(state) !== getDisplayStatus(previous)) return 'impact';
  const getSplitCount = ({ distanceM }) => Math.floor(distanceM / splitLengthM);
  return getSplitCount(state) > getSplitCount(previous) ? 'success' : null;
}

/**
 * Mirrors a recorder in the background task's notification, the Live Activity and haptics. It is
 * driven by the recorder's store alone, so it needs no screen, timer or sign-in.
 */
export function createOngoingStatus({ backgroundTask, liveActivity, haptics, clock }) {
  const notification = createSurface({
    start: (content) => backgroundTask.start(content),
    update: (content) => backgroundTask.update(content),
    end: () => backgroundTask.stop(),
    intervalMs: NOTIFICATION_INTERVAL_MS,
  });
  const lockScreen = createSurface({ ...liveActivity, intervalMs: LIVE_ACTIVITY_INTERVAL_MS });
  let unsubscribe = null;

  // A Live Activity outlives a killed process.
  liveActivity.end().catch((error) => console.warn('Ending the Live Activity failed', error));

  function updateSurfaces(recorder, unitFormat) {
    const state = recorder.store.getState();
    // The background task keeps the process alive until the session is on disk.
    if (state.status === 'saving') return;
    if (!isRecorderActive(state)) {
      notification.hide();
      lockScreen.hide();
      return;
    }
    const source = { state, movingTimeS: recorder.getMovingTimeS(), unitFormat };
    const timing = {
      phase: [getDisplayStatus(state), state.mode, state.uncountedSinceT === null].join(),
      nowMs: clock.getMonotonicTimeMs(),
    };
    notification.show(getNotificationContent(source), timing);
    lockScreen.show(getLiveActivityContent(source), timing);
  }

  return {
    /** Follows `recorder` in place of any earlier one. */
    follow(recorder, getUnits) {
      unsubscribe?.();
      updateSurfaces(recorder, createUnitFormat(getUnits()));
      unsubscribe = recorder.store.subscribe((state, previous) => {
        const unitFormat = createUnitFormat(getUnits());
        updateSurfaces(recorder, unitFormat);
        const hapticKind = getHapticKind(state, previous, unitFormat.unitLengthM);
        if (hapticKind) haptics.trigger(hapticKind);
      });
    },
  };
}
