import Ionicons from '@expo/vector-icons/Ionicons';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { StyleSheet, type TextStyle } from 'react-native';

import type { Language } from '../../utils/language';

export const bundledFonts = {
  Fraunces_600SemiBold,
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  ...Ionicons.font,
};

const englishTypography = StyleSheet.create({
  wordmark: { fontFamily: 'Fraunces_600SemiBold', fontSize: 28, lineHeight: 34 },
  score: { fontFamily: 'Fraunces_600SemiBold', fontSize: 38, lineHeight: 44 },
  display: { fontFamily: 'Fraunces_600SemiBold', fontSize: 32, lineHeight: 38 },
  headline: { fontFamily: 'Fraunces_600SemiBold', fontSize: 28, lineHeight: 34 },
  title: { fontFamily: 'Fraunces_600SemiBold', fontSize: 22, lineHeight: 29 },
  heading: { fontFamily: 'Fraunces_600SemiBold', fontSize: 19, lineHeight: 24 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22 },
  option: { fontFamily: 'Inter_500Medium', fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 22 },
  bodyMedium: { fontFamily: 'Inter_500Medium', fontSize: 15, lineHeight: 22 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 23 },
  captionStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'Inter_500Medium', fontSize: 13, lineHeight: 18 },
  small: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16 },
});

export type TextVariant = keyof typeof englishTypography;

export type Typography = Record<TextVariant, TextStyle & { fontSize: number; lineHeight: number }>;

/** The bundled fonts have no Japanese glyphs, so Japanese uses the system font. */
const japaneseTypography = StyleSheet.create<Typography>({
  wordmark: englishTypography.wordmark,
  score: { fontWeight: '700', fontSize: 36, lineHeight: 44 },
  display: { fontWeight: '700', fontSize: 26, lineHeight: 36 },
  headline: { fontWeight: '700', fontSize: 22, lineHeight: 32 },
  title: { fontWeight: '700', fontSize: 20, lineHeight: 30 },
  heading: { fontWeight: '700', fontSize: 17, lineHeight: 24 },
  label: { fontWeight: '600', fontSize: 16, lineHeight: 23 },
  option: { fontWeight: '500', fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontWeight: '600', fontSize: 15, lineHeight: 23 },
  bodyMedium: { fontWeight: '500', fontSize: 15, lineHeight: 23 },
  body: { fontWeight: '400', fontSize: 15, lineHeight: 25 },
  captionStrong: { fontWeight: '600', fontSize: 13, lineHeight: 18 },
  caption: { fontWeight: '500', fontSize: 13, lineHeight: 19 },
  small: { fontWeight: '600', fontSize: 11, lineHeight: 16 },
});

export const typographyByLanguage: Record<Language, Typography> = {
  en: englishTypography,
  ja: japaneseTypography,
};
