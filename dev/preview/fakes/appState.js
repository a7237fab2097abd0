/** Controls React Native's `AppState`, which follows the document's visibility in a browser. */
export function createFakeAppState() {
  function setForeground(isForeground) {
    const value = isForeground ? 'visible' : 'hidden';
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }

  return {
    setForeground,
    /** Leaves the app and returns to it, as a visit to the system settings does. */
    returnFromBackground() {
      setForeground(false);
      setForeground(true);
    },
  };
}
