import { useRef } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { leftOf, type Frame } from './frame';

/** How far a tap may miss a day with a value. Over 90 days, each is far narrower than a finger. */
const REACH = 12;

interface DayPickerProps {
  frame: Frame;
  points: { x: number }[];
  onPick: (x: number) => void;
}

/** Lies over a chart, and tells which day was tapped. */
export function DayPicker({ frame, points, onPick }: DayPickerProps) {
  const drawnWidth = useRef(frame.width);

  function pick({ nativeEvent }: GestureResponderEvent) {
    const left = (nativeEvent.locationX * frame.width) / drawnWidth.current;
    const missBy = (x: number) => Math.abs(leftOf(x, frame) - left);
    const near = points.map(({ x }) => x).filter((x) => missBy(x) <= REACH);
    const everyDay = Array.from({ length: Math.ceil(frame.domain.x[1]) }, (_, x) => x);
    onPick((near.length > 0 ? near : everyDay).reduce((a, b) => (missBy(a) <= missBy(b) ? a : b)));
  }

  return (
    // Not a Pressable, whose press has no place in a browser.
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => (drawnWidth.current = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={pick}
    />
  );
}
