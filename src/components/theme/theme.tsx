import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { darkColors, lightColors, type Colors } from './tokens';
import { typographyByLanguage, type Typography } from './typography';
import type { Language } from '../../utils/language';
import { useTranslation } from '../translation';

/** Below this width, in points at 100% text, four labelled items do not fit in one row. */
const COMPACT_WIDTH = 360;
const LARGE_FONT_SCALE = 1.4;

type Theme = {
  isDark: boolean;
  colors: Colors;
  typography: Typography;
  /** Set by TypographyProvider. Elsewhere the screen reader detects the language. */
  textLanguage?: Language;
  fontScale: number;
  /** A narrow screen or enlarged text: rows of four wrap to two. */
  isCompact: boolean;
  /** Side-by-side text stacks, and decoration is hidden. */
  isLargeText: boolean;
  isReducedMotion: boolean;
};

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const { language } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isReducedMotion = useIsReducedMotion();
  const theme = useMemo(
    () => ({
      isDark,
      colors: isDark ? darkColors : lightColors,
      typography: typographyByLanguage[language],
      fontScale,
      isCompact: width / fontScale < COMPACT_WIDTH,
      isLargeText: fontScale >= LARGE_FONT_SCALE,
      isReducedMotion,
    }),
    [isDark, language, width, fontScale, isReducedMotion],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

type TypographyProviderProps = { language: Language; children: ReactNode };

/** Sets `children` in the typography of `language`, whatever the interface language. */
export function TypographyProvider({ language, children }: TypographyProviderProps): ReactElement {
  const parentTheme = useTheme();
  const theme = useMemo(
    () => ({ ...parentTheme, typography: typographyByLanguage[language], textLanguage: language }),
    [parentTheme, language],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Reanimated's hook gives the value at launch only. */
function useIsReducedMotion(): boolean {
  const [isReducedMotion, setIsReducedMotion] = useState(useReducedMotion());
  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReducedMotion,
    );
    return () => subscription.remove();
  }, []);
  return isReducedMotion;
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
