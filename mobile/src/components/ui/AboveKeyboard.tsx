import { useState } from 'react';
import { Keyboard, Platform, View, type ViewProps } from 'react-native';
import { create } from 'zustand';

/** The keyboard's upper edge, while it shows. */
const useKeyboardTop = create<number | null>(() => null);

// Android tells only once the keyboard has moved.
const TENSE = Platform.OS === 'ios' ? 'Will' : 'Did';
for (const move of ['Show', 'Hide'] as const) {
  Keyboard.addListener(`keyboard${TENSE}${move}`, (event) => {
    Keyboard.scheduleLayoutAnimation(event);
    useKeyboardTop.setState(move === 'Show' ? event.endCoordinates.screenY : null);
  });
}

/**
 * Keeps its content clear of the keyboard, for which an edge-to-edge window does not shrink. Its
 * parent must start at the top of the window. `KeyboardAvoidingView` would miss a keyboard that is
 * already open when it mounts.
 */
export function AboveKeyboard({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  const keyboardTop = useKeyboardTop();
  const [foot, setFoot] = useState(0);
  // iOS reports a top of 0 when cross-fade transitions are preferred.
  const paddingBottom = keyboardTop ? Math.max(0, foot - keyboardTop) : 0;
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => setFoot(layout.y + layout.height)}
      style={[style, { paddingBottom }]}
    >
      {children}
    </View>
  );
}
