import { screen } from '@testing-library/react-native';

import {
  answerQuestion,
  answerQuestions,
  getDisplayedQuestion,
  pressButton,
} from '../support/interactions';
import { restartApp } from '../support/renderApp';
import {
  getListedQuestionIds,
  getQuestionCounter,
  getQuestionRow,
  pressQuestionRow,
  renderBookmarks,
  renderNewSet,
  runRemoveAction,
} from '../support/studyLoop';
import { swipeRow } from '../support/swipe';
import { listQuestionIds } from '../support/testContent';

describe('Bookmarks', () => {
  it('tags each question with its chapter', async () => {
    await renderBookmarks(['c1-031', 'c2-001'], { ownedProductId: 'unlock_all' });

    expect(getQuestionRow('c1-031')).toHaveTextContent(/^Ch\. 1 · Topic 1D/);
    expect(getQuestionRow('c2-001')).toHaveTextContent(/^Ch\. 2 · Topic 2A/);
  });

  it('lists a bookmark that was added before a restart', async () => {
    const device = await renderNewSet();
    await pressButton('Add bookmark');

    await restartApp(device);
    await pressButton('Bookmarks');

    expect(getListedQuestionIds()).toEqual(['c1-001']);
  });

  it('no longer lists a bookmark that was removed in Question View', async () => {
    await renderBookmarks(['c1-001', 'c1-002']);
    await pressQuestionRow('c1-002');

    await pressButton('Remove bookmark');
    await pressButton('Go back');

    expect(getListedQuestionIds()).toEqual(['c1-001']);
  });

  it('keeps a row tappable after a drag too short to remove it', async () => {
    await renderBookmarks(['c1-001']);

    await swipeRow('c1-001', -20);
    await pressQuestionRow('c1-001');

    expect(getDisplayedQuestion().id).toBe('c1-001');
  });

  it("removes a bookmark through the row's screen-reader action", async () => {
    await renderBookmarks(['c1-001', 'c1-002']);

    await runRemoveAction('c1-002');

    expect(getListedQuestionIds()).toEqual(['c1-001']);
    expect(screen.getByRole('alert')).toHaveTextContent('Bookmark removed');
  });
});

describe('"Undo"', () => {
  it('restores the swiped bookmark at its index in the list', async () => {
    const { database } = await renderBookmarks(['c1-003', 'c1-001', 'c1-002']);
    const initialRows = database.getRows('Bookmark');
    await swipeRow('c1-001');

    await pressButton('Undo');

    expect(getListedQuestionIds()).toEqual(['c1-003', 'c1-001', 'c1-002']);
    expect(database.getRows('Bookmark')).toEqual(initialRows);
  });

  it('restores the last of two removals from the empty state', async () => {
    await renderBookmarks(['c1-001', 'c1-002']);
    await swipeRow('c1-001');
    await swipeRow('c1-002');

    await pressButton('Undo');

    expect(getListedQuestionIds()).toEqual(['c1-002']);
  });
});

describe('"Study bookmarks"', () => {
  it('asks every bookmarked question, shuffled', async () => {
    const bookmarkedIds = listQuestionIds(1, 5);
    await renderBookmarks(bookmarkedIds);

    await pressButton('Study bookmarks');
    const askedIds = await answerQuestions(5, 'correct');

    expect(askedIds).not.toEqual(bookmarkedIds);
    expect([...askedIds].sort()).toEqual(bookmarkedIds);
  });

  it('does not limit the size of the set', async () => {
    await renderBookmarks(listQuestionIds(1, 23));

    await pressButton('Study bookmarks');

    expect(getQuestionCounter()).toHaveTextContent('1/23');
  });

  it('logs the mode "bookmarks"', async () => {
    const { database } = await renderBookmarks(['c1-001']);

    await pressButton('Study bookmarks');
    await answerQuestion('correct');

    expect(database.getRows('AnswerLog')).toMatchObject([{ mode: 'bookmarks' }]);
  });
});
