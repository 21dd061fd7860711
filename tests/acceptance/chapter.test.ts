import { screen } from '@testing-library/react-native';

import type { Answer } from '../../src/utils/study/answer';
import { createAnswers } from '../support/answerHistory';
import {
  answerQuestion,
  answerQuestions,
  getButton,
  getDisplayedQuestion,
  pressButton,
  queryButton,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';
import {
  createReviewStates,
  getHeading,
  getListedQuestionIds,
  getQuestionCounter,
  getQuestionRow,
  getStat,
  pressQuestionRow,
} from '../support/studyLoop';
import { createReviewState, TOMORROW, YESTERDAY } from '../support/testData';

const REVIEW_STATES = [
  createReviewState('c1-001', { dueDate: TOMORROW }),
  createReviewState('c1-003', { dueDate: YESTERDAY }),
  createReviewState('c1-011'),
  createReviewState('c2-001', { timesWrong: 1 }),
];

const ANSWER_LOG = createAnswers(['c1-001', 'c1-003', 'c1-011'], 'correct', [-1]);

async function renderFirstChapter(reviewStates = REVIEW_STATES, answerLog: Answer[] = []) {
  const device = await renderApp({
    ownedProductId: 'unlock_all',
    studyData: { reviewStates, answerLog },
  });
  await pressButton(/^Fermentation basics,/);
  return device;
}

describe('Chapter Detail', () => {
  it("counts only the chapter's answered and due questions", async () => {
    await renderFirstChapter();

    expect(getHeading('Fermentation basics')).toBeOnTheScreen();
    expect(getStat('3/50 answered')).toBeOnTheScreen();
    expect(getStat('2 due today')).toBeOnTheScreen();
  });

  it('lists the topics with their progress', async () => {
    await renderFirstChapter(REVIEW_STATES, ANSWER_LOG);

    const topicRows = screen.getAllByRole('button', { name: /answered/ });

    expect(topicRows.map((row) => row.props.accessibilityLabel)).toEqual([
      'Topic 1A, 2 of 10 answered, 2 known, 0 weak, 1 due',
      'Topic 1B, 1 of 10 answered, 1 known, 0 weak, 1 due',
      'Topic 1C, 0 of 10 answered, 0 known, 0 weak, 0 due',
      'Topic 1D, 0 of 10 answered, 0 known, 0 weak, 0 due',
      'Topic 1E, 0 of 10 answered, 0 known, 0 weak, 0 due',
    ]);
  });

  it.each([
    ['Start new', 10, ['c1-002', 'c1-004']],
    ['Review due', 2, ['c1-003', 'c1-011']],
    ['All in order', 50, ['c1-001', 'c1-002']],
  ])('"%s" starts a set of %d that begins with %j', async (label, setSize, expectedIds) => {
    await renderFirstChapter();

    await pressButton(label);
    const [firstId] = await answerQuestions(1, 'correct');

    expect([firstId, getDisplayedQuestion().id]).toEqual(expectedIds);
    expect(getQuestionCounter()).toHaveTextContent(`2/${setSize}`);
  });

  it.each([
    ['Start new', 'chapter'],
    ['Review due', 'review'],
    ['All in order', 'chapter'],
  ])('"%s" logs the mode "%s"', async (label, mode) => {
    const { database } = await renderFirstChapter();

    await pressButton(label);
    await answerQuestion('correct');

    expect(database.getRows('AnswerLog')).toMatchObject([{ mode }]);
  });

  it('updates its count after Quiz is closed', async () => {
    await renderFirstChapter();
    await pressButton('Start new');
    await answerQuestion('correct');

    await pressButton('Close');

    expect(getStat('4/50 answered')).toBeOnTheScreen();
  });

  it('disables "Review due" when only other chapters have reviews due', async () => {
    await renderFirstChapter(createReviewStates(2, 1));

    expect(getButton('Review due')).toBeDisabled();
  });

  it('does not offer "Start new" once every question has been seen', async () => {
    await renderFirstChapter(createReviewStates(1, 50));

    expect(screen.getByText('Chapter finished')).toBeOnTheScreen();
    expect(queryButton('Start new')).toBeNull();
  });
});

describe("a topic's question list", () => {
  async function renderTopic(topicTitle: string) {
    await renderFirstChapter(REVIEW_STATES, ANSWER_LOG);
    await pressButton(new RegExp(`^${topicTitle},`));
  }

  it("lists the topic's questions in order", async () => {
    await renderTopic('Topic 1B');

    expect(getListedQuestionIds().slice(0, 3)).toEqual(['c1-011', 'c1-012', 'c1-013']);
  });

  it('marks each question as scheduled, new or due', async () => {
    await renderTopic('Topic 1A');

    expect(getQuestionRow('c1-001')).toHaveTextContent(/^KnownNext review: Tomorrow/);
    expect(getQuestionRow('c1-002')).toHaveTextContent(/^New/);
    expect(getQuestionRow('c1-003')).toHaveTextContent(/^KnownNext review: Today/);
  });

  it('opens Question View from a row', async () => {
    await renderTopic('Topic 1D');

    await pressQuestionRow('c1-032');

    expect(getHeading('Explanation')).toBeOnTheScreen();
    expect(getDisplayedQuestion().id).toBe('c1-032');
  });
});
