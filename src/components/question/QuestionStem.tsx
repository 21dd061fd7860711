import type { ReactElement } from 'react';

import type { Question } from '../../utils/content/bank';
import { stripMarkup } from '../../utils/content/markup';
import { LanguageScope, useContentLanguage } from '../contentLanguage';
import { StemText } from '../markedText/StemText';
import { MAX_LARGE_TYPE_FONT_SCALE } from '../primitives/Text';
import { useAnnouncement } from '../useAnnouncement';

type QuestionStemProps = {
  question: Question;
  /** `heading` leaves more room for the feedback. */
  variant?: 'title' | 'heading';
};

export function QuestionStem({ question, variant = 'title' }: QuestionStemProps): ReactElement {
  const { questionLanguage } = useContentLanguage();
  const { stem } = question[questionLanguage];
  // The next question replaces this one on the same screen, which screen readers do not report.
  useAnnouncement(stripMarkup(stem));
  return (
    <LanguageScope language={questionLanguage}>
      <StemText
        role="heading"
        variant={variant}
        maxFontSizeMultiplier={MAX_LARGE_TYPE_FONT_SCALE}
        stem={stem}
      />
    </LanguageScope>
  );
}
