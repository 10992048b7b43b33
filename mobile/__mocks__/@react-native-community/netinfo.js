const listeners = new Set();
let connected = true;
const state = () => ({ isConnected: connected, isInternetReachable: connected });

module.exports = {
  configure() {},
  addEventListener(listener) {
    listeners.add(listener);
    listener(state());
    return () => listeners.delete(listener);
  },
  fake: {
    isConnected: () => connected,
    setConnected(value) {
      connected = value;
      for (const listener of listeners) listener(state());
    },
    reset: () => (connected = true),
  },
};
