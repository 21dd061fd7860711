import type { Stores } from './stores';
import { restrictBankToPapers, type Bank } from '../utils/content/bank';
import { combineFlags, type EntitlementFlags } from '../utils/entitlements';
import type { ExamResult } from '../utils/exam/mockExam';
import { listSubmittedPaperIds } from '../utils/exam/papers';
import { getLocalDay } from '../utils/localDay';
import { correctDueDates } from '../utils/study/clockCorrection';
import type { StudySnapshot } from '../utils/study/studySource';

const fullBankCache = new WeakMap<readonly ExamResult[], Bank>();

export function getEntitlementFlags(stores: Stores): EntitlementFlags {
  return combineFlags(stores.entitlements.getState().entitlements);
}

/** What an owner can open: every chapter, and the submitted papers. */
export function getFullBank(stores: Stores): Bank {
  const { results } = stores.exam.getState();
  const bank =
    fullBankCache.get(results) ?? restrictBankToPapers(stores.bank, listSubmittedPaperIds(results));
  fullBankCache.set(results, bank);
  return bank;
}

/** Sets, lists and due counts are all built from the returned bank. */
export function getUnlockedBank(stores: Stores, unlockAll: boolean): Bank {
  return unlockAll ? getFullBank(stores) : stores.freeBank;
}

/** An id that the bank lacks is not counted, since no purchase would show it. */
export function countLockedQuestions(
  { bank, freeBank }: Stores,
  unlockAll: boolean,
  questionIds: readonly string[],
): number {
  if (unlockAll) return 0;
  return questionIds.filter((id) => bank.questionsById.has(id) && !freeBank.questionsById.has(id))
    .length;
}

/** For actions. Screens use useStudySnapshot. */
export function getStudySnapshot(stores: Stores, now: Date): StudySnapshot {
  const { reviewStates, histories } = stores.progress.getState();
  const today = getLocalDay(now);
  return {
    bank: getUnlockedBank(stores, getEntitlementFlags(stores).unlockAll),
    reviewStates: correctDueDates(reviewStates, today),
    histories,
    today,
  };
}
