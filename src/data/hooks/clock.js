import { useEffect, useReducer } from 'react';
import { usePlatform } from '../../platformContext';
import { useIsForeground } from './recorder';

const REFRESH_INTERVAL_MS = 60_000;

/** The current time. The caller renders again each minute and on return to the foreground. */
export function useNow() {
  const { clock } = usePlatform();
  const isForeground = useIsForeground();
  const [, requestRender] = useReducer((renderCount) => renderCount + 1, 0);

  useEffect(() => {
    if (!isForeground) return undefined;
    const timer = setInterval(requestRender, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isForeground]);

  return new Date(clock.getWallTimeMs());
}
