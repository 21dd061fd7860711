import type { ReviewState } from './reviewState';
import {
  ANSWER_MODE_BY_SOURCE_TYPE,
  countRemainingQuestions,
  findNextChapterId,
  getWeakIds,
  type StudySource,
} from './studySource';
import { createStudySnapshot, freeBank } from '../../../tests/support/fixedBank';
import { listIdRange } from '../../../tests/support/fixedContent';
import { createReviewState } from '../../../tests/support/testData';

/** 00:30 today in Tokyo, which is still yesterday in UTC. */
const ANSWERED_TODAY = { lastAnsweredAt: '2027-10-09T15:30:00.000Z' };

describe('ANSWER_MODE_BY_SOURCE_TYPE', () => {
  it.each([
    ['new', 'chapter'],
    ['chapter', 'chapter'],
    ['topic', 'chapter'],
    ['review', 'review'],
    ['random', 'random'],
    ['bookmarks', 'bookmarks'],
    ['weak', 'weak_questions'],
  ] as const)('logs a %s set in mode %s', (sourceType, expectedMode) => {
    expect(ANSWER_MODE_BY_SOURCE_TYPE[sourceType]).toBe(expectedMode);
  });
});

describe('countRemainingQuestions', () => {
  it.each<[number, StudySource]>([
    [20, { type: 'new', chapterId: 1 }],
    [35, { type: 'review' }],
    [5, { type: 'review', chapterId: 2 }],
    [0, { type: 'chapter', chapterId: 1 }],
    [0, { type: 'random', chapterIds: [1], setSize: 10 }],
  ])('counts %i new or due questions for %j', (expectedCount, source) => {
    const dueIds = [...listIdRange(1, 1, 30), ...listIdRange(2, 1, 5)];
    const snapshot = createStudySnapshot(dueIds.map((id) => createReviewState(id)));

    expect(countRemainingQuestions(source, snapshot)).toBe(expectedCount);
  });
});

describe('findNextChapterId', () => {
  const chapter1States = listIdRange(1, 1, 50).map((id) => createReviewState(id, ANSWERED_TODAY));

  it('returns chapter 1 before the first answer', () => {
    expect(findNextChapterId(createStudySnapshot())).toBe(1);
  });

  it('returns the most recently studied chapter', () => {
    const snapshot = createStudySnapshot([
      createReviewState('c2-001'),
      createReviewState('c4-001', ANSWERED_TODAY),
      createReviewState('c5-001'),
    ]);

    expect(findNextChapterId(snapshot)).toBe(4);
  });

  it('skips a more recently studied chapter that has no unseen question', () => {
    const snapshot = createStudySnapshot([...chapter1States, createReviewState('c3-001')]);

    expect(findNextChapterId(snapshot)).toBe(3);
  });

  it('falls back to the first chapter with unseen questions', () => {
    expect(findNextChapterId(createStudySnapshot(chapter1States))).toBe(2);
  });

  it('returns undefined when only locked chapters have unseen questions', () => {
    const states = [...chapter1States, createReviewState('c3-001')];

    expect(findNextChapterId(createStudySnapshot(states, { bank: freeBank }))).toBeUndefined();
  });
});

describe('getWeakIds', () => {
  it.each<[string[], Partial<ReviewState>]>([
    [['c1-001'], { timesWrong: 1, repetitions: 0 }],
    [['c1-001'], { timesWrong: 1, repetitions: 1 }],
    [[], { timesWrong: 5, repetitions: 2 }],
    [[], { timesWrong: 0, repetitions: 1 }],
  ])('returns %j for a question with %j', (expectedIds, overrides) => {
    const snapshot = createStudySnapshot([createReviewState('c1-001', overrides)]);

    expect(getWeakIds(snapshot)).toEqual(expectedIds);
  });

  it('orders the questions not yet answered today first, then the most missed', () => {
    const snapshot = createStudySnapshot([
      createReviewState('c1-001', { timesWrong: 4, ...ANSWERED_TODAY }),
      createReviewState('c1-002', { timesWrong: 1 }),
      createReviewState('c1-003', { timesWrong: 9, ...ANSWERED_TODAY }),
      createReviewState('c1-004', { timesWrong: 2 }),
    ]);

    expect(getWeakIds(snapshot)).toEqual(['c1-004', 'c1-002', 'c1-003', 'c1-001']);
  });
});
