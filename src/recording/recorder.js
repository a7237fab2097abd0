import AsyncStorage from '@react-native-async-storage/async-storage';
import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { isUsableFix } from '../track/fixFilter';
import { MIN_POINT_COUNT } from '../track/limits';
import { createLiveSession } from './liveSession';
import { createPointLog } from './pointLog';
import { IDLE_STATE, isRecorderActive } from './recorderState';

/**
 * The recording state machine of one account. `store` holds a `RecorderState`. An action that does
 * not apply to the current status does nothing, so a double tap is harmless. No state depends on a
 * timer, because timers stop in the background.
 */
export function createRecorder({ userId, location, clock, localSessions, storage = AsyncStorage }) {
  const store = createStore(() => ({ ...IDLE_STATE, status: 'loading' }));
  const log = createPointLog({ storage, userId, onWrite: reportWrite });
  let session = null;
  let stopWatching = null;

  function hasStatus(...statuses) {
    return statuses.includes(store.getState().status);
  }

  function reportWrite(error) {
    const hasWriteError = error !== null;
    if (hasWriteError !== store.getState().hasWriteError) store.setState({ hasWriteError });
  }

  /** Publishes `changes` with the current measurements, and runs the receiver only when needed. */
  function publishState(changes) {
    store.setState({ ...session?.getMeasurements(), ...changes });
    if (isRecorderActive(store.getState())) {
      stopWatching ??= location.watchFixes(handleFix);
    } else {
      stopWatching?.();
      stopWatching = null;
    }
  }

  function openSession(header, entries) {
    session = createLiveSession({ header, entries, clock, onEntry: log.append });
    return {
      sessionId: header.id,
      startedAt: header.startedAt,
      details: header.details,
      savedSession: null,
    };
  }

  function closeSession(savedSession) {
    session = null;
    publishState({ ...IDLE_STATE, savedSession });
  }

  /** A failed save sets `hasWriteError`, and the next fix retries it. */
  function finishAtLimit() {
    return finish().catch((error) => console.warn('Saving a session at its limit failed', error));
  }

  function handleFix(fix) {
    session.addFix(fix);
    publishState(isUsableFix(fix) ? { position: fix } : {});
    if (session.getLimit()) finishAtLimit();
  }

  /** Runs the writes that end the session. If they fail, it stays paused and the error is thrown. */
  async function commitEnd(write) {
    const fallbackStatus = hasStatus('interrupted') ? 'interrupted' : 'paused';
    session.addCommand({ type: 'pause' });
    publishState({ status: 'saving' });
    try {
      await write();
    } catch (error) {
      await log.flush();
      publishState({ status: fallbackStatus, hasWriteError: true });
      throw error;
    }
  }

  /** Saves the session as private. Resolves its ID, or null when it had no track to save. */
  async function finish() {
    if (!hasStatus('recording', 'paused', 'interrupted')) return null;
    const { id, startedAt, timeZone, details } = session.header;
    let savedSession = null;
    await commitEnd(async () => {
      const track = session.getTrack();
      if (track.points.length < MIN_POINT_COUNT) return;
      await localSessions.add({ ...details, id, startedAt, timeZone, track, source: 'phone' });
      savedSession = { id, limit: session.getLimit() };
    });
    // The session is already saved, and the next load removes a log that remains.
    await log.remove().catch((error) => console.warn('Removing the point log failed', error));
    closeSession(savedSession);
    return savedSession?.id ?? null;
  }

  async function recoverSession() {
    const [logged] = await Promise.all([log.load(), localSessions.load()]);
    if (!logged) return;
    if (localSessions.getSummary(logged.header.id)) {
      await log.remove();
      return;
    }
    const identity = openSession(logged.header, logged.entries);
    session.pauseAtLastEntry();
    publishState({ ...identity, status: 'interrupted' });
    if (session.getLimit()) await finishAtLimit();
  }

  return {
    store,
    finish,
    flush: log.flush,

    /** Ends `loading` with `idle`, or with `interrupted` when an earlier process left a session. */
    async load() {
      // An unreadable log stays in storage for the next launch, and does not block a new session.
      await recoverSession().catch((error) => console.warn('Recovering a session failed', error));
      if (hasStatus('loading')) closeSession(null);
    },

    /**
     * `details` are stored with the session, for example `{ routeId, plannedRunId }`. The session
     * begins `countdownMs` from now, even if the phone is locked in the meantime.
     */
    start({ mode, isAutoPauseEnabled = true, details = {}, countdownMs = 0 }) {
      if (!hasStatus('idle')) return;
      const header = {
        id: createUuid(),
        startedAt: Math.round(clock.getWallTimeMs()) + countdownMs,
        timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
        mode,
        isAutoPauseEnabled,
        details,
      };
      log.create(header);
      publishState({ ...openSession(header), status: 'recording' });
    },

    pause() {
      if (!hasStatus('recording')) return;
      session.addCommand({ type: 'pause' });
      publishState({ status: 'paused' });
    },

    resume() {
      if (!hasStatus('paused', 'interrupted')) return;
      session.addCommand({ type: 'resume' });
      publishState({ status: 'recording' });
    },

    setMode(mode) {
      if (!hasStatus('recording', 'paused', 'interrupted') || mode === store.getState().mode)
        return;
      session.addCommand({ type: 'mode', mode });
      publishState();
    },

    async discard() {
      if (!hasStatus('recording', 'paused', 'interrupted')) return;
      await commitEnd(log.remove);
      closeSession(null);
    },

    /** Stops recording and deletes every log of the account. */
    async erase() {
      closeSession(null);
      await log.removeAll();
    },

    /** Returns the whole seconds that remain of the countdown, or 0. */
    getCountdownS() {
      return hasStatus('recording') ? Math.max(0, Math.ceil(-session.getTimeMs() / 1000)) : 0;
    },

    /** Returns the moving time now, which keeps running between fixes and through a signal gap. */
    getMovingTimeS() {
      const { movingTimeS, uncountedSinceT } = store.getState();
      if (uncountedSinceT === null) return movingTimeS;
      return movingTimeS + Math.max(0, session.getTimeMs() - uncountedSinceT) / 1000;
    },
  };
}
