import { useScreenStore, useStores } from './storesContext';
import type { Question } from '../utils/content/bank';

/** The only way for a screen to read a question of an unsubmitted paper. */
export function useCurrentExamQuestion(): Question | undefined {
  const stores = useStores();
  return useScreenStore(stores.exam, ({ exam }) => {
    const item = exam?.items[exam.currentIndex];
    return item && stores.bank.questionsById.get(item.questionId);
  });
}
