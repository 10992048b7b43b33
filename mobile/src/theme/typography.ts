import type { TextStyle } from 'react-native';

export const faces = {
  regular: 'Barlow_400Regular',
  semibold: 'Barlow_600SemiBold',
  bold: 'Barlow_700Bold',
  heavy: 'Barlow_800ExtraBold',
  condensed: 'BarlowCondensed_700Bold',
} as const;

const face = (name: keyof typeof faces, fontSize: number, lineHeight: number) => ({
  fontFamily: faces[name],
  fontSize,
  lineHeight,
});

export const typeScale = {
  question: face('heavy', 32, 36),
  figure: face('condensed', 32, 36),
  hero: face('heavy', 28, 32),
  stat: face('heavy', 20, 24),
  heading: face('bold', 20, 24),
  title: face('bold', 18, 22),
  strong: face('bold', 16, 20),
  subheading: face('semibold', 16, 20),
  input: face('regular', 16, 20),
  row: face('semibold', 15, 20),
  body: face('regular', 15, 21),
  field: face('semibold', 14, 18),
  chip: face('bold', 13, 17),
  note: face('regular', 13, 17),
  label: face('semibold', 12, 15),
  overline: { ...face('bold', 11, 14), letterSpacing: 1.2, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;
