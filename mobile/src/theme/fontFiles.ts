// Each face by its own path: a package's root would ship every weight it has.
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { Barlow_800ExtraBold } from '@expo-google-fonts/barlow/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { faces } from './typography';

export const fontFiles = {
  [faces.regular]: Barlow_400Regular,
  [faces.semibold]: Barlow_600SemiBold,
  [faces.bold]: Barlow_700Bold,
  [faces.heavy]: Barlow_800ExtraBold,
  [faces.condensed]: BarlowCondensed_700Bold,
  ...Ionicons.font,
};
