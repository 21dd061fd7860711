import {
  calculateNewQuestionPace,
  FINAL_DAY_COUNT,
  MAX_REGULAR_DAILY_COUNT,
} from './newQuestionPace';
import { findLatestSitting, schedulePapers } from './paperSchedule';
import { getFirstStudyDay, type PlanInput } from './planInput';
import { getReviewableQuestions, type PaperId } from '../content/bank';
import { EXAM_FORMATS } from '../exam/mockExam';
import { addLocalDays, countDaysBetween } from '../localDay';
import { sumNumbers } from '../math';
import { getMasteryStatus } from '../study/mastery';
import { isDue } from '../study/reviewState';
import { REVIEW_SET_SIZE, type StudySnapshot } from '../study/studySource';

/** An allowance for reading the question and its explanation. */
const SECONDS_PER_QUESTION = 24;
/** 45 minutes. A day with more questions is overloaded. */
const MAX_QUESTION_COUNT = 112;
/** 40 minutes. Every limit is a multiple of the largest set size, so that it splits no set. */
const OVERLOADED_DAY_LIMIT = 5 * REVIEW_SET_SIZE;
const PAPER_DAY_LIMIT = REVIEW_SET_SIZE;
/** This many days without an answer are a lapse. */
const LAPSE_DAY_COUNT = 3;

const QUESTION_STEP_TYPES = ['review', 'weak', 'new'] as const;

type QuestionStepType = (typeof QUESTION_STEP_TYPES)[number];

type StepCounts = Record<QuestionStepType, number>;

export type QuestionStep = { type: QuestionStepType; questionCount: number };

export type PlanStep = QuestionStep | { type: 'paper'; paperId: PaperId };

export type DailyPlan = {
  /** 0 on exam day. Null without an exam date, and after it. */
  remainingDayCount: number | null;
  /** What is left to do today, in order. */
  steps: PlanStep[];
  /** The duration of `steps`. */
  minuteCount: number;
  /** What does not fit in the day. */
  deferredSteps: PlanStep[];
  catchUpCause: 'lapse' | 'lateStart' | null;
  /** The new questions a day that every chapter would need. Null unless the lock hides some. */
  fullBankDailyCount: number | null;
};

const EXAM_DAY_PLAN: DailyPlan = {
  remainingDayCount: 0,
  steps: [],
  minuteCount: 0,
  deferredSteps: [],
  catchUpCause: null,
  fullBankDailyCount: null,
};

export function calculateDailyPlan(input: PlanInput): DailyPlan {
  const { snapshot, examDate } = input;
  const { today } = snapshot;
  if (examDate === today) return EXAM_DAY_PLAN;
  const remainingDayCount = examDate && examDate > today ? countDaysBetween(today, examDate) : null;
  const { steps, deferredSteps, isBehind } = selectSteps(input, remainingDayCount);
  return {
    remainingDayCount,
    steps,
    minuteCount: Math.ceil(sumNumbers(steps.map(estimateSeconds)) / 60),
    deferredSteps,
    catchUpCause: findCatchUpCause(input, remainingDayCount, isBehind),
    fullBankDailyCount: calculateFullBankDailyCount(input, remainingDayCount),
  };
}

function selectSteps(
  input: PlanInput,
  remainingDayCount: number | null,
): Pick<DailyPlan, 'steps' | 'deferredSteps'> & { isBehind: boolean } {
  const { snapshot, examResults } = input;
  const paper = schedulePapers(input).find(({ day }) => day === snapshot.today);
  const sitting = findLatestSitting(examResults);
  const satPaperId = sitting?.day === snapshot.today ? sitting.paperId : null;

  const { answeredCount, dueCount, weakCount } = countSeenQuestions(snapshot, satPaperId);
  const pace = calculateNewQuestionPace(snapshot.bank.questions, snapshot, remainingDayCount);
  const newCount = Math.max(0, pace.dailyCount - pace.seenTodayCount);
  const pendingCounts = { review: dueCount, weak: weakCount, new: newCount };
  const totalCount = answeredCount + dueCount + weakCount + newCount;
  const isOverloaded = totalCount > MAX_QUESTION_COUNT;
  const isBehind =
    isOverloaded ||
    (paper?.isOverdue === true && totalCount > PAPER_DAY_LIMIT && isAfterLapse(input));
  const isPaperDay = satPaperId !== null || (paper && !(paper.isOverdue && isBehind));

  let counts = pendingCounts;
  if (isPaperDay) {
    counts = limitCounts(pendingCounts, PAPER_DAY_LIMIT - answeredCount, 0);
  } else if (isOverloaded) {
    // Before an exam, a backlog of reviews must not keep whole chapters unseen.
    const targetCount = remainingDayCount ? Math.min(pace.dailyCount, MAX_REGULAR_DAILY_COUNT) : 0;
    const reservedNewCount =
      Math.ceil(targetCount / REVIEW_SET_SIZE) * REVIEW_SET_SIZE - pace.seenTodayCount;
    counts = limitCounts(pendingCounts, OVERLOADED_DAY_LIMIT - answeredCount, reservedNewCount);
  }

  const steps = listQuestionSteps((type) => counts[type]);
  const deferredSteps = listQuestionSteps((type) => pendingCounts[type] - counts[type]);
  if (paper) {
    const paperStep: PlanStep = { type: 'paper', paperId: paper.paperId };
    if (!paper.isOverdue) steps.unshift(paperStep);
    else if (isBehind) deferredSteps.push(paperStep);
    else steps.push(paperStep);
  }
  return { steps, deferredSteps, isBehind };
}

