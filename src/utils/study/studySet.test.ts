import * as fc from 'fast-check';

import {
  appendAnswer,
  getMissedIds,
  getQueue,
  isQueueAnswered,
  isStartedBy,
  restrictSetToBank,
  type StudySet,
} from './studySet';
import { freeBank } from '../../../tests/support/fixedBank';
import { listIdRange } from '../../../tests/support/fixedContent';

const QUESTION_IDS = ['c1-001', 'c1-002', 'c1-003'];

function getNextId(studySet: StudySet) {
  return getQueue(studySet)[studySet.answers.length]!;
}

/** Answers the queue in order until the set is finished or `outcomes` is exhausted. */
function replaySet(questionIds: string[], outcomes: boolean[]) {
  let studySet: StudySet = {
    source: { type: 'bookmarks' },
    isRetry: false,
    questionIds,
    answers: [],
    isFeedbackOpen: false,
    choiceOrder: [0, 1, 2, 3],
  };
  for (const isCorrect of outcomes) {
    if (isQueueAnswered(studySet)) break;
    studySet = appendAnswer(studySet, {
      questionId: getNextId(studySet),
      chosenIndex: isCorrect ? 0 : 1,
      isCorrect,
      isFirstAttempt: false,
    });
  }
  return studySet;
}

describe('getQueue', () => {
  it('does not grow after a correct answer', () => {
    expect(getQueue(replaySet(QUESTION_IDS, [true]))).toEqual(['c1-001', 'c1-002', 'c1-003']);
  });

  it('appends a missed question immediately', () => {
    const studySet = replaySet(QUESTION_IDS, [false]);

    expect(getQueue(studySet)).toEqual(['c1-001', 'c1-002', 'c1-003', 'c1-001']);
  });

  it('does not append a question again when its repeat is missed', () => {
    const studySet = replaySet(QUESTION_IDS, [true, false, true, false]);

    expect(getQueue(studySet)).toEqual(['c1-001', 'c1-002', 'c1-003', 'c1-002']);
  });
});

describe('getMissedIds', () => {
  it('keeps a question whose repeat was correct', () => {
    expect(getMissedIds(replaySet(QUESTION_IDS, [true, false, true, true]))).toEqual(['c1-002']);
  });
});

describe('isQueueAnswered', () => {
  it.each([
    [false, 'a question of the first pass remains', [true, true]],
    [true, 'the first pass has no miss', [true, true, true]],
    [false, 'the last question was just missed', [true, true, false]],
    [true, 'the last repeat was missed', [true, true, false, false]],
  ])('is %s when %s', (expectedResult, _name, outcomes) => {
    expect(isQueueAnswered(replaySet(QUESTION_IDS, outcomes))).toBe(expectedResult);
  });
});

describe('isStartedBy', () => {
  const source = { type: 'review', chapterId: 1 } as const;

  it.each([
    [
      true,
      'the same source in another key order',
      false,
      { source: { chapterId: 1, type: 'review' } },
    ],
    [false, 'the same type without the chapter', false, { source: { type: 'review' } }],
    [false, 'a retry of the source', false, { source, retryIds: QUESTION_IDS }],
    [false, 'the source of a retry', true, { source }],
    [false, 'a retry of other questions', true, { source, retryIds: QUESTION_IDS.slice(1) }],
  ] as const)('is %s for %s', (expectedResult, _name, isRetry, request) => {
    const studySet = { ...replaySet(QUESTION_IDS, []), source, isRetry };

    expect(isStartedBy(studySet, request)).toBe(expectedResult);
  });
});

describe('appendAnswer', () => {
  it('does not mutate the previous set, which a failed write keeps', () => {
    const studySet = replaySet(QUESTION_IDS, []);
    const answer = { questionId: 'c1-001', chosenIndex: 0, isCorrect: true, isFirstAttempt: true };

    appendAnswer(studySet, answer);

    expect(studySet.answers).toEqual([]);
  });
});

describe('restrictSetToBank', () => {
  const storedSet = replaySet(['c1-999', 'c1-001', 'c1-002', 'c2-001'], [false, false]);

  it('removes missing and locked questions and their repeats from the queue', () => {
    const studySet = restrictSetToBank(storedSet, freeBank);

    expect(getQueue(studySet)).toEqual(['c1-001', 'c1-002', 'c1-001']);
  });

  it('closes the feedback of a removed question', () => {
    const studySet = replaySet(['c1-001', 'c1-999', 'c1-002'], [true, true]);

    expect(restrictSetToBank(studySet, freeBank).isFeedbackOpen).toBe(false);
  });

  it('resumes at the same question after an answered one is removed', () => {
    expect(getNextId(restrictSetToBank(storedSet, freeBank))).toBe('c1-002');
  });
});

describe('a set of any size with any outcomes', () => {
  const idsArbitrary = fc.shuffledSubarray(listIdRange(1, 1, 20), { minLength: 1 });
  const outcomesArbitrary = fc.array(fc.boolean(), { minLength: 60, maxLength: 60 });

  function assertProperty(check: (questionIds: string[], outcomes: boolean[]) => void) {
    fc.assert(fc.property(idsArbitrary, outcomesArbitrary, check), { seed: 1 });
  }

  it('asks each question in order, then each miss once, then finishes', () => {
    assertProperty((questionIds, outcomes) => {
      const missedIds = questionIds.filter((_, index) => !outcomes[index]);

      const { answers } = replaySet(questionIds, outcomes);

      expect(answers.map((answer) => answer.questionId)).toEqual([...questionIds, ...missedIds]);
    });
  });

  it('does not change its missed list after the first pass', () => {
    assertProperty((questionIds, outcomes) => {
      const firstPassSet = replaySet(questionIds, outcomes.slice(0, questionIds.length));

      const finishedSet = replaySet(questionIds, outcomes);

      expect(getMissedIds(finishedSet)).toEqual(getMissedIds(firstPassSet));
    });
  });

  it('keeps its answers aligned with its queue when a question leaves the bank', () => {
    assertProperty((questionIds, outcomes) => {
      const storedSet = replaySet(['c1-999', ...questionIds], outcomes);

      const studySet = restrictSetToBank(storedSet, freeBank);

      expect(studySet.answers.map((answer) => answer.questionId)).toEqual(getQueue(studySet));
    });
  });
});
