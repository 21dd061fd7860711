import type { ReactElement } from 'react';

import { useNextStepText } from '../../components/mastery/useNextStepText';
import type { ChoiceStatus } from '../../components/question/ChoiceButton';
import { ChoiceList } from '../../components/question/ChoiceList';
import { FeedbackCard } from '../../components/question/FeedbackCard';
import { QuestionStem } from '../../components/question/QuestionStem';
import { QuestionTag } from '../../components/question/QuestionTag';
import { useTranslation } from '../../components/translation';
import { useStudySnapshot } from '../../state/hooks';
import type { Question } from '../../utils/content/bank';
import { isCorrectChoice } from '../../utils/study/answer';
import type { SetAnswer } from '../../utils/study/studySet';
import { LessonOffer } from '../lesson/LessonOffer';
import { SectionLink } from '../lesson/SectionLink';
import { QuestionMemo } from '../shared/QuestionMemo';

type QuizQuestionProps = {
  question: Question;
  choiceOrder: number[];
  /** Undefined until the answer is stored. */
  answer: SetAnswer | undefined;
  isFirstPass: boolean;
  onChoose: (chosenIndex: number) => void;
};

export function QuizQuestion({
  question,
  choiceOrder,
  answer,
  isFirstPass,
  onChoose,
}: QuizQuestionProps): ReactElement {
  const { t, language } = useTranslation();
  const nextStepText = useNextStepText(question.id, useStudySnapshot());

  function getChoiceStatus(choiceIndex: number): ChoiceStatus {
    if (!answer) return 'idle';
    if (isCorrectChoice(question, choiceIndex)) return 'correct';
    return choiceIndex === answer.chosenIndex ? 'wrong' : 'dimmed';
  }

  return (
    <>
      <QuestionTag question={question} />
      <QuestionStem stem={question[language].stem} />
      <ChoiceList
        question={question}
        choiceOrder={choiceOrder}
        choiceRole="button"
        getStatus={getChoiceStatus}
        onChoose={answer ? undefined : onChoose}
      />
      {answer ? (
        <>
          <FeedbackCard
            question={question}
            answer={answer}
            scheduleText={isFirstPass && !answer.isCorrect ? t('quiz.requeued') : nextStepText}
          />
          <SectionLink question={question} />
          <QuestionMemo questionId={question.id} />
        </>
      ) : (
        <LessonOffer question={question} />
      )}
    </>
  );
}
