import { useState, type ReactElement } from 'react';

import type { ChoiceStatus } from '../../components/question/ChoiceButton';
import { ChoiceList } from '../../components/question/ChoiceList';
import { FeedbackCard } from '../../components/question/FeedbackCard';
import { QuestionStem } from '../../components/question/QuestionStem';
import { QuestionTag } from '../../components/question/QuestionTag';
import { useTranslation } from '../../components/translation';
import { useDateFormatter } from '../../components/useDateFormatter';
import { useToday } from '../../state/hooks';
import { useScreenStore, useStores } from '../../state/storesContext';
import { shuffleChoiceIndexes, type Question } from '../../utils/bank';
import { QuestionMemo } from '../shared/QuestionMemo';

type QuizQuestionProps = {
  question: Question;
  /** Undefined until the answer is stored. */
  chosenIndex: number | undefined;
  isFirstPass: boolean;
  onChoose: (chosenIndex: number) => void;
};

/** One presentation of a question: each mount shuffles the choices. */
export function QuizQuestion({
  question,
  chosenIndex,
  isFirstPass,
  onChoose,
}: QuizQuestionProps): ReactElement {
  const { t, language } = useTranslation();
  const { formatDueDay } = useDateFormatter();
  const stores = useStores();
  const today = useToday();
  const dueDate = useScreenStore(
    stores.progress,
    (state) => state.reviewStates.get(question.id)?.dueDate,
  );
  const [choiceOrder] = useState(() => shuffleChoiceIndexes(stores.services.random));
  const isAnswered = chosenIndex !== undefined;

  function getChoiceStatus(choiceIndex: number): ChoiceStatus {
    if (!isAnswered) return 'idle';
    if (choiceIndex === question.correctIndex) return 'correct';
    return choiceIndex === chosenIndex ? 'wrong' : 'dimmed';
  }

  function getScheduleText(): string {
    if (isFirstPass && chosenIndex !== question.correctIndex) return t('quiz.requeued');
    return t('question.nextReview', { day: formatDueDay(dueDate ?? today, today) });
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
        onChoose={isAnswered ? undefined : onChoose}
      />
      {isAnswered && (
        <>
          <FeedbackCard
            question={question}
            chosenIndex={chosenIndex}
            scheduleText={getScheduleText()}
          />
          <QuestionMemo questionId={question.id} />
        </>
      )}
    </>
  );
}
