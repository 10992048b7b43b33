const { fakePermission } = require('../jest/fakePermission');

const permission = fakePermission();
const watchers = new Set();
let position = null;

module.exports = {
  Accuracy: { Balanced: 3, High: 4, Highest: 5 },
  useForegroundPermissions: permission.usePermission,
  getForegroundPermissionsAsync: permission.get,
  requestForegroundPermissionsAsync: permission.request,
  async getCurrentPositionAsync() {
    if (!position) throw new Error('Current location is unavailable.');
    return position;
  },
  async watchPositionAsync(_options, watcher) {
    watchers.add(watcher);
    if (position) watcher(position);
    return { remove: () => watchers.delete(watcher) };
  },
  fake: {
    permission,
    moveTo(latitude, longitude) {
      position = { coords: { latitude, longitude, accuracy: 5 }, timestamp: Date.now() };
      for (const watcher of watchers) watcher(position);
    },
    reset() {
      permission.reset();
      position = null;
    },
  },
};
