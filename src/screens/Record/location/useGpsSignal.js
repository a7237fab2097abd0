import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAccount } from '../../../data/accountContext';
import { useIsForeground } from '../../../data/hooks/recorder';
import { usePlatform } from '../../../platformContext';
import { isUsableFix } from '../../../track/fixFilter';

const SIGNAL_TIMEOUT_MS = 8000;

/**
 * The last `position` and the `signal`: 'searching', 'weak', 'lost' or 'ready'. It uses the
 * receiver only while the screen is visible, so an open Record screen drains no pocketed phone.
 */
export function useGpsSignal(isPermitted) {
  const { location } = usePlatform();
  const { recorder } = useAccount();
  const isFocused = useIsFocused();
  const isWatching = useIsForeground() && isFocused && isPermitted;
  const [gps, setGps] = useState(() => {
    const { position } = recorder.store.getState();
    return { position, signal: position ? 'ready' : 'searching' };
  });

  useEffect(() => {
    if (!isWatching) return undefined;
    return location.watchFixes((fix) =>
      setGps({ position: fix, signal: isUsableFix(fix) ? 'ready' : 'weak' }),
    );
  }, [isWatching, location]);

  const { position } = gps;
  useEffect(() => {
    if (!isWatching || !position) return undefined;
    const timer = setTimeout(() => setGps({ position, signal: 'lost' }), SIGNAL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isWatching, position]);

  return gps;
}
