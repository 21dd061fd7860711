import { act, fireEvent, screen } from '@testing-library/react-native';
import { State, type PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import {
  answerQuestion,
  answerQuestions,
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
  runRemoveAction,
} from '../support/studyLoop';
import { listQuestionIds } from '../support/testData';

// jest.config.js loads the swipeable from source, and the compiled utilities reject its gestures.
jest.mock('react-native-gesture-handler/jest-utils', () =>
  jest.requireActual('react-native-gesture-handler/src/jestUtils'),
);

// Jest has no layout. With every view at x = 0, the swipe's action is as wide as its row.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  measure: () => ({ pageX: 0 }),
}));

const ROW_WIDTH = 335;
const SPRING_DURATION_MS = 2000;

async function swipeRow(questionId: string, translationX = -ROW_WIDTH) {
  const row = getQuestionRow(questionId);
  fireEvent(row, 'layout', { nativeEvent: { layout: { width: ROW_WIDTH } } });
  let detector = row;
  while (detector.props.gesture?.handlerName !== 'PanGestureHandler') detector = detector.parent!;

  await act(async () => {
    fireGestureHandler<PanGesture>(detector.props.gesture, [
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ]);
  });
  await advanceTime(SPRING_DURATION_MS);
}

describe('acceptance check 5: bookmarks', () => {
  it('lists two questions bookmarked in Quiz, newest first', async () => {
    await renderNewSet();

    await pressButton('Add bookmark');
    await answerQuestions(1, 'correct');
    await pressButton('Add bookmark');
    await pressButton('Close');
    await pressButton('Bookmarks');

    expect(getListedQuestionIds()).toEqual(['c1-002', 'c1-001']);
  });

  it('removes the bookmark whose row is swiped', async () => {
    const { database } = await renderBookmarks(['c1-001', 'c1-002']);

    await swipeRow('c1-001');

    expect(getListedQuestionIds()).toEqual(['c1-002']);
    expect(database.getRows('Bookmark')).toMatchObject([{ questionId: 'c1-002' }]);
  });

  it('shows the empty state once both are removed', async () => {
    await renderBookmarks(['c1-001', 'c1-002']);

    await swipeRow('c1-001');
    await swipeRow('c1-002');

    expect(
      screen.getByText('No bookmarks yet — tap the bookmark icon during a quiz.'),
    ).toBeOnTheScreen();
    expect(queryButton('Study bookmarks')).toBeNull();
  });
});

describe('Bookmarks', () => {
  it('tags each question with its chapter', async () => {
    await renderBookmarks(['c1-031', 'c2-001'], { ownedProductId: 'unlock_all' });

    expect(getQuestionRow('c1-031')).toHaveTextContent(/^Ch\. 1 · Mechanisms/);
    expect(getQuestionRow('c2-001')).toHaveTextContent(/^Ch\. 2 · Miso and soy sauce/);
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
