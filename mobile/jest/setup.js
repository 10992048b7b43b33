/* global afterEach */
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-reanimated', () => require('./reanimated'));
// Loaded now, or the router's test library would put its own mock in this one's place.
require('react-native-reanimated');

// The preset's views lack this method of a real one.
require('react-native').View.prototype.getBoundingClientRect = () => ({ top: 0, bottom: 0 });

// Named here so that they win over the preset's own mocks, and are reset after each test.
const FAKED = [
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'expo-camera',
  'expo-crypto',
  'expo-location',
  'expo-notifications',
  'expo-secure-store',
  'expo-sqlite',
  'react-native-maps',
];
for (const name of FAKED) jest.doMock(name, () => jest.requireActual(`../__mocks__/${name}`));

require('@testing-library/react-native').configure({ asyncUtilTimeout: 10_000 });

afterEach(() => {
  jest.useRealTimers();
  for (const name of FAKED) require(name).fake?.reset();
});
