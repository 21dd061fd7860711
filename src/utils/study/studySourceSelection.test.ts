import { indexByQuestionId } from './questionMap';
import { selectQuestionIds, type StudySource } from './studySource';
import { createSeededRandom } from '../../../dev/seededRandom';
import { createStudySnapshot, freeBank } from '../../../tests/support/fixedBank';
import { listIdRange } from '../../../tests/support/fixedContent';
import { createHistory, createReviewState, TOMORROW } from '../../../tests/support/testData';

function selectIds(
  source: StudySource,
  snapshot = createStudySnapshot(),
  bookmarkedIds: string[] = [],
) {
  return selectQuestionIds(source, snapshot, bookmarkedIds, createSeededRandom(7));
}

/** Each of `questionIds` was missed yesterday, and is due. */
function createMissedStates(questionIds: string[]) {
  return questionIds.map((questionId) => createReviewState(questionId, { repetitions: 0 }));
}

describe('selectQuestionIds for new questions', () => {
  it('takes the first 10 unseen questions of the chapter, in order', () => {
    const snapshot = createStudySnapshot(createMissedStates(['c2-001', 'c2-003']));

    const questionIds = selectIds({ type: 'new', chapterId: 2 }, snapshot);

    expect(questionIds).toEqual(['c2-002', ...listIdRange(2, 4, 12)]);
  });

  it('gives a shorter set at the end of the chapter', () => {
    const snapshot = createStudySnapshot(createMissedStates(listIdRange(1, 1, 48)));

    expect(selectIds({ type: 'new', chapterId: 1 }, snapshot)).toEqual(['c1-049', 'c1-050']);
  });
});

describe('selectQuestionIds for reviews', () => {
  it.each([
    ['every chapter', undefined, ['c1-001', 'c2-001']],
    ['one chapter', 2, ['c2-001']],
  ])('takes only the due questions of %s', (_name, chapterId, expectedIds) => {
    const snapshot = createStudySnapshot([
      createReviewState('c1-001'),
      createReviewState('c2-001'),
      createReviewState('c2-002', { dueDate: TOMORROW }),
    ]);

    expect(selectIds({ type: 'review', chapterId }, snapshot)).toEqual(expectedIds);
  });

  it('orders the last graded misses first, newest first, then by oldest due date', () => {
    const snapshot = createStudySnapshot([
      createReviewState('c1-001', { dueDate: '2027-10-05', timesWrong: 3 }),
      createReviewState('c1-002', { dueDate: '2027-09-30' }),
      createReviewState('c1-003', { dueDate: '2027-10-08', repetitions: 0 }),
      createReviewState('c1-004', { repetitions: 0, lastAnsweredAt: '2027-10-09T01:00:00.000Z' }),
      createReviewState('c1-005', { repetitions: 0, lastAnsweredAt: '2027-10-09T02:00:00.000Z' }),
    ]);

    const questionIds = selectIds({ type: 'review' }, snapshot);

    expect(questionIds).toEqual(['c1-005', 'c1-004', 'c1-003', 'c1-002', 'c1-001']);
  });

  it('limits the set to 20 after ordering', () => {
    const neverMissedStates = listIdRange(1, 1, 25).map((id) => createReviewState(id));
    const snapshot = createStudySnapshot([...neverMissedStates, ...createMissedStates(['c6-050'])]);

    const questionIds = selectIds({ type: 'review' }, snapshot);

    expect(questionIds).toEqual(['c6-050', ...listIdRange(1, 1, 19)]);
  });
});

describe('selectQuestionIds for a chapter or a topic', () => {
  it.each<[StudySource, string[]]>([
    [{ type: 'chapter', chapterId: 3 }, listIdRange(3, 1, 50)],
    [{ type: 'topic', chapterId: 3, topicId: 'topic-3-2' }, listIdRange(3, 11, 20)],
  ])('takes every question of %j in order, seen or not', (source, expectedIds) => {
    const snapshot = createStudySnapshot([createReviewState('c3-012')]);

    expect(selectIds(source, snapshot)).toEqual(expectedIds);
  });
});

describe('selectQuestionIds for a random set', () => {
  it.each([10, 20, 50])('draws %i distinct questions', (setSize) => {
    const questionIds = selectIds({ type: 'random', chapterIds: [1, 2], setSize });

    expect(questionIds).toHaveLength(setSize);
    expect(new Set(questionIds).size).toBe(setSize);
  });

  it('draws across the chosen chapters and from no other', () => {
    const questionIds = selectIds({ type: 'random', chapterIds: [2, 5], setSize: 20 });

    expect(new Set(questionIds.map((id) => id.slice(0, 2)))).toEqual(new Set(['c2', 'c5']));
  });
});

describe('selectQuestionIds for bookmarks', () => {
  it('shuffles all the bookmarks, with no size limit', () => {
    const questionIds = selectIds({ type: 'bookmarks' }, undefined, listIdRange(1, 1, 30));

    expect(questionIds).not.toEqual(listIdRange(1, 1, 30));
    expect([...questionIds].sort()).toEqual(listIdRange(1, 1, 30));
  });
});

describe('selectQuestionIds for weak questions', () => {
  it('limits the set to 10', () => {
    const weakIds = listIdRange(1, 1, 11);
    const histories = indexByQuestionId(
      weakIds.map((id) => createHistory(id, { remainingCorrectDayCount: 2 })),
    );
    const snapshot = createStudySnapshot(createMissedStates(weakIds), { histories });

    expect(selectIds({ type: 'weak' }, snapshot)).toEqual(listIdRange(1, 1, 10));
  });
});

describe('selectQuestionIds for a free user', () => {
  it.each<StudySource>([
    { type: 'new', chapterId: 2 },
    { type: 'review' },
    { type: 'review', chapterId: 2 },
    { type: 'chapter', chapterId: 2 },
    { type: 'topic', chapterId: 2, topicId: 'topic-2-1' },
    { type: 'random', chapterIds: [2], setSize: 10 },
    { type: 'bookmarks' },
    { type: 'weak' },
  ])('takes no locked or missing question for %j', (source) => {
    const unavailableIds = ['c2-001', 'c1-999'];
    const snapshot = createStudySnapshot(createMissedStates(unavailableIds), { bank: freeBank });

    expect(selectIds(source, snapshot, unavailableIds)).toEqual([]);
  });
});
