import { openStores } from './headlessApp';
import { startExam, submitExam, updateExamItem } from '../../src/state/actions/mockExam';
import { recordAnswer, startStudySet } from '../../src/state/actions/studySet';
import { addLocalDays } from '../../src/utils/localDay';
import { getWrongIndex } from '../support/interactions';
import { getQuestion } from '../support/testContent';
import { TODAY } from '../support/testData';
import { createTestDevice } from '../support/testDevice';

type Attempt = [dayOffset: number, mode: 'exam' | 'set', outcome: 'correct' | 'wrong'];

/** Answers one question of an exam once per attempt, submits, and returns the question's history. */
async function submitAfterAttempts(attempts: Attempt[]) {
  const stores = await openStores(await createTestDevice());
  await startExam(stores, 'short');
  const question = getQuestion(stores.exam.getState().exam!.items[0]!.questionId);
  for (const [dayOffset, mode, outcome] of attempts) {
    jest.setSystemTime(new Date(`${addLocalDays(TODAY, dayOffset)}T09:00`));
    const chosenIndex = outcome === 'correct' ? question.correctIndex : getWrongIndex(question);
    if (mode === 'exam') {
      await updateExamItem(stores, 0, { chosenIndex });
    } else {
      await startStudySet(stores, { source: { type: 'weak' }, retryIds: [question.id] });
      await recordAnswer(stores, 0, chosenIndex);
    }
  }
  await submitExam(stores);
  return stores.progress.getState().histories.get(question.id);
}

describe('an exam answer that is submitted after later answers', () => {
  it('does not undo the two correct days that followed its miss', async () => {
    const history = await submitAfterAttempts([
      [0, 'exam', 'wrong'],
      [1, 'set', 'correct'],
      [2, 'set', 'correct'],
    ]);

    expect(history?.remainingCorrectDayCount).toBe(0);
  });

  it('does not count as a correct day of a later miss', async () => {
    const history = await submitAfterAttempts([
      [0, 'exam', 'correct'],
      [7, 'set', 'wrong'],
    ]);

    expect(history).toMatchObject({ isLastAnswerCorrect: false, remainingCorrectDayCount: 2 });
  });

  it('starts studiedDayCount if it was the first answer', async () => {
    const history = await submitAfterAttempts([
      [0, 'exam', 'correct'],
      [4, 'set', 'correct'],
    ]);

    expect(history?.studiedDayCount).toBe(5);
  });
});

describe('an exam answer after a miss dated a year ahead', () => {
  it('is the last answer, and the first correct day', async () => {
    const history = await submitAfterAttempts([
      [365, 'set', 'wrong'],
      [0, 'exam', 'correct'],
    ]);

    expect(history).toMatchObject({ lastAnsweredDay: TODAY, remainingCorrectDayCount: 1 });
  });
});