function isAfterLapse({ snapshot, answerCountsByDay }: PlanInput): boolean {
  const previousDays = Array.from({ length: LAPSE_DAY_COUNT }, (_, dayIndex) =>
    addLocalDays(snapshot.today, -1 - dayIndex),
  );
  return !previousDays.some((day) => answerCountsByDay.has(day));
}

/** Counts each question once: as due, else as answered today, else as weak. */
function countSeenQuestions(
  snapshot: StudySnapshot,
  excludedPaperId: PaperId | null,
): Record<'answeredCount' | 'dueCount' | 'weakCount', number> {
  const { bank, reviewStates, histories, today } = snapshot;
  const counts = { answeredCount: 0, dueCount: 0, weakCount: 0 };
  for (const { id, paperId } of getReviewableQuestions(bank)) {
    const state = reviewStates.get(id);
    if (state && isDue(state, today)) {
      counts.dueCount += 1;
    } else if (histories.get(id)?.lastAnsweredDay === today) {
      if (paperId !== excludedPaperId) counts.answeredCount += 1;
    } else if (state && getMasteryStatus(id, snapshot) === 'weak') {
      counts.weakCount += 1;
    }
  }
  return counts;
}

/** Fills `limit` in step order, after setting aside up to `reservedNewCount` for new questions. */
function limitCounts(counts: StepCounts, limit: number, reservedNewCount: number): StepCounts {
  const capacity = Math.max(0, limit);
  const seenCapacity = capacity - Math.max(0, Math.min(reservedNewCount, capacity));
  const review = Math.min(counts.review, seenCapacity);
  const weak = Math.min(counts.weak, seenCapacity - review);
  return { review, weak, new: Math.min(counts.new, capacity - review - weak) };
}

function listQuestionSteps(getQuestionCount: (type: QuestionStepType) => number): PlanStep[] {
  return QUESTION_STEP_TYPES.map((type) => ({
    type,
    questionCount: getQuestionCount(type),
  })).filter(({ questionCount }) => questionCount > 0);
}

function estimateSeconds(step: PlanStep): number {
  return step.type === 'paper'
    ? EXAM_FORMATS.full.minuteCount * 60
    : step.questionCount * SECONDS_PER_QUESTION;
}

function findCatchUpCause(
  input: PlanInput,
  remainingDayCount: number | null,
  isBehind: boolean,
): DailyPlan['catchUpCause'] {
  if (getFirstStudyDay(input.snapshot) < input.snapshot.today) {
    return isBehind && isAfterLapse(input) ? 'lapse' : null;
  }
  return remainingDayCount !== null && remainingDayCount <= FINAL_DAY_COUNT ? 'lateStart' : null;
}

function calculateFullBankDailyCount(
  { snapshot, fullBank, unlockAll }: PlanInput,
  remainingDayCount: number | null,
): number | null {
  if (unlockAll || remainingDayCount === null) return null;
  const hasLockedUnseenQuestion = fullBank.questions.some(
    ({ id }) => !snapshot.bank.questionsById.has(id) && !snapshot.reviewStates.has(id),
  );
  if (!hasLockedUnseenQuestion) return null;
  const pace = calculateNewQuestionPace(fullBank.questions, snapshot, remainingDayCount);
  return pace.requiredDailyCount;
}
