import type { ReactElement } from 'react';

import { getChoiceText, type Question } from '../../utils/content/bank';
import { stripMarkup } from '../../utils/content/markup';
import { LanguageScope, useContentLanguage } from '../contentLanguage';
import { Text } from '../primitives/Text';
import { QuestionRow } from '../question/QuestionRow';
import { useTranslation } from '../translation';

type MissedQuestionRowProps = { question: Question; onPress: (questionId: string) => void };

export function MissedQuestionRow({ question, onPress }: MissedQuestionRowProps): ReactElement {
  const { t } = useTranslation();
  const { questionLanguage } = useContentLanguage();
  const questionText = question[questionLanguage];
  const answer = getChoiceText(questionText, question.correctIndex);
  return (
    <QuestionRow
      question={question}
      tag={false}
      aria-label={t('missedQuestion.label', { stem: stripMarkup(questionText.stem), answer })}
      onPress={onPress}
    >
      <LanguageScope language={questionLanguage}>
        <Text variant="bodyStrong" color="success">
          {answer}
        </Text>
      </LanguageScope>
    </QuestionRow>
  );
}
