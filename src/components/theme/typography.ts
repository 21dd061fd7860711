import Ionicons from '@expo/vector-icons/Ionicons';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { ZenKakuGothicNew_500Medium } from '@expo-google-fonts/zen-kaku-gothic-new/500Medium';
import { ZenKakuGothicNew_700Bold } from '@expo-google-fonts/zen-kaku-gothic-new/700Bold';
import { ZenMaruGothic_700Bold } from '@expo-google-fonts/zen-maru-gothic/700Bold';

import type { Language } from '../../utils/language';

const textFonts = {
  Fraunces_600SemiBold,
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  ZenKakuGothicNew_500Medium,
  ZenKakuGothicNew_700Bold,
  ZenMaruGothic_700Bold,
};

export const bundledFonts = { ...textFonts, ...Ionicons.font };

export type FontFamily = keyof typeof textFonts;

type TypeStyle = { fontFamily: FontFamily; fontSize: number; lineHeight: number };

const englishTypography = {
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
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof englishTypography;

export type Typography = Record<TextVariant, TypeStyle>;

const japaneseTypography: Typography = {
  wordmark: englishTypography.wordmark,
  score: englishTypography.score,
  display: { fontFamily: 'ZenMaruGothic_700Bold', fontSize: 26, lineHeight: 36 },
  headline: { fontFamily: 'ZenMaruGothic_700Bold', fontSize: 22, lineHeight: 32 },
  title: { fontFamily: 'ZenMaruGothic_700Bold', fontSize: 20, lineHeight: 30 },
  heading: { fontFamily: 'ZenMaruGothic_700Bold', fontSize: 17, lineHeight: 24 },
  label: { fontFamily: 'ZenKakuGothicNew_700Bold', fontSize: 16, lineHeight: 23 },
  option: { fontFamily: 'ZenKakuGothicNew_500Medium', fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: 'ZenKakuGothicNew_700Bold', fontSize: 15, lineHeight: 23 },
  bodyMedium: { fontFamily: 'ZenKakuGothicNew_500Medium', fontSize: 15, lineHeight: 23 },
  body: { fontFamily: 'ZenKakuGothicNew_500Medium', fontSize: 15, lineHeight: 25 },
  captionStrong: { fontFamily: 'ZenKakuGothicNew_700Bold', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'ZenKakuGothicNew_500Medium', fontSize: 13, lineHeight: 19 },
  small: { fontFamily: 'ZenKakuGothicNew_700Bold', fontSize: 11, lineHeight: 16 },
};

export const typographyByLanguage: Record<Language, Typography> = {
  en: englishTypography,
  ja: japaneseTypography,
};
