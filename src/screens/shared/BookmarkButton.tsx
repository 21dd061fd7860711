import type { ReactElement } from 'react';

import { IconButton } from '../../components/primitives/IconButton';
import { useTranslation } from '../../components/translation';
import { addBookmark, removeBookmarkWithUndo } from '../../state/actions/bookmarks';
import { useScreenStore, useStores } from '../../state/storesContext';

export function BookmarkButton({ questionId }: { questionId: string }): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const isBookmarked = useScreenStore(stores.bookmarks, (state) => state.bookmarks.has(questionId));
  return (
    <IconButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      color="primary"
      label={isBookmarked ? t('bookmarks.removeLabel') : t('bookmarks.addLabel')}
      onPress={() =>
        isBookmarked ? removeBookmarkWithUndo(stores, questionId) : addBookmark(stores, questionId)
      }
    />
  );
}
