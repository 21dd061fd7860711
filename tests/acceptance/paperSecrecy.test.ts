import { screen } from '@testing-library/react-native';

import { createLoggedAnswer } from '../support/backupData';
import { createPaperResult } from '../support/examResults';
import { createFixedContent } from '../support/fixedContent';
import { getButton, pressButton } from '../support/interactions';
import {
  createLessonOverrides,
  createLocalizedText,
  pressLink,
  renderLesson,
} from '../support/lessons';
import { renderApp } from '../support/renderApp';
import { typeQuery } from '../support/search';
import { setTestContent } from '../support/testContent';
import { createBookmarks, createMemo, createReviewState } from '../support/testData';
import type { DeviceOptions } from '../support/testDevice';

const SUBMITTED_ID = 'p1-c1-01';
const UNSUBMITTED_ID = 'p2-c1-01';
const IDS = [SUBMITTED_ID, UNSUBMITTED_ID];

setTestContent(
  createFixedContent({
    ...createLessonOverrides([{ type: 'paragraph', text: createLocalizedText('[Koji](koji)') }]),
    ...Object.fromEntries(['c1-001', ...IDS].map((id) => [id, { termIds: ['koji'] }])),
  }),
);

/** Both questions have every kind of row, as an edited backup could give them. */
function renderWithPaper1Submitted(options: DeviceOptions = { ownedProductId: 'unlock_all' }) {
  return renderApp({
    ...options,
    studyData: {
      examResults: [createPaperResult(1, 0)],
      viewedPaperQuestionIds: IDS,
      reviewStates: IDS.map((id) => createReviewState(id, { repetitions: 0, timesWrong: 1 })),
      answerLog: IDS.map((id) => createLoggedAnswer(id, { correct: false, mode: 'exam' })),
      bookmarks: createBookmarks(IDS),
      memos: IDS.map((id) => createMemo(id, 'mnemonic')),
    },
  });
}

function listDisplayedPaperIds() {
  return IDS.filter((id) => screen.queryAllByText(new RegExp(id)).length > 0);
}

async function searchText(query: string) {
  await pressButton('Search');
  await typeQuery(query);
}

describe.each<[string, () => Promise<void>]>([
  ['Bookmarks', () => pressButton('Bookmarks')],
  ['Weak spots', () => pressButton('Weak spots')],
  ['a search of terms', () => searchText('koji')],
  ['a search of memos', () => searchText('mnemonic')],
])('%s', (_name, openList) => {
  it('shows a question of a submitted paper, and none of an unsubmitted one', async () => {
    await renderWithPaper1Submitted();

    await openList();

    expect(listDisplayedPaperIds()).toEqual([SUBMITTED_ID]);
  });

  it('shows neither without the unlock', async () => {
    await renderWithPaper1Submitted({});

    await openList();

    expect(listDisplayedPaperIds()).toEqual([]);
  });
});

describe('a term sheet', () => {
  it('lists practice questions only', async () => {
    await renderLesson('Lesson 1-1', { ownedProductId: 'unlock_all' });

    await pressLink('Koji');

    expect(getButton(/^1 question/)).toBeOnTheScreen();
  });
});

describe('the review set', () => {
  it('skips a due question of an unsubmitted paper', async () => {
    const { database } = await renderWithPaper1Submitted();

    await pressButton(/^Today.s review/);

    expect(database.getRows('StudySet')).toMatchObject([{ questionIds: `["${SUBMITTED_ID}"]` }]);
  });
});

describe('the result of a paper without the unlock', () => {
  it('keeps its score and hides its questions', async () => {
    await renderWithPaper1Submitted({});
    await pressButton('Mock exam');

    await pressButton(/First score/);

    expect(getButton(/100 missed questions/)).toBeOnTheScreen();
    expect(listDisplayedPaperIds()).toEqual([]);
  });
});
