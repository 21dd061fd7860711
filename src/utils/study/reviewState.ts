import type { Answer } from './answer';
import type { Bank, Question } from '../content/bank';
import { addLocalDays, type LocalDay } from '../localDay';
import { calculateSchedule, INITIAL_SCHEDULE, type ReviewSchedule } from '../sm2';

export type ReviewState = ReviewSchedule & {
  questionId: string;
  dueDate: LocalDay;
  lastAnsweredAt: string;
  timesCorrect: number;
  timesWrong: number;
  isFirstAttemptCorrect: boolean;
  firstAnsweredDay: LocalDay;
};

/** Keyed by question id. A question with no entry is unseen. */
export type ReviewStates = ReadonlyMap<string, ReviewState>;

export type QuestionCounts = { totalCount: number; seenCount: number; dueCount: number };

/** Only the first answer to a question on a local day is graded; a repeat updates the counters. */
export function calculateReviewState(
  previousState: ReviewState | undefined,
  answer: Answer,
  isFirstAnswerOfDay: boolean,
): ReviewState {
  const counters = {
    lastAnsweredAt: answer.answeredAt,
    timesCorrect: (previousState?.timesCorrect ?? 0) + (answer.correct ? 1 : 0),
    timesWrong: (previousState?.timesWrong ?? 0) + (answer.correct ? 0 : 1),
  };
  if (previousState && !isFirstAnswerOfDay) {
    return { ...previousState, ...counters };
  }
  const schedule = calculateSchedule(previousState ?? INITIAL_SCHEDULE, answer.correct);
  return {
    questionId: answer.questionId,
    ...schedule,
    dueDate: addLocalDays(answer.localDay, schedule.intervalDays),
    ...counters,
    isFirstAttemptCorrect: previousState?.isFirstAttemptCorrect ?? answer.correct,
    firstAnsweredDay: previousState?.firstAnsweredDay ?? answer.localDay,
  };
}

/** A paper question joins the reviews only by being missed. */
export function shouldCreateReviewState(answer: Answer, bank: Bank): boolean {
  return !answer.correct || !bank.questionsById.get(answer.questionId)?.paperId;
}

/**
 * True if the question was answered again while `answer` waited in an unsubmitted exam. A
 * `lastAnsweredAt` after `now` comes from a wrong clock, and supersedes nothing.
 */
export function isSuperseded(answer: Answer, state: ReviewState, now: Date): boolean {
  const lastAnsweredMs = Date.parse(state.lastAnsweredAt);
  return Date.parse(answer.answeredAt) < lastAnsweredMs && lastAnsweredMs <= now.getTime();
}

/** Keeps the schedule and `lastAnsweredAt`, which belong to the later answer. */
export function countSupersededAnswer(state: ReviewState, answer: Answer): ReviewState {
  const countedState = {
    ...calculateReviewState(state, answer, false),
    lastAnsweredAt: state.lastAnsweredAt,
  };
  return answer.localDay < state.firstAnsweredDay
    ? { ...countedState, firstAnsweredDay: answer.localDay, isFirstAttemptCorrect: answer.correct }
    : countedState;
}

/** Returns the states of the seen questions among `questions`, in the same order. */
export function findReviewStates(
  questions: readonly Question[],
  reviewStates: ReviewStates,
): ReviewState[] {
  return questions
    .map((question) => reviewStates.get(question.id))
    .filter((state) => state !== undefined);
}

export function isDue(state: ReviewState, localDay: LocalDay): boolean {
  return state.dueDate <= localDay;
}

export function getDueCount(states: readonly ReviewState[], localDay: LocalDay): number {
  return states.filter((state) => isDue(state, localDay)).length;
}

/** A paper question counts toward `dueCount` only. */
export function countQuestions(
  questions: readonly Question[],
  reviewStates: ReviewStates,
  localDay: LocalDay,
): QuestionCounts {
  const practiceQuestions = questions.filter((question) => !question.paperId);
  return {
    totalCount: practiceQuestions.length,
    seenCount: findReviewStates(practiceQuestions, reviewStates).length,
    dueCount: getDueCount(findReviewStates(questions, reviewStates), localDay),
  };
}

export function findEarliestDueDate(states: readonly ReviewState[]): LocalDay | undefined {
  return states.map((state) => state.dueDate).sort()[0];
}
