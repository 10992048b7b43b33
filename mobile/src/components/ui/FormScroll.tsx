import { useRef } from 'react';
import { Platform, ScrollView, TextInput, View, type ScrollViewProps } from 'react-native';
import { SCROLLING } from './scrolling';

/** Room for the error under a field. */
const CLEARANCE = 48;

/** Scrolls the focused field back into view when the keyboard takes the room it was in. */
export function FormScroll({ children, contentContainerStyle }: ScrollViewProps) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);

  function reveal(visibleHeight: number) {
    // Android and browsers do this themselves.
    if (Platform.OS !== 'ios' || !content.current) return;
    // A field outside this view, as in the footer, fails to measure and is left alone.
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, y, _w, height) => {
      const needed = y + height + CLEARANCE - visibleHeight;
      if (needed > offset.current) scroller.current?.scrollTo({ y: needed });
    });
  }

  return (
    <ScrollView
      ref={scroller}
      {...SCROLLING}
      contentContainerStyle={{ flexGrow: 1 }}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => reveal(nativeEvent.layout.height)}
    >
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
