import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import { useFonts } from 'expo-font';
import { FONT_FAMILY, fontWeights } from '@/lib/theme';

// One family with four faces, so that `fontWeight` also applies to the system's Chinese glyphs.
const FONT_FAMILIES = [
  {
    fontFamily: FONT_FAMILY,
    fontDefinitions: [
      { path: Poppins_400Regular, weight: fontWeights.regular },
      { path: Poppins_500Medium, weight: fontWeights.medium },
      { path: Poppins_600SemiBold, weight: fontWeights.semibold },
      { path: Poppins_700Bold, weight: fontWeights.bold },
    ],
  },
];

/** Returns true once loading has settled. After a load error, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_FAMILIES);
  return isLoaded || error !== null;
}
