import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { darkPalette, lightPalette, type Palette } from './palettes';

/** The root follows the system's scheme once, so that every text and icon need not listen. */
export const PaletteContext = createContext(lightPalette);

export const usePalette = () => use(PaletteContext);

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
