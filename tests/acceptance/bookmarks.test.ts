import { screen } from '@testing-library/react-native';

import { allowConsoleOutput } from '../support/consoleGuard';
import {
  answerQuestion,
  answerQuestions,
  getButton,
  getDisplayedQuestion,
  pressButton,
  queryButton,
} from '../support/interactions';
import { advanceTime, restartApp } from '../support/renderApp';
import {
  getListedQuestionIds,
  getQuestionCounter,
  getQuestionRow,
  pressQuestionRow,
  renderBookmarks,
  renderNewSet,
  renderQuestionView,
  runRemoveAction,
} from '../support/studyLoop';
import { swipeRow } from '../support/swipe';
import { listQuestionIds } from '../support/testContent';
import { createBookmarks } from '../support/testData';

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

  it('restores several removals in a row, from the empty state', async () => {
    await renderBookmarks(['c1-001', 'c1-002']);
    await swipeRow('c1-001');
    await swipeRow('c1-002');

    await pressButton('Undo');

    expect(getListedQuestionIds()).toEqual(['c1-001', 'c1-002']);
  });

  it('counts the removals that it would restore', async () => {
    await renderBookmarks(['c1-001', 'c1-002']);

    await swipeRow('c1-001');
    await swipeRow('c1-002');

    expect(screen.getByRole('alert')).toHaveTextContent('2 bookmarks removed');
  });

  it('leaves out a removal whose toast has timed out', async () => {
    await renderBookmarks(['c1-001', 'c1-002']);
    await swipeRow('c1-001');
    await advanceTime(10_000);
    await swipeRow('c1-002');

    await pressButton('Undo');

    expect(getListedQuestionIds()).toEqual(['c1-002']);
  });

  it('restores removals made in Question View and in the list together', async () => {
    await renderBookmarks(['c1-001', 'c1-002']);
    await pressQuestionRow('c1-002');
    await pressButton('Remove bookmark');
    await pressButton('Go back');
    await swipeRow('c1-001');

    await pressButton('Undo');

    expect(getListedQuestionIds()).toEqual(['c1-001', 'c1-002']);
  });

  it('restores a bookmark removed in Quiz', async () => {
    await renderNewSet({ studyData: { bookmarks: createBookmarks(['c1-001']) } });
    await pressButton('Remove bookmark');

    await pressButton('Undo');

    expect(getButton('Remove bookmark')).toBeOnTheScreen();
  });

  it('is withdrawn once the bookmark is added again', async () => {
    await renderQuestionView('c1-001');
    await pressButton('Remove bookmark');

    await pressButton('Add bookmark');

    expect(queryButton('Undo')).toBeNull();
  });

  it('is offered again after its write failed', async () => {
    allowConsoleOutput(/readonly/);
    const { database } = await renderBookmarks(['c1-001']);
    await swipeRow('c1-001');
    database.sqlite.run('PRAGMA query_only = ON');
    await pressButton('Undo');
    database.sqlite.run('PRAGMA query_only = OFF');

    await pressButton('Undo');

    expect(getListedQuestionIds()).toEqual(['c1-001']);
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
