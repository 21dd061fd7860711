import { screen } from '@testing-library/react-native';

import type { Answer } from '../../src/utils/study/answer';
import { createAnswers, replayAnswers } from '../support/answerHistory';
import { listIdRange } from '../support/fixedContent';
import { answerQuestions, getButton, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import {
  createReviewStates,
  getHeading,
  getQuestionCounter,
  getStat,
  renderReviewSet,
} from '../support/studyLoop';
import { getTestBank } from '../support/testContent';
import { TODAY, TOMORROW, YESTERDAY } from '../support/testData';
import { getTextContent } from '../support/textContent';

/** `questionCount` questions that were answered once, 20 days ago, and are all due. */
function createLapsedHistory(questionCount: number) {
  return createAnswers(listPracticeIds(questionCount), 'correct', [-20]);
}

function listPracticeIds(questionCount: number) {
  return getTestBank()
    .questions.slice(0, questionCount)
    .map(({ id }) => id);
}

function renderOwnerHome(examDate: string | null, ...answerGroups: Answer[][]) {
  return renderApp({
    ownedProductId: 'unlock_all',
    studyData: { examDate, ...replayAnswers(...answerGroups) },
  });
}

describe("Home's plan", () => {
  it('leads through the reviews, the weak spots and the new questions to the end', async () => {
    await renderOwnerHome(
      null,
      createAnswers(['c1-001'], 'wrong', [-2]),
      createAnswers(['c1-001'], 'correct', [-1]),
      createAnswers(['c1-002'], 'correct', [-2, -1]),
      createAnswers(['c1-002'], 'wrong', [-1]),
      createAnswers(listIdRange(1, 3, 11), 'correct', [0]),
    );
    expect(screen.getByText('Then 1 weak spot, 1 new question')).toBeOnTheScreen();
    expect(screen.getByText('About 2 minutes in all')).toBeOnTheScreen();

    for (const [expectedHeadline, startLabel] of [
      ['1 review due', "Today's review"],
      ['1 weak spot to practice', 'Fix weak spots'],
      ['1 new question', 'Start new'],
    ] as const) {
      expect(getHeading(expectedHeadline)).toBeOnTheScreen();
      await pressButton(startLabel);
      await answerQuestions(1, 'correct');
      await pressButton('Home');
    }

    expect(getHeading('Done for today')).toBeOnTheScreen();
  });

  it('resumes a review set that has only the repeat of a miss left', async () => {
    await renderReviewSet(createReviewStates(1, 1));
    await answerQuestions(1, 'wrong');
    await pressButton('Close');

    await pressButton("Today's review");

    expect(getQuestionCounter()).toHaveTextContent('2/2');
  });

  it('tells a free user with 14 days and 250 unseen questions the pace of all chapters', async () => {
    const history = replayAnswers(createAnswers(listIdRange(1, 1, 50), 'correct', [-2, -1]));

    await renderApp({ studyData: { examDate: '2027-10-24', ...history } });

    expect(getButton(/chapter 1 only/)).toHaveTextContent(/All 6 chapters need 23 questions a day/);
  });

  it('sends a user with nothing answered and 3 days left to new questions', async () => {
    await renderOwnerHome('2027-10-13');

    expect(getHeading('100 new questions')).toBeOnTheScreen();
    expect(screen.getByText('Every question counts')).toBeOnTheScreen();
    expect(screen.queryByText(/reviews|weak spots/)).toBeNull();
  });

  it('offers a paper on its day', async () => {
    await renderOwnerHome('2027-10-27', createLapsedHistory(5));
    expect(getHeading(/^Time for Paper\s1$/)).toBeOnTheScreen();

    await pressButton('Go to Paper 1');

    expect(getButton('Start Paper 1')).toBeOnTheScreen();
  });

  it("shows each paper's day on the Mock exam screen", async () => {
    await renderOwnerHome('2027-10-27', createLapsedHistory(5));

    await pressButton('Mock exam');

    expect(screen.getAllByText(/planned for/).map(getTextContent)).toEqual([
      'Unopened · planned for today',
      'Unopened · planned for Oct 17',
      'Unopened · planned for Oct 24',
    ]);
  });
});

describe('Home after a lapse with 154 due', () => {
  it('welcomes the user back, and says what is left out', async () => {
    await renderOwnerHome(null, createLapsedHistory(154));

    expect(getHeading('100 reviews for today')).toBeOnTheScreen();
    expect(screen.getByText('Welcome back')).toBeOnTheScreen();
    expect(screen.getByText(/Left out today: 54 reviews, 10 new questions/)).toBeOnTheScreen();
    expect(getStat('154 due today')).toBeOnTheScreen();
  });

  it('ends the day after the offered part', async () => {
    const todaysAnswers = createAnswers(listPracticeIds(100), 'correct', [0]);

    await renderOwnerHome(null, createLapsedHistory(154), todaysAnswers);

    expect(getHeading('Done for today')).toBeOnTheScreen();
    expect(getStat('54 due today')).toBeOnTheScreen();
  });

  it('leads with the review sheet on exam morning, and demands no reviews', async () => {
    await renderOwnerHome(TODAY, createLapsedHistory(154));

    const actions = screen.getAllByRole('button', { name: /^(Today's review|Review sheet)$/ });
    expect(actions.map(getTextContent)).toEqual(['Review sheet', "Today's review"]);
    expect(getHeading('One last look')).toBeOnTheScreen();
    expect(screen.queryByText(/reviews|Welcome back/)).toBeNull();
  });
});

describe('Home around the exam', () => {
  it('names no next review once the day before it is done', async () => {
    const history = replayAnswers(createAnswers(listIdRange(1, 1, 50), 'correct', [0]));

    await renderApp({ studyData: { examDate: TOMORROW, ...history } });

    expect(screen.getByText('Get a good sleep tonight')).toBeOnTheScreen();
    expect(screen.queryByText(/Next review/)).toBeNull();
  });

  it('demands no reviews after it', async () => {
    await renderOwnerHome(YESTERDAY, createLapsedHistory(154));

    expect(getHeading('Time for a rest')).toBeOnTheScreen();
    expect(screen.queryByText(/reviews|Welcome back/)).toBeNull();
  });

  it('returns to the plan with the first answer after it', async () => {
    await renderOwnerHome(YESTERDAY, createAnswers(['c1-001'], 'correct', [0]));

    expect(getHeading('9 new questions')).toBeOnTheScreen();
  });
});
