import { startWatchImport } from '../recording/watch/watchImport';
import { getProfile } from './profile';

/** Imports the watch's sessions, and keeps its units equal to the user's. */
export function startWatchSync(account) {
  const { platform, localSessions, settings, userStore, writeQueue } = account;
  let sentUnits = null;

  function sendUnits() {
    const { units } = getProfile(account);
    if (units === sentUnits) return;
    sentUnits = units;
    platform.watch.sendSettings({ units }).catch(console.warn);
  }

  sendUnits();
  const stopFunctions = [
    userStore.subscribe(sendUnits),
    writeQueue.store.subscribe(sendUnits),
    startWatchImport({ watch: platform.watch, localSessions, settings }),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
