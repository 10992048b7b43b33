/* global afterEach */
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// The real row needs the UI thread. This one keeps its Delete button uncovered.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () => {
  const { createElement, Fragment } = require('react');
  return function Swipeable({ children, renderRightActions }) {
    return createElement(Fragment, null, children, renderRightActions(0, 0, { close() {} }));
  };
});

// Packages outside node_modules' own folder are not matched to __mocks__ by themselves.
const FAKED = [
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
