import { createContext, useContext, type ReactElement, type ReactNode } from 'react';

import { TypographyProvider } from './theme/theme';
import { FixedTranslationProvider } from './translation';
import { getTextLanguage, type ContentLanguage } from '../utils/contentLanguage';
import type { Language } from '../utils/language';

type ContentLanguages = {
  contentLanguage: ContentLanguage;
  /** Of stems and choices, on every screen. */
  questionLanguage: Language;
  /** Of explanations, choice notes, lessons and terms, on every screen. */
  explanationLanguage: Language;
};

export const ContentLanguageContext = createContext<ContentLanguage | null>(null);

export function useContentLanguage(): ContentLanguages {
  const contentLanguage = useContext(ContentLanguageContext);
  if (!contentLanguage) {
    throw new Error('useContentLanguage must be called under a ContentLanguageContext provider');
  }
  return {
    contentLanguage,
    questionLanguage: getTextLanguage(contentLanguage, 'question'),
    explanationLanguage: getTextLanguage(contentLanguage, 'explanation'),
  };
}

type LanguageScopeProps = { language: Language; children: ReactNode };

/** Gives `children` the typography, the labels and the screen reader voice of `language`. */
export function LanguageScope({ language, children }: LanguageScopeProps): ReactElement {
  return (
    <FixedTranslationProvider language={language}>
      <TypographyProvider language={language}>{children}</TypographyProvider>
    </FixedTranslationProvider>
  );
}
