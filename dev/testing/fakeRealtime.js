/** An account's `realtime` without a socket. `receive` delivers a message as the server would. */
export function createFakeRealtime() {
  const subscriptions = new Set();
  const sentMessages = [];
  return {
    send: (message) => sentMessages.push(message),
    subscribe(type, listener) {
      const subscription = { type, listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },

    // Controls
    sentMessages,
    receive(message) {
      subscriptions.forEach(({ type, listener }) => type === message.type && listener(message));
    },
  };
}
