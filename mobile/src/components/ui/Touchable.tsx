import { createContext, use } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

/** True inside a swiped row, since a browser ends a swipe with a click. */
export const PressesIgnored = createContext(false);

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything tappable: a button to a screen reader, dimmed while pressed. */
export function Touchable({ style, disabled, onPress, ...rest }: TouchableProps) {
  const ignored = use(PressesIgnored);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={ignored ? undefined : onPress}
      style={({ pressed }) => [style, pressed && { opacity: 0.75 }, disabled && { opacity: 0.5 }]}
      {...rest}
    />
  );
}
