import { createReviewState, TOMORROW, YESTERDAY } from './testData';
import type { Answer } from '../../src/utils/study/answer';
import type { StudyData } from '../../src/utils/study/studyData';

/** 12:00 on YESTERDAY in Tokyo. */
export const BACKUP_TIMESTAMP = '2027-10-09T03:00:00.000Z';

export function createLoggedAnswer(questionId: string, overrides: Partial<Answer> = {}): Answer {
  return {
    questionId,
    chosenIndex: 2,
    correct: true,
    answeredAt: BACKUP_TIMESTAMP,
    localDay: YESTERDAY,
    mode: 'chapter',
    ...overrides,
  };
}

/** The answers are one millisecond apart, so that no two rows are equal. */
export function createAnswerLog(answerCount: number) {
  return Array.from({ length: answerCount }, (_, index) => {
    const answeredAt = new Date(Date.parse(BACKUP_TIMESTAMP) + index).toISOString();
    return createLoggedAnswer('c1-001', { answeredAt });
  });
}

/** 5 answers, 4 review states (3 due TODAY, 1 TOMORROW), 3 memos, 2 bookmarks and 1 exam result. */
export const SAMPLE_STUDY_DATA: StudyData = {
  examDate: '2027-11-28',
  streak: { current: 3, longest: 8, lastStudyDay: YESTERDAY },
  reviewStates: [
    createReviewState('c1-001'),
    createReviewState('c1-002', {
      easiness: 1.96,
      repetitions: 0,
      timesWrong: 1,
      isFirstAttemptCorrect: false,
    }),
    createReviewState('c1-003'),
    createReviewState('c1-004', { dueDate: TOMORROW }),
  ],
  memos: [
    { questionId: 'c1-001', text: '麹（こうじ）と𩸽 🍶👩‍🔬🇯🇵', updatedAt: BACKUP_TIMESTAMP },
    { questionId: 'c1-002', text: `"Koji" isn't 'yeast' \\n ?`, updatedAt: BACKUP_TIMESTAMP },
    { questionId: 'c1-003', text: 'LF\n\nCRLF\r\n\tLS\u2028end', updatedAt: BACKUP_TIMESTAMP },
  ],
  bookmarks: [
    { questionId: 'c1-002', createdAt: BACKUP_TIMESTAMP },
    { questionId: 'c1-004', createdAt: BACKUP_TIMESTAMP },
  ],
  examResults: [
    {
      type: 'short',
      submittedAt: BACKUP_TIMESTAMP,
      durationMs: 95_000,
      paperId: null,
      flaggedQuestionIds: [],
      practicedCount: null,
      items: [
        { questionId: 'c1-004', chosenIndex: 1, isCorrect: true },
        { questionId: 'c1-005', chosenIndex: null, isCorrect: false },
      ],
    },
  ],
  viewedPaperQuestionIds: [],
  answerLog: [
    createLoggedAnswer('c1-001'),
    createLoggedAnswer('c1-002', { chosenIndex: 1, correct: false }),
    createLoggedAnswer('c1-003', { chosenIndex: 3, mode: 'random' }),
    createLoggedAnswer('c1-002', { chosenIndex: 0, mode: 'weak_questions' }),
    createLoggedAnswer('c1-004', { chosenIndex: 1, mode: 'exam' }),
  ],
};

/** A version 1 file of SAMPLE_STUDY_DATA. `overrides` replaces or adds top-level keys. */
export function createBackupText(overrides: Record<string, unknown> = {}) {
  return JSON.stringify({
    format: 'kamosu-backup',
    formatVersion: 1,
    createdAt: BACKUP_TIMESTAMP,
    ...SAMPLE_STUDY_DATA,
    ...overrides,
  });
}
