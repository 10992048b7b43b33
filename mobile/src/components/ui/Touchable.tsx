import { createContext, use } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useSingleTap } from './useSingleTap';

/** True in a swiped row, and around controls whose meaning is about to change. */
export const PressesIgnored = createContext(false);

export interface TapProps {
  /** If it returns a promise, the control waits for that to settle, and a failure is shown. */
  onPress: () => unknown;
  /** For a control that is meant to be tapped fast, as a stepper is. Every tap counts. */
  repeatable?: boolean;
}

interface TouchableProps extends TapProps, Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything tappable: a button to a screen reader, dimmed while pressed. */
export function Touchable({ style, disabled, onPress, repeatable, ...rest }: TouchableProps) {
  const ignored = use(PressesIgnored);
  const { tap, isBusy } = useSingleTap(onPress, repeatable);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={ignored ? undefined : tap}
      style={({ pressed }) => [style, pressed && { opacity: 0.75 }, disabled && { opacity: 0.5 }]}
      {...rest}
      aria-busy={isBusy || rest['aria-busy']}
    />
  );
}
