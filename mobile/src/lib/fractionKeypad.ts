import { Platform } from 'react-native';

/** The decimal pads have no slash, and "1/2" is how people think of portions. */
export const FRACTION_KEYPAD = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'phone-pad',
} as const);
