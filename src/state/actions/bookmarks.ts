import { commitChange, type CommitResult } from './commitChange';
import { dismissToast, showToast } from './toast';
import type { Bookmark } from '../../utils/study/bookmark';
import { indexByQuestionId, replaceEntry } from '../../utils/study/questionMap';
import type { ToastMessage } from '../../utils/toast';
import { deleteBookmark, upsertBookmarks } from '../database/bookmarks';
import type { Stores } from '../stores';

/** What each toast's "Undo" restores. Removals accumulate for as long as such a toast shows. */
const removedBookmarksByToast = new WeakMap<ToastMessage, Bookmark[]>();

/** Adding a bookmark that "Undo" still covers restores that one alone. */
export async function addBookmark(stores: Stores, questionId: string): Promise<void> {
  const createdAt = stores.services.clock.getNow().toISOString();
  const removedBookmark = getRemovedBookmarks(stores).find(
    (bookmark) => bookmark.questionId === questionId,
  );
  const commitResult = await saveBookmarks(stores, [removedBookmark ?? { questionId, createdAt }]);
  if (commitResult === 'failed' || !removedBookmark) return;

  const otherBookmarks = getRemovedBookmarks(stores).filter(
    (bookmark) => bookmark !== removedBookmark,
  );
  if (otherBookmarks.length > 0) {
    showUndoToast(stores, otherBookmarks);
  } else {
    dismissToast(stores);
  }
}

/** Resolves to false if the write failed. */
export async function removeBookmarkWithUndo(stores: Stores, questionId: string): Promise<boolean> {
  const commitResult = await commitChange(stores, async (connection) => {
    const { bookmarks } = stores.bookmarks.getState();
    const bookmark = bookmarks.get(questionId);
    if (!bookmark) return null;
    await deleteBookmark(connection, questionId);
    return () => {
      stores.bookmarks.setState({ bookmarks: replaceEntry(bookmarks, questionId, null) });
      showUndoToast(stores, [...getRemovedBookmarks(stores), bookmark]);
    };
  });
  return commitResult !== 'failed';
}

function getRemovedBookmarks(stores: Stores): Bookmark[] {
  const { toast } = stores.toast.getState();
  return (toast && removedBookmarksByToast.get(toast)) ?? [];
}

function showUndoToast(stores: Stores, removedBookmarks: Bookmark[], errorText?: string): void {
  const toast: ToastMessage = {
    tone: errorText ? 'error' : 'info',
    text: errorText ?? stores.i18n.t('bookmarks.removed', { count: removedBookmarks.length }),
    action: {
      label: stores.i18n.t('bookmarks.undo'),
      onPress: () => void restoreBookmarks(stores, removedBookmarks),
    },
  };
  removedBookmarksByToast.set(toast, removedBookmarks);
  showToast(stores, toast);
}

/** Keeps each `createdAt`, so the rows return to their positions in the list. */
async function restoreBookmarks(stores: Stores, removedBookmarks: Bookmark[]): Promise<void> {
  if ((await saveBookmarks(stores, removedBookmarks)) === 'failed') {
    showUndoToast(stores, removedBookmarks, stores.i18n.t('errors.saveFailed'));
  }
}

function saveBookmarks(stores: Stores, addedBookmarks: Bookmark[]): Promise<CommitResult> {
  return commitChange(stores, async (connection) => {
    await upsertBookmarks(connection, addedBookmarks);
    const bookmarks = new Map([
      ...stores.bookmarks.getState().bookmarks,
      ...indexByQuestionId(addedBookmarks),
    ]);
    return () => stores.bookmarks.setState({ bookmarks });
  });
}
