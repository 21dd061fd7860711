import { screen } from '@testing-library/react-native';

import { createAnswers, replayAnswers } from '../support/answerHistory';
import { createPaperResult } from '../support/examResults';
import {
  answerQuestion,
  answerQuestions,
  getButton,
  pressButton,
  queryButton,
} from '../support/interactions';
import { renderExam, submitExam } from '../support/mockExam';
import { renderApp } from '../support/renderApp';
import { getListedQuestionIds, getQuestionRow } from '../support/studyLoop';
import { getQuestion, listQuestionIds } from '../support/testContent';

const EMPTY_MESSAGE = 'No weak spots right now. Questions you miss will gather here.';

async function renderWeakSpots(...answerGroups: Parameters<typeof replayAnswers>) {
  const device = await renderApp({ studyData: replayAnswers(...answerGroups) });
  await pressButton('Weak spots');
  return device;
}

describe('the list of weak spots', () => {
  it('offers no practice when it is empty', async () => {
    await renderWeakSpots();

    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
    expect(queryButton(/^Practice/)).toBeNull();
  });

  it('holds the missed questions with under two correct days since', async () => {
    await renderWeakSpots(
      createAnswers(['c1-001', 'c1-002', 'c1-003'], 'wrong', [-3]),
      createAnswers(['c1-002', 'c1-003', 'c1-004'], 'correct', [-2]),
      createAnswers(['c1-003'], 'correct', [-1]),
    );

    expect(screen.getByText(/^2 questions/)).toBeOnTheScreen();
    expect(getListedQuestionIds()).toEqual(['c1-001', 'c1-002']);
  });

  it('counts the questions that locked chapters hide', async () => {
    await renderWeakSpots(createAnswers(['c1-001', 'c2-001', 'c3-001'], 'wrong', [-1]));

    expect(getListedQuestionIds()).toEqual(['c1-001']);
    expect(getButton(/2 .*locked/)).toBeOnTheScreen();
  });

  it('does not claim to be empty when all of it is locked', async () => {
    await renderWeakSpots(createAnswers(['c2-001'], 'wrong', [-1]));

    expect(screen.queryByText(EMPTY_MESSAGE)).toBeNull();
    expect(getButton(/1 .*locked/)).toBeOnTheScreen();
  });

  it('gains a question as soon as it is missed, and says what clears it', async () => {
    await renderWeakSpots();
    await pressButton('Start a set');

    await answerQuestion('wrong');
    await pressButton('Close');

    expect(getQuestionRow('c1-001')).toHaveTextContent(
      /Missed onceWeak until you get it right on two later days/,
    );
  });

  it("gains the ungraded misses of an exam taken after the day's reviews", async () => {
    const studyData = replayAnswers(createAnswers(listQuestionIds(1, 20), 'correct', [-1, 0]));
    await renderExam({ correctCount: 10, wrongCount: 10, studyData });

    await submitExam();
    await pressButton('Home');
    await pressButton('Weak spots');

    expect(screen.getByText(/^10 questions/)).toBeOnTheScreen();
  });

  it("holds a submitted paper's miss", async () => {
    const studyData = {
      ...replayAnswers(createAnswers(['p1-c6-16'], 'wrong', [-1])),
      examResults: [createPaperResult(1, 99)],
    };
    await renderApp({ ownedProductId: 'unlock_all', studyData });

    await pressButton('Weak spots');

    expect(getQuestionRow('p1-c6-16')).toBeOnTheScreen();
  });

  it.each([
    [
      'on its second correct day',
      [createAnswers(['c1-001'], 'wrong', [-2]), createAnswers(['c1-001'], 'correct', [-1])],
    ],
    [
      'that is stale at one correct answer',
      [createAnswers(['c1-001'], 'correct', [-23, -22, -21, -20])],
    ],
  ])('loses a question %s', async (_description, answerGroups) => {
    await renderWeakSpots(...answerGroups);
    await pressButton('Practice 1 question');

    await answerQuestion('correct');
    await pressButton('Close');

    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });
});

describe('a set of weak spots', () => {
  it('asks those not yet answered today first, then the most missed', async () => {
    await renderWeakSpots(
      createAnswers(['c1-002', 'c1-004'], 'wrong', [-2]),
      createAnswers(['c1-003', 'c1-004'], 'wrong', [-1]),
      createAnswers(['c1-001', 'c1-002'], 'wrong', [0]),
    );

    await pressButton('Practice 4 questions');
    const askedIds = await answerQuestions(4, 'correct');

    expect(askedIds).toEqual(['c1-004', 'c1-003', 'c1-002', 'c1-001']);
  });

  it('holds at most 10 questions', async () => {
    await renderWeakSpots(createAnswers(listQuestionIds(1, 11), 'wrong', [-1]));

    await pressButton('Practice 10 questions');

    expect(screen.getByText('1/10')).toBeOnTheScreen();
  });

  it('never asks a question of a locked chapter', async () => {
    await renderWeakSpots(createAnswers(['c1-001', 'c2-001'], 'wrong', [-1]));

    await pressButton(/^Practice/);

    expect(screen.getByText('1/1')).toBeOnTheScreen();
    expect(screen.getByText(getQuestion('c1-001').en.stem)).toBeOnTheScreen();
  });

  it('logs its answers in mode weak_questions', async () => {
    const { database } = await renderWeakSpots(createAnswers(['c1-007'], 'wrong', [-1]));
    await pressButton('Practice 1 question');

    await answerQuestion('correct');

    expect(database.getRows('AnswerLog').slice(1)).toMatchObject([
      { questionId: 'c1-007', mode: 'weak_questions' },
    ]);
  });
});
