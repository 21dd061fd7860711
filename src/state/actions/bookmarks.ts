import { commitChange, type CommitResult } from './commitChange';
import { showToast } from './toast';
import type { Bookmark } from '../../utils/study/bookmark';
import { replaceEntry } from '../../utils/study/questionMap';
import { deleteBookmark, upsertBookmark } from '../database/bookmarks';
import type { Stores } from '../stores';

export async function setBookmarked(
  stores: Stores,
  questionId: string,
  isBookmarked: boolean,
): Promise<void> {
  const createdAt = stores.services.clock.getNow().toISOString();
  await saveBookmark(stores, questionId, isBookmarked ? { questionId, createdAt } : null);
}

/** Undo restores `createdAt`, so the row returns to its position in the list. */
export async function removeBookmarkWithUndo(stores: Stores, questionId: string): Promise<boolean> {
  const bookmark = stores.bookmarks.getState().bookmarks.get(questionId);
  if (!bookmark) return true;
  const isRemoved = (await saveBookmark(stores, questionId, null)) === 'changed';
  if (isRemoved) {
    showToast(stores, {
      tone: 'info',
      text: stores.i18n.t('bookmarks.removed'),
      action: {
        label: stores.i18n.t('bookmarks.undo'),
        onPress: () => void saveBookmark(stores, questionId, bookmark),
      },
    });
  }
  return isRemoved;
}

function saveBookmark(
  stores: Stores,
  questionId: string,
  bookmark: Bookmark | null,
): Promise<CommitResult> {
  return commitChange(stores, async (connection) => {
    await (bookmark
      ? upsertBookmark(connection, bookmark)
      : deleteBookmark(connection, questionId));
    const bookmarks = replaceEntry(stores.bookmarks.getState().bookmarks, questionId, bookmark);
    return () => stores.bookmarks.setState({ bookmarks });
  });
}
