import type { Stores } from './stores';
import type { Bank } from '../utils/content/bank';
import { combineFlags, type EntitlementFlags } from '../utils/entitlements';
import { getLocalDay } from '../utils/localDay';
import type { StudySnapshot } from '../utils/study/studySource';

export function getEntitlementFlags(stores: Stores): EntitlementFlags {
  return combineFlags(stores.entitlements.getState().entitlements);
}

/** Sets, lists and due counts are all built from the returned bank. */
export function getUnlockedBank(stores: Stores, unlockAll: boolean): Bank {
  return unlockAll ? stores.bank : stores.freeBank;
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
  return {
    bank: getUnlockedBank(stores, getEntitlementFlags(stores).unlockAll),
    reviewStates: stores.progress.getState().reviewStates,
    today: getLocalDay(now),
  };
}
