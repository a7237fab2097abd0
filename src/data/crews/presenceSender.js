import { isRecorderActive } from '../../recording/recorderState';
import { getProfile } from '../profile';

const UPDATE_INTERVAL_MS = 10_000;
const END_MESSAGE = { type: 'presence.update', active: false };

function buildUpdate({ status, mode, isAutoPaused, startedAt, position }, wallTimeMs) {
  // A manual pause is left out of the track, so where the user goes during it is not shared either.
  const hasPosition = position !== null && status === 'recording';
  return {
    type: 'presence.update',
    mode,
    isPaused: status === 'paused' || isAutoPaused,
    elapsedS: Math.max(0, (wallTimeMs - startedAt) / 1000),
    position: hasPosition ? { lat: position.lat, lng: position.lng } : undefined,
  };
}

/**
 * Sends the user's presence every 10 s while they record with live sharing on. Each fix checks
 * whether an update is due, because timers stop in the background; the timer covers a lost signal.
 */
export function startPresenceSender(account) {
  const { realtime, recorder, userStore, writeQueue, platform } = account;
  let lastUpdate = null;
  let isEndUnconfirmed = false;
  let timer;

  function isSharing() {
    // Turning sharing off applies at once, and turning it on when the server accepts updates.
    return userStore.getState().shareLiveLocation && getProfile(account).shareLiveLocation;
  }

  function sendEnd() {
    if (!lastUpdate) return;
    clearTimeout(timer);
    lastUpdate = null;
    isEndUnconfirmed = true;
    realtime.send(END_MESSAGE);
  }

  function sendIfDue({ isForced = false } = {}) {
    const state = recorder.store.getState();
    if (!isRecorderActive(state) || !isSharing()) {
      sendEnd();
      return;
    }
    const update = buildUpdate(state, platform.clock.getWallTimeMs());
    const stateKey = [update.mode, update.isPaused, Boolean(update.position)].join();
    // The absolute value keeps updates going when the clock is set back.
    const isDue =
      stateKey !== lastUpdate?.stateKey ||
      Math.abs(Date.now() - lastUpdate.sentAtMs) >= UPDATE_INTERVAL_MS;
    if (!isDue && !isForced) return;

    lastUpdate = { stateKey, sentAtMs: Date.now() };
    isEndUnconfirmed = false;
    realtime.send(update);
    clearTimeout(timer);
    timer = setTimeout(() => sendIfDue({ isForced: true }), UPDATE_INTERVAL_MS);
  }

  function resendState() {
    if (isEndUnconfirmed) realtime.send(END_MESSAGE);
    isEndUnconfirmed = false;
    sendIfDue({ isForced: true });
  }

  const stopFunctions = [
    ...[recorder.store, userStore, writeQueue.store].map((store) =>
      store.subscribe(() => sendIfDue()),
    ),
    realtime.subscribe('ready', resendState),
    sendEnd,
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
