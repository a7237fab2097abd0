import NetInfo from '@react-native-community/netinfo';

/** @returns {import('./types').Network} */
export function createNetwork() {
  // By default the library polls a Google URL. Our own requests show whether the API is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let wasOnline = null;
      return NetInfo.addEventListener(({ isConnected }) => {
        // `isConnected` is null while unknown, and a request is then worth attempting.
        const isOnline = isConnected !== false;
        if (isOnline === wasOnline) return;
        wasOnline = isOnline;
        listener(isOnline);
      });
    },
  };
}
