import type { ReactElement } from 'react';

import type { Question } from '../../utils/content/bank';
import { LanguageScope, useContentLanguage } from '../contentLanguage';
import { StemText } from '../markedText/StemText';

/** The English of a Japanese stem. Renders nothing unless the explanation is in English. */
export function StemTranslation({ question }: { question: Question }): ReactElement | null {
  const { contentLanguage } = useContentLanguage();
  if (contentLanguage !== 'mixed') return null;
  return (
    <LanguageScope language="en">
      <StemText variant="caption" color="textMuted" stem={question.en.stem} />
    </LanguageScope>
  );
}
