import type { ReactElement } from 'react';

import { TermList } from './TermList';
import type { Question } from '../../utils/content/bank';
import { LanguageScope, useContentLanguage } from '../contentLanguage';
import { MarkedText } from '../markedText/MarkedText';

export function QuestionExplanation({ question }: { question: Question }): ReactElement {
  const { explanationLanguage } = useContentLanguage();
  return (
    <LanguageScope language={explanationLanguage}>
      <MarkedText markup={question[explanationLanguage].explanation} />
      <TermList terms={question.terms} />
    </LanguageScope>
  );
}
