// The browser answers a request for this URL with a network error, and opens no connection.
const UNREACHABLE_URL = 'about:offline';

/**
 * Makes the app's HTTP requests and WebSockets fail while the network fake is offline. The page
 * itself still loads, so the app can be relaunched offline.
 */
export function failRequestsWhileOffline(network) {
  const sockets = new Set();
  let isOnline;

  network.subscribe((isNowOnline) => {
    isOnline = isNowOnline;
    if (!isOnline) sockets.forEach((socket) => socket.close());
  });

  window.XMLHttpRequest = class extends window.XMLHttpRequest {
    open(method, url, ...options) {
      super.open(method, isOnline ? url : UNREACHABLE_URL, ...options);
    }
  };

  window.WebSocket = class extends window.WebSocket {
    constructor(...options) {
      super(...options);
      sockets.add(this);
      this.addEventListener('close', () => sockets.delete(this));
      if (!isOnline) this.close();
    }
  };
}
