import { indexByQuestionId } from './questionMap';
import { ANSWER_MODE_BY_SOURCE_TYPE, findNextChapterId, getWeakIds } from './studySource';
import { createStudySnapshot, freeBank } from '../../../tests/support/fixedBank';
import { listIdRange } from '../../../tests/support/fixedContent';
import { createHistory, createReviewState, TODAY } from '../../../tests/support/testData';

/** 00:30 today in Tokyo, which is still yesterday in UTC. */
const ANSWERED_TODAY = { lastAnsweredAt: '2027-10-09T15:30:00.000Z', firstAnsweredDay: TODAY };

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

  it('ignores a later review in another chapter', () => {
    const snapshot = createStudySnapshot([
      createReviewState('c2-001'),
      createReviewState('c5-001', { ...ANSWERED_TODAY, firstAnsweredDay: '2027-10-01' }),
    ]);

    expect(findNextChapterId(snapshot)).toBe(2);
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
  it('orders the weak questions not yet answered today first, then the most missed', () => {
    const states = [4, 1, 9, 2, 7].map((timesWrong, index) =>
      createReviewState(`c1-00${index + 1}`, { timesWrong }),
    );
    const histories = indexByQuestionId([
      createHistory('c1-001', { remainingCorrectDayCount: 2, lastAnsweredDay: TODAY }),
      createHistory('c1-002', { remainingCorrectDayCount: 2 }),
      createHistory('c1-003', { remainingCorrectDayCount: 1, lastAnsweredDay: TODAY }),
      createHistory('c1-004', { remainingCorrectDayCount: 1 }),
      createHistory('c1-005'),
    ]);

    const weakIds = getWeakIds(createStudySnapshot(states, { histories }));

    expect(weakIds).toEqual(['c1-004', 'c1-002', 'c1-003', 'c1-001']);
  });
});
