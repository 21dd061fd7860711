import { useFullBank, useStudySnapshot } from '../../state/hooks';
import { useLockedCount } from '../../state/locking';
import { useScreenStore, useStores } from '../../state/storesContext';
import { findQuestions } from '../../utils/content/bank';
import { getBookmarkedIds } from '../../utils/study/bookmark';
import {
  groupKeyPoints,
  groupQuestions,
  type ReviewSheetType,
  type SheetGroup,
} from '../../utils/study/reviewSheet';
import { getWeakIds } from '../../utils/study/studySource';

type SheetContent = {
  groups: SheetGroup[];
  /** The questions, or for key points the lessons, that the lock hides. */
  lockedCount: number;
};

export function useSheetContent(sheetType: ReviewSheetType): SheetContent {
  const snapshot = useStudySnapshot();
  const fullBank = useFullBank();
  const bookmarks = useScreenStore(useStores().bookmarks, (state) => state.bookmarks);
  const { bank } = snapshot;
  const questionIds =
    sheetType === 'weak'
      ? getWeakIds({ ...snapshot, bank: fullBank })
      : getBookmarkedIds(bookmarks);
  const lockedQuestionCount = useLockedCount(questionIds);

  if (sheetType === 'keyPoints') {
    const lockedCount = fullBank.lessons.length - bank.lessons.length;
    return { groups: groupKeyPoints(bank.lessons), lockedCount };
  }
  return {
    groups: groupQuestions(findQuestions(bank, questionIds), bank),
    lockedCount: lockedQuestionCount,
  };
}
