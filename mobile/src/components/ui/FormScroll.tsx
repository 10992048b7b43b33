import { createContext, use, useEffect, useEffectEvent, useRef } from 'react';
import { Platform, ScrollView, TextInput, View, type ScrollViewProps } from 'react-native';
import { SCROLLING } from './scrolling';

/** Room for the error under a field. */
const CLEARANCE = 48;

type Part = Pick<View, 'measureLayout'> | null;

const Reveal = createContext<(part: Part) => void>(() => {});

/** Gives the ref of a part that scrolls into view whenever `news` changes to something. */
export function useShownOn(news: unknown) {
  const part = useRef<View>(null);
  const reveal = useEffectEvent(use(Reveal));
  useEffect(() => {
    if (news) reveal(part.current);
  }, [news]);
  return part;
}

/** Scrolls the focused field back into view when the keyboard takes the room it was in. */
export function FormScroll({ children, contentContainerStyle }: ScrollViewProps) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);
  const visibleHeight = useRef(0);

  /** Moves as little as it can. Of a part that is too tall, it shows the top. */
  function reveal(part: Part) {
    if (!content.current) return;
    // A field outside this view, as in the footer, fails to measure and is left alone.
    part?.measureLayout(content.current, (_x, top, _width, height) => {
      const showingFoot = top + height + CLEARANCE - visibleHeight.current;
      const y = Math.min(top, Math.max(offset.current, showingFoot));
      if (y !== offset.current) scroller.current?.scrollTo({ y });
    });
  }

  return (
    <ScrollView
      ref={scroller}
      {...SCROLLING}
      contentContainerStyle={{ flexGrow: 1 }}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        visibleHeight.current = nativeEvent.layout.height;
        // Android and browsers do this themselves.
        if (Platform.OS === 'ios') reveal(TextInput.State.currentlyFocusedInput());
      }}
    >
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        <Reveal value={reveal}>{children}</Reveal>
      </View>
    </ScrollView>
  );
}
