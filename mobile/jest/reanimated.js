// What a swiped row needs of Reanimated, with springs that arrive at once. The library's own mock
// cannot measure a view, and compiling it would take a fifth of a cold run.
import { useRef, useState, useSyncExternalStore } from 'react';
import { View } from 'react-native';

export { interpolate } from 'react-native-reanimated/src/interpolation';

const watchers = new Set();
const watch = (watcher) => watchers.add(watcher) && (() => watchers.delete(watcher));

const sharedValue = (current) => ({
  get value() {
    return current;
  },
  set value(next) {
    current = next;
    watchers.forEach((watcher) => watcher());
  },
});

export const useSharedValue = (initial) => useState(() => sharedValue(initial))[0];
export const useAnimatedStyle = (style) =>
  JSON.parse(useSyncExternalStore(watch, () => JSON.stringify(style())));
export const useAnimatedRef = () => useRef(null);
export const useEvent = () => undefined;

export function withSpring(target, _config, onEnd) {
  onEnd?.(true);
  return target;
}

globalThis._WORKLET = false;
export const runOnJS = (work) => work;
export const runOnUI = (work) => work;
export const measure = jest.fn();
export const ReduceMotion = {};

export default { View, createAnimatedComponent: (component) => component };
