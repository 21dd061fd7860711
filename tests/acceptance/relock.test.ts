import { fireEvent, screen } from '@testing-library/react-native';

import type { StudyData } from '../../src/utils/study/studyData';
import { createAnswers } from '../support/answerHistory';
import {
  getDisplayedQuestion,
  pressButton,
  pressRadio,
  queryButton,
} from '../support/interactions';
import { renderApp, restartApp, waitForIdle } from '../support/renderApp';
import { typeQuery } from '../support/search';
import { buyProduct, getOpenChapterCount, revokePurchase } from '../support/serviceInteractions';
import { getMemoField, getStat } from '../support/studyLoop';
import { getQuestion } from '../support/testContent';
import { createBookmarks, createMemo, createReviewState } from '../support/testData';

const FREE_ID = 'c1-001';
const PAID_ID = 'c2-001';
const PAID_STEM = getQuestion(PAID_ID).en.stem;
const MEMO_TEXT = 'Mnemonic for the paid question';
const TIMESTAMP = '2027-10-09T03:00:00.000Z';

const STUDY_DATA: Partial<StudyData> = {
  reviewStates: [
    createReviewState(FREE_ID),
    createReviewState(PAID_ID, { repetitions: 0, timesWrong: 1 }),
  ],
  answerLog: createAnswers([PAID_ID], 'wrong', [-1]),
  memos: [createMemo(PAID_ID, MEMO_TEXT)],
  bookmarks: createBookmarks([FREE_ID, PAID_ID]),
  examResults: [
    {
      type: 'full',
      submittedAt: TIMESTAMP,
      durationMs: 60_000,
      paperId: null,
      flaggedQuestionIds: [],
      practicedCount: null,
      items: [{ questionId: PAID_ID, chosenIndex: null, isCorrect: false }],
    },
  ],
};

function renderUnlockedApp() {
  return renderApp({ ownedProductId: 'unlock_all', studyData: STUDY_DATA });
}

async function searchQuestions(query: string) {
  await pressButton('Search');
  await typeQuery(query);
}

async function openExamResult() {
  await pressButton('Mock exam');
  await pressButton(/Oct 9, 2027/);
}

async function openPaidQuestion() {
  await pressButton('Bookmarks');
  await pressButton(PAID_STEM);
}

describe('a chapter that is locked again', () => {
  it('keeps its rows in the database', async () => {
    const device = await renderUnlockedApp();
    const tablesBeforeRelock = device.database.dumpTables();

    await revokePurchase(device, 'unlock_all');

    expect(device.database.dumpTables()).toEqual({ ...tablesBeforeRelock, Entitlement: [] });
  });

  it("is left out of Home's due and reached counts", async () => {
    const device = await renderUnlockedApp();

    await revokePurchase(device, 'unlock_all');

    expect(getStat('1 due today')).toBeOnTheScreen();
    expect(getStat('1/300 reached')).toBeOnTheScreen();
  });

  it.each([
    ["Today's review", () => pressButton("Today's review")],
    ['Bookmarks', () => pressButton('Bookmarks')],
    ['Weak spots', () => pressButton('Weak spots')],
    ['a search for its stem', () => searchQuestions(PAID_STEM)],
    ['a search for its memo', () => searchQuestions(MEMO_TEXT)],
    ['a past exam result', openExamResult],
  ])('no longer shows its question in %s', async (_screenName, openScreen) => {
    const device = await renderUnlockedApp();
    await openScreen();
    expect(screen.getByText(PAID_STEM)).toBeOnTheScreen();

    await revokePurchase(device, 'unlock_all');
    await openScreen();

    expect(screen.queryByText(PAID_STEM)).toBeNull();
  });

  it('is left out of a bookmark set', async () => {
    const device = await renderUnlockedApp();
    await revokePurchase(device, 'unlock_all');

    await pressButton('Bookmarks');
    await pressButton('Study bookmarks');

    expect(screen.getByText('1/1')).toBeOnTheScreen();
    expect(getDisplayedQuestion().id).toBe(FREE_ID);
  });

  it('shows its progress, bookmark and memo after a new purchase', async () => {
    const device = await renderUnlockedApp();
    await revokePurchase(device, 'unlock_all');

    await buyProduct('unlock_all');
    await openPaidQuestion();

    expect(getStat('1 missed')).toBeOnTheScreen();
    expect(getMemoField()).toHaveDisplayValue(MEMO_TEXT);
  });
});

describe('a relock', () => {
  it('replaces an open paid question with Home', async () => {
    const device = await renderUnlockedApp();
    await openPaidQuestion();

    await revokePurchase(device, 'unlock_all');

    expect(getOpenChapterCount()).toBe(1);
    expect(screen.queryByText(PAID_STEM, { includeHiddenElements: true })).toBeNull();
  });

  it('saves the memo that was being typed', async () => {
    const device = await renderUnlockedApp();
    await openPaidQuestion();
    fireEvent.changeText(getMemoField(), 'Edited text');

    await revokePurchase(device, 'unlock_all');
    await waitForIdle();

    expect(device.database.getRows('Memo')).toMatchObject([{ text: 'Edited text' }]);
  });

  it('does not let a new exam replace the hidden one without asking', async () => {
    const device = await renderUnlockedApp();
    await pressButton('Mock exam');
    await pressButton(/^Start/);
    await revokePurchase(device, 'unlock_all');
    await pressButton('Mock exam');
    await pressRadio(/^Short exam/);

    await pressButton(/^Start/);

    expect(screen.getByText('Start a new exam?')).toBeOnTheScreen();
    expect(device.database.getRows('MockExam')).toMatchObject([{ type: 'full' }]);
  });

  it('leaves a set of free questions resumable', async () => {
    const device = await renderApp({ ownedProductId: 'unlock_all' });
    await pressButton('Start new');

    await revokePurchase(device, 'unlock_all');

    expect(queryButton(/^Resume/)).toBeOnTheScreen();
  });
});

describe.each([
  { itemName: 'set', tableName: 'StudySet', buttonNames: ["Today's review"] },
  { itemName: 'exam', tableName: 'MockExam', buttonNames: ['Mock exam', /^Start/] },
])('an unfinished $itemName with locked questions', ({ itemName, tableName, buttonNames }) => {
  async function startAndRelock() {
    const device = await renderUnlockedApp();
    for (const buttonName of buttonNames) await pressButton(buttonName);
    const expectedQuestion = getDisplayedQuestion();
    await revokePurchase(device, 'unlock_all');
    return { device, expectedQuestion };
  }

  it('stays stored', async () => {
    const { device } = await startAndRelock();

    expect(device.database.getRows(tableName)).toHaveLength(1);
  });

  it('leads to Unlock instead of resuming', async () => {
    await startAndRelock();
    expect(queryButton(/^Resume/)).toBeNull();

    await pressButton(`Unlock to resume your ${itemName}`);

    expect(queryButton(/^Buy/)).toBeOnTheScreen();
  });

  it('resumes after a restart and a new purchase', async () => {
    const { device, expectedQuestion } = await startAndRelock();
    await restartApp(device);
    await buyProduct('unlock_all');

    await pressButton(/^Resume/);

    expect(getDisplayedQuestion()).toEqual(expectedQuestion);
  });
});
