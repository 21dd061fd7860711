import type { Stores } from './stores';
import { getUnlockedBank } from '../utils/content/bank';
import { combineFlags, type EntitlementFlags } from '../utils/entitlements';
import { getLocalDay } from '../utils/localDay';
import type { StudySnapshot } from '../utils/study/studySource';

export function getEntitlementFlags(stores: Stores): EntitlementFlags {
  return combineFlags(stores.entitlements.getState().entitlements);
}

/** For actions. Screens use useStudySnapshot. */
export function getStudySnapshot(stores: Stores, now: Date): StudySnapshot {
  return {
    bank: getUnlockedBank(stores.bank, getEntitlementFlags(stores).unlockAll),
    reviewStates: stores.progress.getState().reviewStates,
    today: getLocalDay(now),
  };
}
