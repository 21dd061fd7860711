import { useScreenStore, useStores } from './storesContext';
import type { PaperId, Question } from '../utils/content/bank';
import { getTimeLimitMs } from '../utils/exam/mockExam';
import { countViewedQuestions } from '../utils/exam/papers';

/** The only way for a screen to read a question of an unsubmitted paper. */
export function useCurrentExamQuestion(): Question | undefined {
  const stores = useStores();
  return useScreenStore(stores.exam, ({ exam }) => {
    const item = exam?.items[exam.currentIndex];
    return item && stores.bank.questionsById.get(item.questionId);
  });
}

export function useViewedQuestionCount(paperId: PaperId): number {
  const stores = useStores();
  return useScreenStore(stores.exam, (state) =>
    countViewedQuestions(paperId, stores.bank, state.viewedPaperQuestionIds),
  );
}

/** Returns 0 when no exam is in progress. */
export function useRemainingExamMs(): number {
  return useScreenStore(useStores().exam, ({ exam, elapsedMs }) =>
    exam ? getTimeLimitMs(exam.type) - elapsedMs : 0,
  );
}
