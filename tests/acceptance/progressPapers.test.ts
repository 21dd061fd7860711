import { screen } from '@testing-library/react-native';

import type { ExamResult } from '../../src/utils/exam/mockExam';
import { createExamResult, createPaperResult } from '../support/examResults';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { getHeading } from '../support/studyLoop';

async function renderProgress(examResults: ExamResult[]) {
  await renderApp({ ownedProductId: 'unlock_all', studyData: { examResults } });
  await pressButton('Progress');
}

function getPaperScore() {
  return screen.getByRole('summary');
}

describe('Progress before any paper', () => {
  it('leads an owner to the papers, whatever the drawn exams scored', async () => {
    await renderProgress([createExamResult()]);

    await pressButton('Choose a paper');

    expect(getHeading('Mock exam')).toBeOnTheScreen();
  });

  it("names the first paper's planned day, as Mock exam does", async () => {
    await renderApp({ ownedProductId: 'unlock_all', studyData: { examDate: '2027-12-19' } });
    await pressButton('Progress');
    expect(screen.getByText('Paper 1 · planned for Dec 2')).toBeOnTheScreen();

    await pressButton('Choose a paper');

    expect(screen.getByText('Unopened · planned for Dec 2')).toBeOnTheScreen();
  });

  it('leads a free user to Unlock', async () => {
    await renderApp();
    await pressButton('Progress');

    await pressButton('Unlock the exam papers');

    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
  });
});

describe('Progress after a paper', () => {
  it('has no legend entry for exams that the chart lacks', async () => {
    await renderProgress([createPaperResult(2, 63)]);

    expect(screen.queryByText('Practice exams and retakes')).toBeNull();
  });

  it('leads to a list that has each result once', async () => {
    await renderProgress([createPaperResult(2, 63), createPaperResult(2, 98)]);

    await pressButton(/^Take a mock exam/);

    expect(screen.getAllByRole('button', { name: /^Paper 2/ })).toHaveLength(2);
  });

  it('leads with the first sitting, not with a retake or a drawn exam', async () => {
    await renderProgress([createPaperResult(2, 63), createPaperResult(2, 98), createExamResult()]);

    expect(getPaperScore()).toHaveTextContent(
      'On questions you had never seen63%Paper 2Pass mark 70%',
    );
  });

  it.each([
    [74, 'Paper 1 · up 11 from Paper 2'],
    [63, 'Paper 1 · level with Paper 2'],
    [60, 'Paper 1 · down 3 from Paper 2'],
  ])('compares %i%% with the first sitting before it', async (correctCount, expectedText) => {
    await renderProgress([createPaperResult(2, 63), createPaperResult(1, correctCount)]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('does not call the questions unseen after an abandoned attempt', async () => {
    await renderProgress([createPaperResult(1, 80, { practicedCount: 12 })]);

    expect(getPaperScore()).toHaveTextContent(/^First score, with 12 seen before/);
  });

  it('tells first sittings from the other exams in the score chart', async () => {
    await renderProgress([createPaperResult(1, 63), createPaperResult(1, 98), createExamResult()]);

    expect(screen.getByRole('img', { name: /^Oct 9/ })).toHaveAccessibleName(
      'Oct 9, Paper 1: 63%, not passed. Oct 9, Paper 1 retake: 98%, passed. ' +
        'Oct 9, Short exam: 100%, passed.',
    );
  });
});
