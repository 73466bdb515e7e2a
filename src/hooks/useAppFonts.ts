import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { fonts } from '../constants/theme';

const FONT_FILES = {
  ...Ionicons.font,
  [fonts.regular]: Barlow_400Regular,
  [fonts.semiBold]: Barlow_600SemiBold,
  [fonts.bold]: Barlow_700Bold,
  [fonts.numeric]: BarlowSemiCondensed_600SemiBold,
};

/** Loads the bundled fonts. Returns true when loading has ended; a failure leaves the system font. */
export function useAppFonts(): boolean {
  const [areLoaded, loadError] = useFonts(FONT_FILES);
  return areLoaded || loadError !== null;
}
