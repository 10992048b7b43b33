/* global afterEach */
require('react-native-gesture-handler/jestSetup');

// Only the swiped row uses it, and compiling it would take a fifth of a cold run.
jest.mock('react-native-reanimated', () => ({}));

// The real row needs the UI thread. This one keeps its Delete button uncovered.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => {
  const { createElement, Fragment } = require('react');
  return function Swipeable({ children, renderRightActions }) {
    return createElement(Fragment, null, children, renderRightActions(0, 0, { close() {} }));
  };
});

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
