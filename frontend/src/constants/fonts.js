import { Montserrat_400Regular } from '@expo-google-fonts/montserrat/400Regular';
import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { PixelRatio, Platform } from 'react-native';
import { TYPE } from './theme';

export const FONT_FILES = {
  Montserrat400: Montserrat_400Regular,
  Montserrat500: Montserrat_500Medium,
  Montserrat600: Montserrat_600SemiBold,
  Montserrat700: Montserrat_700Bold,
  ...Ionicons.font,
};

/** Phones scale text by themselves. A browser does so only for sizes in rem. */
const scalable = (size, maxScale) =>
  Platform.OS === 'web' ? `min(${size / 16}rem, ${size * maxScale}px)` : size;

/** A width that grows with the text size. */
export const textWidth = (width) =>
  Platform.OS === 'web' ? `${width / 16}rem` : width * PixelRatio.getFontScale();

export function typeStyle(kind, maxScale = 10) {
  const [size, weight] = TYPE[kind];
  return {
    fontFamily: `Montserrat${weight}`,
    fontSize: scalable(size, maxScale),
    lineHeight: scalable(Math.round(size * 1.4), maxScale),
  };
}
