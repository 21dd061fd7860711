import { createPaperResult } from './examResults';
import { bankWithPapers, createStudySnapshot, freeBank } from './fixedBank';
import { createHistory, createReviewState, TODAY } from './testData';
import { restrictBankToPapers, type PaperId } from '../../src/utils/content/bank';
import type { ExamResult } from '../../src/utils/exam/mockExam';
import { listSubmittedPaperIds } from '../../src/utils/exam/papers';
import { addLocalDays, getLocalDay } from '../../src/utils/localDay';
import type { PlanInput } from '../../src/utils/plan/planInput';
import type { QuestionHistory } from '../../src/utils/study/questionHistory';
import type { ReviewState } from '../../src/utils/study/reviewState';

const STUDY_START_DAY = '2027-08-01';

export type PlanOptions = {
  /** Days from TODAY to the exam. */
  examOffset?: number;
  /** Days from TODAY to the day that is planned. */
  dayOffset?: number;
  unlockAll?: boolean;
  examResults?: ExamResult[];
  isLapsed?: boolean;
  /** Each count is a separate group of practice questions. The rest are unseen. */
  knownCount?: number;
  dueCount?: number;
  weakCount?: number;
  dueAndWeakCount?: number;
  reviewedTodayCount?: number;
  missedTodayCount?: number;
  seenTodayCount?: number;
};

export function createPlanInput(options: PlanOptions = {}): PlanInput {
  const { examOffset, dayOffset = 0, unlockAll = true, examResults = [], isLapsed } = options;
  const today = addLocalDays(TODAY, dayOffset);
  const fullBank = restrictBankToPapers(bankWithPapers, listSubmittedPaperIds(examResults));
  const unseenIds = fullBank.questions.map(({ id }) => id);
  const reviewStates: ReviewState[] = [];
  const histories = new Map<string, QuestionHistory>();

  function addQuestions(count = 0, state: Partial<ReviewState>, history: Partial<QuestionHistory>) {
    for (const id of unseenIds.splice(0, count)) {
      const defaults = { dueDate: '2028-12-31', firstAnsweredDay: STUDY_START_DAY };
      reviewStates.push(createReviewState(id, { ...defaults, ...state }));
      histories.set(id, createHistory(id, { studiedDayCount: 70, ...history }));
    }
  }

  const weak = { remainingCorrectDayCount: 2 };
  const answeredToday = { lastAnsweredDay: today };
  addQuestions(options.knownCount, {}, {});
  addQuestions(options.dueCount, { dueDate: today }, {});
  addQuestions(options.weakCount, {}, weak);
  addQuestions(options.dueAndWeakCount, { dueDate: today }, weak);
  addQuestions(options.reviewedTodayCount, {}, answeredToday);
  addQuestions(options.missedTodayCount, {}, { ...weak, ...answeredToday });
  addQuestions(options.seenTodayCount, { firstAnsweredDay: today }, answeredToday);
  for (const { items, submittedAt } of examResults) {
    const lastAnsweredDay = getLocalDay(new Date(submittedAt));
    for (const { questionId } of items) {
      histories.set(questionId, createHistory(questionId, { lastAnsweredDay }));
    }
  }

  const bank = unlockAll ? fullBank : freeBank;
  return {
    snapshot: createStudySnapshot(reviewStates, { bank, histories, today }),
    fullBank,
    unlockAll,
    examDate: examOffset === undefined ? null : addLocalDays(TODAY, examOffset),
    examResults,
    answerCountsByDay: new Map(isLapsed ? [] : [[addLocalDays(today, -1), 1]]),
  };
}

/** A result of the paper, submitted `dayOffset` days from TODAY. */
export function createSitting(paperId: PaperId, dayOffset: number) {
  const submittedAt = new Date(`${addLocalDays(TODAY, dayOffset)}T08:00`).toISOString();
  return createPaperResult(paperId, 100, { submittedAt });
}
