import { Geologica_400Regular } from '@expo-google-fonts/geologica/400Regular';
import { Geologica_600SemiBold } from '@expo-google-fonts/geologica/600SemiBold';
import { Geologica_800ExtraBold } from '@expo-google-fonts/geologica/800ExtraBold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';

import { FONT_FAMILIES } from '@/constants/typography';

const FONT_ASSETS = {
  [FONT_FAMILIES[400]]: Geologica_400Regular,
  [FONT_FAMILIES[600]]: Geologica_600SemiBold,
  [FONT_FAMILIES[800]]: Geologica_800ExtraBold,
  ...MaterialIcons.font,
};

/** Returns true once loading has ended. After a failure, text is drawn with the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_ASSETS);
  return isLoaded || error !== null;
}
