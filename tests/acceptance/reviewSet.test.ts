import { answerQuestion, answerQuestions, getDisplayedQuestion } from '../support/interactions';
import { createReviewStates, getQuestionCounter, renderReviewSet } from '../support/studyLoop';
import { createReviewState, TOMORROW } from '../support/testData';

describe('the set of "Today\'s review"', () => {
  it('holds at most 20 questions', async () => {
    await renderReviewSet(createReviewStates(1, 21));

    expect(getQuestionCounter()).toHaveTextContent('1/20');
  });

  it('asks the last graded misses first, newest first, then by oldest due date', async () => {
    await renderReviewSet([
      createReviewState('c1-001', { dueDate: '2027-10-09' }),
      createReviewState('c1-002', { dueDate: '2027-09-30' }),
      createReviewState('c1-003', { dueDate: '2027-10-10', repetitions: 0 }),
      createReviewState('c1-004', { dueDate: '2027-10-05', repetitions: 0 }),
    ]);

    const askedIds = await answerQuestions(4, 'correct');

    expect(askedIds).toEqual(['c1-003', 'c1-004', 'c1-002', 'c1-001']);
  });

  it.each([
    ['due tomorrow', createReviewState('c1-001', { dueDate: TOMORROW })],
    ['of a locked chapter', createReviewState('c2-001', { timesWrong: 1 })],
  ])('leaves out a question %s', async (_description, excludedState) => {
    await renderReviewSet([excludedState, createReviewState('c1-002')]);

    expect(getQuestionCounter()).toHaveTextContent('1/1');
    expect(getDisplayedQuestion().id).toBe('c1-002');
  });

  it('logs the mode "review"', async () => {
    const { database } = await renderReviewSet(createReviewStates(1, 1));

    await answerQuestion('correct');

    expect(database.getRows('AnswerLog')).toMatchObject([{ mode: 'review' }]);
  });
});
