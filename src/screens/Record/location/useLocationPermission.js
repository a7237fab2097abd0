import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { showErrorToast } from '../../../components/state/toast';
import { usePlatform } from '../../../platformContext';

/**
 * The `foreground` and `background` statuses, which are null until read, and the actions that
 * change them. They are read again on each return to the app, which may come from Settings.
 */
export function useLocationPermission() {
  const { location } = usePlatform();
  const [statuses, setStatuses] = useState({ foreground: null, background: null });

  useEffect(() => {
    const readStatuses = () => location.getPermission().then(setStatuses, showErrorToast);
    readStatuses();
    return focusManager.subscribe((isForeground) => isForeground && readStatuses());
  }, [location]);

  return {
    ...statuses,
    isGranted: statuses.foreground === 'granted',
    isMissing: statuses.foreground === 'denied' || statuses.foreground === 'undetermined',
    requestForeground: () =>
      location.requestForegroundPermission().then(setStatuses, showErrorToast),
    requestBackground: () =>
      location.requestBackgroundPermission().then(setStatuses, showErrorToast),
    openSettings: () => location.openSettings().catch(showErrorToast),
  };
}
