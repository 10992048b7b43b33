/* global afterEach */
require('react-native-gesture-handler/jestSetup');

// Empty, as Metro leaves it.
jest.mock('react-native-reanimated', () => ({}));
// Loaded now, or the router's test library would put its own mock in this one's place.
require('react-native-reanimated');

// React reads the clock and takes a stack trace for each element. Jest would note every reading,
// and trace a hundred frames.
performance.now = Date.now;
Error.stackTraceLimit = 10;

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

require('@testing-library/react-native').configure({ asyncUtilTimeout: 90_000 });

afterEach(() => {
  jest.useRealTimers();
  for (const name of FAKED) require(name).fake?.reset();
});
