import { indexByQuestionId } from './questionMap';
import { getResultStep } from './resultStep';
import type { StudySnapshot, StudySource } from './studySource';
import { createStudySnapshot, freeBank, fullBank } from '../../../tests/support/fixedBank';
import { listIdRange } from '../../../tests/support/fixedContent';
import {
  createHistory,
  createReviewState,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from '../../../tests/support/testData';
import type { PlanStep } from '../plan/dailyPlan';

function getStepAfter(source: StudySource, snapshot: StudySnapshot, planStep?: PlanStep) {
  const studySet = {
    source,
    isRetry: false,
    questionIds: [],
    answers: [],
    isFeedbackOpen: false,
    choiceOrder: [],
  };
  return getResultStep(studySet, snapshot, fullBank, planStep);
}

/** Every question of `chapterIds` is seen, and none is due. */
function createFinishedStates(chapterIds: number[]) {
  return chapterIds
    .flatMap((chapterId) => listIdRange(chapterId, 1, 50))
    .map((questionId) => createReviewState(questionId, { dueDate: TOMORROW }));
}

const LAST_FREE_TOPIC: StudySource = { type: 'topic', chapterId: 1, topicId: 'topic-1-5' };
const LAST_FREE_LESSON: StudySource = { type: 'lesson', chapterId: 1, lessonId: 'lesson-1-5' };

describe('getResultStep', () => {
  it.each([
    [LAST_FREE_TOPIC, { topic: { id: 'topic-2-1' } }],
    [LAST_FREE_LESSON, { lesson: { id: 'lesson-2-1' } }],
  ])('continues %j in the next chapter', (source, expectedStep) => {
    expect(getStepAfter(source, createStudySnapshot())).toMatchObject(expectedStep);
  });

  it.each([LAST_FREE_TOPIC, LAST_FREE_LESSON])(
    'leads from %j to Unlock under the lock',
    (source) => {
      const snapshot = createStudySnapshot([], { bank: freeBank });

      expect(getStepAfter(source, snapshot)).toMatchObject({ type: 'unlock', chapter: { id: 2 } });
    },
  );

  it.each([
    [3, 1, [1, 2]],
    [4, 3, [3]],
    [2, 6, [1, 6]],
  ])(
    'leads to chapter %i after chapter %i, with %j finished',
    (expectedId, chapterId, finishedIds) => {
      const snapshot = createStudySnapshot(createFinishedStates(finishedIds));

      expect(getStepAfter({ type: 'chapter', chapterId }, snapshot)).toMatchObject({
        type: 'chapter',
        chapter: { id: expectedId },
      });
    },
  );

  it.each<StudySource>([
    { type: 'topic', chapterId: 6, topicId: 'topic-6-5' },
    { type: 'lesson', chapterId: 6, lessonId: 'lesson-6-5' },
    { type: 'random', chapterIds: [1], setSize: 10 },
    { type: 'bookmarks' },
    { type: 'review' },
    { type: 'weak' },
  ])('offers new questions when %j has no continuation', (source) => {
    expect(getStepAfter(source, createStudySnapshot())).toEqual({
      type: 'set',
      source: { type: 'new', chapterId: 1 },
      questionCount: 10,
    });
  });

  it("offers the other chapters' reviews before new questions", () => {
    const snapshot = createStudySnapshot([createReviewState('c2-001')]);

    expect(getStepAfter({ type: 'review', chapterId: 1 }, snapshot)).toEqual({
      type: 'set',
      source: { type: 'review' },
      questionCount: 1,
    });
  });

  it.each([
    ['weak', YESTERDAY],
    ['new', TODAY],
  ])(
    'offers a %s set when the last weak spot was answered on %s',
    (expectedType, lastAnsweredDay) => {
      const history = createHistory('c1-001', { lastAnsweredDay, remainingCorrectDayCount: 1 });
      const snapshot = createStudySnapshot([createReviewState('c1-001', { dueDate: TOMORROW })], {
        histories: indexByQuestionId([history]),
      });

      expect(getStepAfter({ type: 'weak' }, snapshot)).toMatchObject({
        source: { type: expectedType },
      });
    },
  );

  it.each([
    ['exam', fullBank],
    ['unlock', freeBank],
  ])('ends with the %s step when every question is seen', (expectedType, bank) => {
    const snapshot = createStudySnapshot(createFinishedStates([1, 2, 3, 4, 5, 6]), { bank });

    expect(getStepAfter({ type: 'bookmarks' }, snapshot).type).toBe(expectedType);
  });
});

describe('getResultStep with a plan step', () => {
  const snapshot = createStudySnapshot([createReviewState('c1-001')]);

  it('leaves the reviews that the plan defers for its new questions', () => {
    const step = getStepAfter({ type: 'review' }, snapshot, { type: 'new', questionCount: 4 });

    expect(step).toEqual({ type: 'set', source: { type: 'new', chapterId: 1 }, questionCount: 4 });
  });

  it('leads to a planned paper', () => {
    const step = getStepAfter({ type: 'review' }, snapshot, { type: 'paper', paperId: 1 });

    expect(step).toEqual({ type: 'exam' });
  });

  it("keeps the sequence of a set that is not the plan's", () => {
    const step = getStepAfter(LAST_FREE_TOPIC, snapshot, { type: 'review', questionCount: 1 });

    expect(step.type).toBe('topic');
  });
});
