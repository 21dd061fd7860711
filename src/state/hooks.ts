import { getFullBank, getUnlockedBank } from './selectors';
import { useScreenStore, useStores } from './storesContext';
import type { Bank } from '../utils/content/bank';
import { combineFlags, type EntitlementFlags } from '../utils/entitlements';
import { addExamAnswerCounts } from '../utils/exam/mockExam';
import type { LocalDay } from '../utils/localDay';
import { sumNumbers } from '../utils/math';
import type { Settings } from '../utils/settings';
import { correctDueDates } from '../utils/study/clockCorrection';
import { getCurrentStreak, type StreakHistory } from '../utils/study/streak';
import type { StudySnapshot } from '../utils/study/studySource';

export function useToday(): LocalDay {
  return useScreenStore(useStores().calendar, (state) => state.today);
}

export function useSettings(): Settings {
  return useScreenStore(useStores().settings, (settings) => settings);
}

export function useEntitlementFlags(): EntitlementFlags {
  return combineFlags(useScreenStore(useStores().entitlements, (state) => state.entitlements));
}

/** Includes locked chapters: never render a question's text from it. */
export function useFullBank(): Bank {
  const stores = useStores();
  return useScreenStore(stores.exam, () => getFullBank(stores));
}

export function useUnlockedBank(): Bank {
  const stores = useStores();
  const { unlockAll } = useEntitlementFlags();
  return useScreenStore(stores.exam, () => getUnlockedBank(stores, unlockAll));
}

export function useStudySnapshot(): StudySnapshot {
  const { reviewStates, histories } = useScreenStore(useStores().progress, (state) => state);
  const bank = useUnlockedBank();
  const today = useToday();
  return { bank, reviewStates: correctDueDates(reviewStates, today), histories, today };
}

/** Includes the days of the unfinished exam, whose answers are logged only at submission. */
export function useStreakHistory(): StreakHistory {
  const stores = useStores();
  const progress = useScreenStore(stores.progress, (state) => state);
  const exam = useScreenStore(stores.exam, (state) => state.exam);
  if (!exam) return progress;
  return { ...progress, answerCountsByDay: addExamAnswerCounts(progress.answerCountsByDay, exam) };
}

export function useCurrentStreak(): number {
  return getCurrentStreak(useStreakHistory(), useToday());
}

export function useAnswerCount(): number {
  const countsByDay = useScreenStore(useStores().progress, (state) => state.answerCountsByDay);
  return sumNumbers([...countsByDay.values()]);
}
