import { useEntitlementFlags } from './hooks';
import { countLockedQuestions } from './selectors';
import { useScreenStore, useStores } from './storesContext';

export function useLockedCount(questionIds: readonly string[]): number {
  return countLockedQuestions(useStores(), useEntitlementFlags().unlockAll, questionIds);
}

/** A locked set stays in its store: it cannot be resumed, and replacing it needs confirmation. */
export function useIsSetLocked(): boolean {
  const studySet = useScreenStore(useStores().studySet, (state) => state.studySet);
  return useLockedCount(studySet?.questionIds ?? []) > 0;
}

/** A locked exam stays in its store: it cannot be resumed, and replacing it needs confirmation. */
export function useIsExamLocked(): boolean {
  const exam = useScreenStore(useStores().exam, (state) => state.exam);
  return useLockedCount(exam?.items.map((item) => item.questionId) ?? []) > 0;
}
