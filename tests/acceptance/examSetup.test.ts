import { screen } from '@testing-library/react-native';

import type { ExamItem } from '../../src/utils/exam/mockExam';
import { getButton, pressButton, pressRadio } from '../support/interactions';
import { renderExam } from '../support/mockExam';
import { renderApp } from '../support/renderApp';
import { getQuestion } from '../support/testContent';
import type { TestDevice } from '../support/testDevice';

async function startExam(typeName: RegExp) {
  await pressButton('Mock exam');
  await pressRadio(typeName);
  await pressButton('Start exam');
}

/** Counts the distinct questions of the stored exam in each of the chapters 1 to 6. */
function countQuestionsByChapter({ database }: TestDevice) {
  const [examRow] = database.selectRows<{ items: string }>('SELECT items FROM MockExam');
  const items: ExamItem[] = JSON.parse(examRow!.items);
  const questions = [...new Set(items.map((item) => getQuestion(item.questionId)))];
  return [1, 2, 3, 4, 5, 6].map(
    (chapterId) => questions.filter((question) => question.chapter === chapterId).length,
  );
}

describe('starting a mock exam', () => {
  it.each([
    { typeName: /^Full exam/, expectedCounter: '1/100', expectedTime: '60:00 left' },
    { typeName: /^Short exam/, expectedCounter: '1/20', expectedTime: '12:00 left' },
  ])(
    'opens at $expectedCounter with $expectedTime',
    async ({ typeName, expectedCounter, expectedTime }) => {
      await renderApp({ ownedProductId: 'unlock_all' });

      await startExam(typeName);

      expect(screen.getByText(expectedCounter)).toBeOnTheScreen();
      expect(screen.getByText(expectedTime)).toBeOnTheScreen();
    },
  );

  it('draws 16 or 17 distinct questions from each chapter for the full exam', async () => {
    const device = await renderApp({ ownedProductId: 'unlock_all' });

    await startExam(/^Full exam/);

    expect(countQuestionsByChapter(device).sort()).toEqual([16, 16, 17, 17, 17, 17]);
  });

  it('draws the short exam from every chapter once they are unlocked', async () => {
    const device = await renderApp({ ownedProductId: 'unlock_all' });

    await startExam(/^Short exam/);

    expect(countQuestionsByChapter(device).sort()).toEqual([3, 3, 3, 3, 4, 4]);
  });
});

describe('starting a mock exam as a free user', () => {
  it('draws the short exam from chapter 1 only', async () => {
    const device = await renderApp();

    await startExam(/^Short exam/);

    expect(countQuestionsByChapter(device)).toEqual([20, 0, 0, 0, 0, 0]);
  });

  it('offers only the short exam, and names its chapter', async () => {
    await renderApp();

    await pressButton('Mock exam');

    expect(screen.getByRole('radio')).toHaveTextContent(/^Short exam.*chapter 1/);
  });

  it('leads from the full exam to Unlock', async () => {
    await renderApp();
    await pressButton('Mock exam');

    await pressButton('Unlock the full exam');

    expect(screen.getByText('Open all six chapters')).toBeOnTheScreen();
  });
});

describe('starting a mock exam while another is unfinished', () => {
  beforeEach(async () => {
    await renderExam({ correctCount: 5, currentIndex: 5, elapsedMs: 180_000 });
    await pressButton('Close');
    await startExam(/^Short exam/);
  });

  it('keeps the unfinished exam on "Cancel"', async () => {
    await pressButton('Cancel');

    expect(getButton(/^Resume mock exam/)).toHaveTextContent(/9:00 left/);
  });

  it('resets the answers, position and timer on "New exam"', async () => {
    await pressButton('New exam');

    expect(screen.getByText('1/20')).toBeOnTheScreen();
    expect(screen.getByText('12:00 left')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });
});
