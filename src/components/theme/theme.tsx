import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { darkColors, lightColors, type Colors } from './tokens';
import { typographyByLanguage, type Typography } from './typography';
import { getSupportedLanguage, type Language } from '../../utils/language';

/** Below this width, in points at 100% text, four labelled items do not fit in one row. */
const COMPACT_WIDTH = 360;
const LARGE_FONT_SCALE = 1.4;

type Theme = {
  isDark: boolean;
  colors: Colors;
  language: Language;
  typography: Typography;
  /** A narrow screen or enlarged text: rows of four wrap to two. */
  isCompact: boolean;
  /** Side-by-side text stacks, and decoration gives way. */
  isLargeText: boolean;
  isReducedMotion: boolean;
};

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const language = getSupportedLanguage(useTranslation().i18n.language);
  const { width, fontScale } = useWindowDimensions();
  const isReducedMotion = useReducedMotion();
  const theme = useMemo(
    () => ({
      isDark,
      colors: isDark ? darkColors : lightColors,
      language,
      typography: typographyByLanguage[language],
      isCompact: width / fontScale < COMPACT_WIDTH,
      isLargeText: fontScale >= LARGE_FONT_SCALE,
      isReducedMotion,
    }),
    [isDark, language, width, fontScale, isReducedMotion],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) throw new Error('useTheme must be called under ThemeProvider');
  return theme;
}

/** Builds a light and a dark style sheet once, and returns the hook that selects between them. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(lightColors));
  const darkStyles = StyleSheet.create(createStyles(darkColors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
