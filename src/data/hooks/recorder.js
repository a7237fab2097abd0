import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useAccount } from '../accountContext';

const POLL_INTERVAL_MS = 100;

export function useIsForeground() {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

/**
 * Selects from the `RecorderState`. Changes cause no render while the app is in the background,
 * where most of a session is recorded.
 */
export function useRecorderState(selector = (state) => state) {
  const { store } = useAccount().recorder;
  const isForeground = useIsForeground();
  const subscribe = useCallback(
    (listener) => (isForeground ? store.subscribe(listener) : () => {}),
    [isForeground, store],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}

/** Returns `readValue(recorder)`, and renders again whenever time changes it while `isRunning`. */
function useClockValue(readValue, isRunning) {
  const { recorder } = useAccount();
  const isPolling = useIsForeground() && isRunning;
  const [, setValue] = useState(null);

  useEffect(() => {
    if (!isPolling) return undefined;
    const timer = setInterval(() => setValue(readValue(recorder)), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPolling, readValue, recorder]);

  return readValue(recorder);
}

function readMovingTimeS(recorder) {
  return Math.round(recorder.getMovingTimeS());
}

function readCountdownS(recorder) {
  return recorder.getCountdownS();
}

/** The running moving time, in whole seconds. */
export function useMovingTimeS() {
  return useClockValue(
    readMovingTimeS,
    useRecorderState((state) => state.uncountedSinceT !== null),
  );
}

/** The whole seconds until the session begins, or 0. */
export function useCountdownS() {
  const isStarting = useRecorderState(
    (state) => state.status === 'recording' && state.pointCount === 0,
  );
  return useClockValue(readCountdownS, isStarting);
}
