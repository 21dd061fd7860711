import { TODAY } from './testData';
import { createBank, getUnlockedBank, type Chapter, type Question } from '../../src/utils/bank';
import { indexByQuestionId } from '../../src/utils/questionMap';
import type { ReviewState } from '../../src/utils/reviewState';
import type { StudySnapshot } from '../../src/utils/studySource';

const CHAPTER_IDS = [1, 2, 3, 4, 5, 6];
const TOPIC_IDS = ['Topic 1', 'Topic 2', 'Topic 3', 'Topic 4', 'Topic 5'];
const TOPIC_SIZE = 10;

export function createQuestion(id: string, overrides: Partial<Question> = {}): Question {
  return {
    id,
    chapter: 1,
    topic: 'Topic 1',
    topicTitle: 'Topic 1',
    stem: 'Stem',
    choices: ['Choice 0', 'Choice 1', 'Choice 2', 'Choice 3'],
    correctIndex: 0,
    explanation: 'Explanation',
    choiceNotes: [null, 'Note 1', 'Note 2', 'Note 3'],
    terms: [],
    ...overrides,
  };
}

/** `listIdRange(2, 1, 3)` returns c2-001, c2-002 and c2-003. */
export function listIdRange(chapterId: number, firstNumber: number, lastNumber: number) {
  return Array.from(
    { length: lastNumber - firstNumber + 1 },
    (_, offset) => `c${chapterId}-${String(firstNumber + offset).padStart(3, '0')}`,
  );
}

function createChapter(chapterId: number): Chapter {
  const topics = TOPIC_IDS.map((id) => ({ id, chapterId, title: id }));
  return { id: chapterId, title: `Chapter ${chapterId}`, topics, free: chapterId === 1 };
}

function createChapterQuestions(chapterId: number) {
  return listIdRange(chapterId, 1, TOPIC_IDS.length * TOPIC_SIZE).map((id, index) => {
    const topic = TOPIC_IDS[Math.floor(index / TOPIC_SIZE)]!;
    return createQuestion(id, { chapter: chapterId, topic, topicTitle: topic });
  });
}

/**
 * Six chapters of five topics of ten questions, each with `correctIndex` 0. Tests of the rules use
 * it so that an edit of the bundled content cannot fail them.
 */
export const fullBank = createBank(
  CHAPTER_IDS.map(createChapter),
  CHAPTER_IDS.flatMap(createChapterQuestions),
);

export const freeBank = getUnlockedBank(fullBank, false);

/** By default every chapter is unlocked and the day is TODAY. */
export function createStudySnapshot(
  reviewStates: ReviewState[] = [],
  overrides: Partial<StudySnapshot> = {},
): StudySnapshot {
  return {
    bank: fullBank,
    reviewStates: indexByQuestionId(reviewStates),
    today: TODAY,
    ...overrides,
  };
}
