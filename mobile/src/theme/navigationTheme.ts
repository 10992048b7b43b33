import { DefaultTheme, type Theme } from 'expo-router';
import { darkPalette, type Palette } from './palettes';

export const navigationTheme = (palette: Palette): Theme => ({
  dark: palette === darkPalette,
  fonts: DefaultTheme.fonts,
  colors: {
    primary: palette.solid,
    background: palette.page,
    card: palette.card,
    text: palette.text,
    border: palette.outline,
    notification: palette.badFill,
  },
});
