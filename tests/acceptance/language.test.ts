import { screen } from '@testing-library/react-native';

import {
  answerQuestion,
  answerQuestions,
  getButton,
  getChoice,
  pressButton,
  pressRadio,
} from '../support/interactions';
import { renderExam } from '../support/mockExam';
import { renderApp, restartApp, setAppState } from '../support/renderApp';
import { enableReminder } from '../support/serviceInteractions';
import { getQuestion } from '../support/testContent';
import { createMemo, createReviewState, TODAY, TOMORROW } from '../support/testData';
import type { TestDevice } from '../support/testDevice';

/** Starts and ends on Home. */
async function switchToJapanese() {
  await pressButton('Settings');
  await pressButton(/^App language/);
  await pressRadio('日本語');
  await pressButton('戻る');
}

async function changeDeviceLanguage(device: TestDevice, languageCode: string) {
  await setAppState('background');
  device.languageCode = languageCode;
  await setAppState('active');
}

describe('the device language', () => {
  it.each([
    { languageCode: 'ja', expectedLabel: '設定' },
    { languageCode: 'en', expectedLabel: 'Settings' },
    { languageCode: 'zh', expectedLabel: 'Settings' },
  ])('$languageCode gives the label $expectedLabel', async ({ languageCode, expectedLabel }) => {
    await renderApp({ languageCode });

    expect(getButton(expectedLabel)).toBeOnTheScreen();
  });

  it('is read again on foreground', async () => {
    const device = await renderApp();

    await changeDeviceLanguage(device, 'ja');

    expect(getButton('設定')).toBeOnTheScreen();
  });

  it('is overridden by the choice in Settings', async () => {
    await renderApp({ languageCode: 'ja' });
    await pressButton('設定');
    await pressButton(/^言語/);

    await pressRadio('English');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('applies again after "Same as device"', async () => {
    await renderApp();
    await switchToJapanese();
    await pressButton('設定');
    await pressButton(/^言語/);

    await pressRadio('端末に合わせる');

    expect(getButton(/^App language/)).toHaveTextContent(/Same as device/);
  });
});

describe('switching the language', () => {
  it('translates the labels and chapters of Home at once', async () => {
    await renderApp({ studyData: { reviewStates: [createReviewState('c1-001')] } });

    await switchToJapanese();

    expect(screen.getByRole('heading', { name: '復習を1問' })).toBeOnTheScreen();
    expect(getButton(/^発酵の基礎、50問中1問解答済み、.*復習1問$/)).toBeOnTheScreen();
  });

  it('translates later toasts', async () => {
    await renderApp();
    await switchToJapanese();
    await pressButton('設定');

    await pressButton('購入を復元');

    expect(screen.getByText('このストアアカウントに購入履歴はありません。')).toBeOnTheScreen();
  });

  it('survives a restart', async () => {
    const device = await renderApp();
    await switchToJapanese();

    await restartApp(device);

    expect(getButton('設定')).toBeOnTheScreen();
  });

  it('keeps the unfinished exam, and translates its questions', async () => {
    await renderExam({ correctCount: 4, currentIndex: 3 });
    await pressButton('Close');

    await switchToJapanese();
    await pressButton(/^模擬試験を再開/);

    expect(screen.getByText(getQuestion('c1-004').ja.stem)).toBeOnTheScreen();
    expect(getChoice('correct')).toBeChecked();
  });

  it('keeps a memo, under the translated explanation', async () => {
    await renderApp({ studyData: { memos: [createMemo('c1-001', 'Bread counts')] } });

    await switchToJapanese();
    await pressButton('新しい問題');
    await answerQuestion('correct');

    expect(screen.getByText(getQuestion('c1-001').ja.explanation)).toBeOnTheScreen();
    expect(screen.getByLabelText('自分のメモ')).toHaveDisplayValue('Bread counts');
  });
});

describe('switching the language during a set', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton('Start new');
    await answerQuestions(2, 'wrong');
    await pressButton('Close');
  });

  it('keeps the progress', async () => {
    await switchToJapanese();

    expect(screen.getByLabelText('1 連続日数')).toBeOnTheScreen();
    expect(screen.getByLabelText('2 累計解答')).toBeOnTheScreen();
    expect(screen.getByLabelText('2/300 解答済み')).toBeOnTheScreen();
  });

  it('keeps the position and the appended misses', async () => {
    await switchToJapanese();
    await pressButton(/^続きから/);

    expect(screen.getByText('3/12')).toBeOnTheScreen();
  });

  it('translates the current question', async () => {
    await switchToJapanese();
    await pressButton(/^続きから/);

    expect(screen.getByText(getQuestion('c1-003').ja.stem)).toBeOnTheScreen();
    expect(getButton(/^トピック1A/)).toBeOnTheScreen();
  });
});

describe('the reminder', () => {
  it.each([
    ['in Settings', switchToJapanese],
    ['on the device', (device: TestDevice) => changeDeviceLanguage(device, 'ja')],
  ])('is rescheduled in the language chosen %s', async (_description, changeLanguage) => {
    const reviewStates = [createReviewState('c1-001', { dueDate: TOMORROW })];
    const device = await renderApp({ studyData: { reviewStates } });
    await enableReminder();
    await pressButton('Go back');

    await changeLanguage(device);

    expect(device.reminders.schedule?.notificationBodies.slice(0, 2)).toEqual([
      { fireDay: TODAY, text: '今日の復習はありません。新しい問題に挑戦しましょう。' },
      { fireDay: TOMORROW, text: '今日の復習は1問です' },
    ]);
  });
});
