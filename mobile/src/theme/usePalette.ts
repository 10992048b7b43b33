import { StyleSheet, useColorScheme } from 'react-native';
import { darkPalette, lightPalette, type Palette } from './palettes';

export const usePalette = () => (useColorScheme() === 'dark' ? darkPalette : lightPalette);

/** `const useStyles = themedStyles((palette) => ({ … }))`, built once for each palette. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
) {
  const light = StyleSheet.create(build(lightPalette));
  const dark = StyleSheet.create(build(darkPalette));
  return function useStyles() {
    return usePalette() === darkPalette ? dark : light;
  };
}
