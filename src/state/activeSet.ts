import { countLockedQuestions, getEntitlementFlags } from './selectors';
import type { Stores } from './stores';
import {
  isSetFinished,
  isStartedBy,
  type SetRequest,
  type StudySet,
} from '../utils/study/studySet';

/** An unfinished set that is partly answered or hidden by the lock. It is never replaced unasked. */
export type ActiveSet = { studySet: StudySet; isLocked: boolean };

export function findActiveSet(stores: Stores): ActiveSet | undefined {
  const { studySet } = stores.studySet.getState();
  if (!studySet || isSetFinished(studySet)) return undefined;
  const { unlockAll } = getEntitlementFlags(stores);
  const isLocked = countLockedQuestions(stores, unlockAll, studySet.questionIds) > 0;
  return isLocked || studySet.answers.length > 0 ? { studySet, isLocked } : undefined;
}

export function canResume({ studySet, isLocked }: ActiveSet, request: SetRequest): boolean {
  return !isLocked && isStartedBy(studySet, request);
}
