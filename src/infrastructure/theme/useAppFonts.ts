import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_500Medium } from '@expo-google-fonts/onest/500Medium';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { Onest_700Bold } from '@expo-google-fonts/onest/700Bold';
import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import { type FontSource, useFonts } from 'expo-font';

import type { FontFamily, FontWeight } from './typography';

const TEXT_FONTS: Record<`${FontFamily}_${FontWeight}`, FontSource> = {
  Onest_400: Onest_400Regular,
  Onest_500: Onest_500Medium,
  Onest_600: Onest_600SemiBold,
  Onest_700: Onest_700Bold,
  Outfit_400: Outfit_400Regular,
  Outfit_500: Outfit_500Medium,
  Outfit_600: Outfit_600SemiBold,
  Outfit_700: Outfit_700Bold,
};

/** Returns true when loading has ended. After a load error the app runs with the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({ ...TEXT_FONTS, ...MaterialCommunityIcons.font });
  return isLoaded || error !== null;
}
