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

/** For actions. Screens use useStudySnapshot. */
export function getStudySnapshot(stores: Stores, now: Date): StudySnapshot {
  return {
    bank: getUnlockedBank(stores, getEntitlementFlags(stores).unlockAll),
    reviewStates: stores.progress.getState().reviewStates,
    today: getLocalDay(now),
  };
}
