import type { ReactElement } from 'react';

import { Button } from '../../components/primitives/Button';
import { CardList } from '../../components/primitives/CardList';
import { Screen } from '../../components/primitives/Screen';
import { Text } from '../../components/primitives/Text';
import { BookmarkRow } from '../../components/question/BookmarkRow';
import { useTranslation } from '../../components/translation';
import { removeBookmarkWithUndo } from '../../state/actions/bookmarks';
import { useUnlockedBank } from '../../state/hooks';
import { useLockedCount } from '../../state/locking';
import { useScreenStore, useStores } from '../../state/storesContext';
import { findQuestions } from '../../utils/content/bank';
import { getBookmarkedIds } from '../../utils/study/bookmark';
import { ReviewSheetLink } from '../reviewSheet/ReviewSheetLink';
import { EmptyListScreen } from '../shared/EmptyListScreen';
import { LockedCountLink, type LockedItems } from '../shared/LockedCountLink';
import { ScreenHeader } from '../shared/ScreenHeader';
import { useOpenQuestion } from '../shared/useOpenQuestion';
import { useStudyNavigation } from '../shared/useStudyNavigation';

export function BookmarksScreen(): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const { startQuiz } = useStudyNavigation();
  const bookmarks = useScreenStore(stores.bookmarks, (state) => state.bookmarks);
  const bookmarkedIds = getBookmarkedIds(bookmarks);
  const questions = findQuestions(useUnlockedBank(), bookmarkedIds);
  const openQuestion = useOpenQuestion(questions);
  const lockedItems: LockedItems = { type: 'bookmarks', count: useLockedCount(bookmarkedIds) };
  const header = <ScreenHeader title={t('bookmarks.title')} />;

  if (questions.length === 0) {
    return (
      <EmptyListScreen
        header={header}
        icon="bookmark"
        message={t('bookmarks.empty')}
        lockedItems={lockedItems}
      />
    );
  }
  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={
        <Button label={t('bookmarks.study')} onPress={() => startQuiz({ type: 'bookmarks' })} />
      }
    >
      <CardList
        items={questions}
        header={
          <>
            <ReviewSheetLink sheetType="bookmarks" />
            <Text variant="caption" color="textMuted">
              {t('bookmarks.summary', { count: questions.length })}
            </Text>
          </>
        }
        footer={<LockedCountLink {...lockedItems} />}
        renderRow={(question) => (
          <BookmarkRow
            question={question}
            onPress={openQuestion}
            onRemove={() => removeBookmarkWithUndo(stores, question.id)}
          />
        )}
      />
    </Screen>
  );
}
