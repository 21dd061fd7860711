import { createMockExam, EXAM_TYPES } from './mockExam';
import { listFirstSittings, listSubmittedPaperIds, listUnsatPaperIds } from './papers';
import { createSeededRandom } from '../../../dev/seededRandom';
import { createExamResult, createPaperResult } from '../../../tests/support/examResults';
import { bankWithPapers, createStudySnapshot, fullBank } from '../../../tests/support/fixedBank';
import { selectQuestionIds, type StudySource } from '../study/studySource';

const RESULTS = [
  createPaperResult(3, 40),
  createExamResult({ type: 'full' }),
  createPaperResult(3, 90),
  createPaperResult(1, 60),
];

describe('listFirstSittings', () => {
  it('skips retakes and drawn exams, and keeps the order of submission', () => {
    expect(listFirstSittings(RESULTS)).toEqual([RESULTS[0], RESULTS[3]]);
  });
});

describe('listSubmittedPaperIds', () => {
  it('lists a retaken paper once', () => {
    expect(listSubmittedPaperIds(RESULTS)).toEqual([1, 3]);
  });
});

describe('listUnsatPaperIds', () => {
  it('lists the papers that have no result', () => {
    expect(listUnsatPaperIds(RESULTS)).toEqual([2]);
  });
});

describe('a bank with every paper submitted', () => {
  const snapshot = createStudySnapshot([], { bank: bankWithPapers });

  it.each<StudySource>([
    { type: 'new', chapterId: 1 },
    { type: 'chapter', chapterId: 1 },
    { type: 'topic', chapterId: 1, topicId: 'topic-1-1' },
    { type: 'lesson', chapterId: 1, lessonId: 'lesson-1-1' },
    { type: 'random', chapterIds: [1], setSize: 50 },
  ])('gives the same $type set as one with none', (source) => {
    const expectedIds = selectQuestionIds(source, createStudySnapshot(), [], createSeededRandom(7));

    expect(selectQuestionIds(source, snapshot, [], createSeededRandom(7))).toEqual(expectedIds);
  });

  it.each(EXAM_TYPES)('gives the same %s exam as one with none', (type) => {
    const expectedExam = createMockExam(type, fullBank, createSeededRandom(7));

    expect(createMockExam(type, bankWithPapers, createSeededRandom(7))).toEqual(expectedExam);
  });
});
