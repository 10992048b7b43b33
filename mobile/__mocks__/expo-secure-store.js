const { Platform } = require('react-native');

const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
const items = new Map();
const readableWhenLocked = new Map();

const fake = {
  items,
  isLocked: false,
  reset() {
    items.clear();
    fake.isLocked = false;
  },
};

module.exports = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  async getItemAsync(key) {
    if (Platform.OS === 'ios' && fake.isLocked && !readableWhenLocked.get(key)) {
      throw new Error('User interaction is not allowed');
    }
    return items.get(key) ?? null;
  },
  async setItemAsync(key, value, { keychainAccessible } = {}) {
    items.set(key, value);
    readableWhenLocked.set(key, keychainAccessible === AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY);
  },
  deleteItemAsync: async (key) => void items.delete(key),
  fake,
};
