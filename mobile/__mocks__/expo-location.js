const { Platform } = require('react-native');
const { fakePermission } = require('../jest/fakePermission');

const permission = fakePermission();
const watchers = new Set();
let position = null;

const fake = {
  permission,
  watchers,
  isSwitchedOn: true,
  moveTo(latitude, longitude) {
    position = { coords: { latitude, longitude, accuracy: 5 }, timestamp: Date.now() };
    for (const watcher of watchers) watcher(position);
  },
  reset() {
    permission.reset();
    fake.isSwitchedOn = true;
    position = null;
  },
};

module.exports = {
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: permission.get,
  requestForegroundPermissionsAsync: permission.request,
  async watchPositionAsync(_options, watcher, onError) {
    // With location switched off, Android rejects the call and iOS reports to the error handler.
    if (!fake.isSwitchedOn && Platform.OS === 'android') throw new Error('Unsatisfied settings');
    watchers.add(watcher);
    if (!fake.isSwitchedOn) onError('Location services are disabled');
    else if (position) watcher(position);
    return { remove: () => watchers.delete(watcher) };
  },
  fake,
};
