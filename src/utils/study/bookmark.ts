export type Bookmark = { questionId: string; createdAt: string };

/** Returns the question ids, newest bookmark first. */
export function getBookmarkedIds(bookmarks: ReadonlyMap<string, Bookmark>): string[] {
  return [...bookmarks.values()]
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
    .map((bookmark) => bookmark.questionId);
}
