import { screen } from '@testing-library/react-native';

import { PAPER_IDS } from '../../src/utils/content/bank';
import type { ExamResult } from '../../src/utils/exam/mockExam';
import { createPaperResult } from '../support/examResults';
import {
  answerQuestions,
  getButton,
  getDisplayedQuestion,
  pressButton,
  pressRadio,
  queryButton,
} from '../support/interactions';
import { renderExam, submitExam } from '../support/mockExam';
import { renderApp, restartApp } from '../support/renderApp';
import { revokePurchase } from '../support/serviceInteractions';

async function openExamSetup(examResults: ExamResult[] = []) {
  const device = await renderApp({ ownedProductId: 'unlock_all', studyData: { examResults } });
  await pressButton('Mock exam');
  return device;
}

async function submitWithBlanks() {
  await submitExam();
  await pressButton('Submit anyway');
}

function getPaperOption(paperId: number) {
  return screen.getByRole('radio', { name: new RegExp(`^Paper ${paperId}`) });
}

describe('the papers on Mock exam', () => {
  it('start with the first one that is not submitted', async () => {
    await openExamSetup([createPaperResult(1, 63)]);

    await pressButton('Start Paper 2');

    expect(getDisplayedQuestion().id).toBe('p2-c1-01');
    expect(screen.getByText('1/100')).toBeOnTheScreen();
    expect(screen.getByText('60:00 left')).toBeOnTheScreen();
  });

  it('show the first score, not that of a retake', async () => {
    await openExamSetup([createPaperResult(1, 63), createPaperResult(1, 95)]);

    expect(getButton(/First score, Oct 9/)).toHaveTextContent(/Paper 1.*63%/);
  });

  it('give way to the full exam once all are submitted', async () => {
    await openExamSetup(PAPER_IDS.map((paperId) => createPaperResult(paperId, 70)));

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/^Full exam/);
  });

  it('move the selection on when the selected one is submitted', async () => {
    await openExamSetup();
    await pressRadio(/^Paper 3/);
    await pressButton('Start Paper 3');
    await submitWithBlanks();

    await pressButton('Go back');

    expect(getButton('Start Paper 1')).toBeOnTheScreen();
  });

  it('lead a free user to Unlock', async () => {
    const { database } = await renderApp();
    await pressButton('Mock exam');

    await pressButton('Unlock the exam papers');

    expect(screen.getByText('Open all six chapters')).toBeOnTheScreen();
    expect(database.getRows('MockExam')).toEqual([]);
  });
});

describe('an unfinished paper', () => {
  async function leavePaperAtThirdQuestion() {
    const device = await openExamSetup();
    await pressButton('Start Paper 1');
    await answerQuestions(2, 'correct');
    await pressButton('Close');
    return device;
  }

  async function replaceWithShortExam() {
    await pressRadio(/^Short exam/);
    await pressButton('Start exam');
    await pressButton('New exam');
    await pressButton('Close');
  }

  it('resumes after a restart, and is still a first sitting', async () => {
    await restartApp(await leavePaperAtThirdQuestion());
    await pressButton('Mock exam');

    await pressButton('Resume Paper 1');
    await submitWithBlanks();

    expect(screen.getByLabelText('2 of 100 correct')).toBeOnTheScreen();
    expect(screen.getByText('First score')).toBeOnTheScreen();
  });

  it('is not called unopened once abandoned', async () => {
    const device = await leavePaperAtThirdQuestion();
    await replaceWithShortExam();

    await restartApp(device);
    await pressButton('Mock exam');

    expect(getPaperOption(1)).toHaveTextContent(/Opened · 3 questions seen/);
    expect(getPaperOption(2)).toHaveTextContent(/Unopened/);
  });

  it('is not called a first sitting once abandoned and started again', async () => {
    await leavePaperAtThirdQuestion();
    await replaceWithShortExam();
    await pressRadio(/^Paper 1/);
    await pressButton('Start Paper 1');
    await pressButton('New exam');

    await submitWithBlanks();

    expect(
      screen.getByText('You had seen 3 questions in an unfinished attempt.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('First score')).toBeNull();
  });

  it('cannot be resumed after a relock', async () => {
    await revokePurchase(await leavePaperAtThirdQuestion(), 'unlock_all');

    await pressButton('Mock exam');

    expect(queryButton(/^Resume/)).toBeNull();
    expect(getButton('Unlock the exam papers')).toBeOnTheScreen();
  });
});

describe('a submitted paper', () => {
  it('can be retaken from its result, which then says so', async () => {
    await openExamSetup([createPaperResult(1, 63)]);
    await pressButton(/First score/);

    await pressButton('Retake Paper 1');
    await submitWithBlanks();

    expect(screen.getByText('Retake')).toBeOnTheScreen();
    expect(screen.queryByText('First score')).toBeNull();
  });

  it('keeps its score and misses after a restart', async () => {
    const device = await renderExam({
      paperId: 2,
      correctCount: 99,
      wrongCount: 1,
      ownedProductId: 'unlock_all',
    });
    await submitExam();

    await restartApp(device);
    await pressButton('Mock exam');
    await pressButton(/First score/);

    expect(screen.getByLabelText('99 of 100 correct')).toBeOnTheScreen();
    expect(screen.getByText('Stem p2-c6-16')).toBeOnTheScreen();
  });
});
