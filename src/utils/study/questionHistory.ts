import type { LocalDay } from '../localDay';

/** A missed question stays weak until it is answered correctly on this many later days. */
export const REQUIRED_CORRECT_DAY_COUNT = 2;

/** Derived from the answer log, never stored. */
export type QuestionHistory = {
  questionId: string;
  lastAnsweredDay: LocalDay;
  isLastAnswerCorrect: boolean;
  /** 1 plus the days from the first answer to the last. */
  studiedDayCount: number;
  /** The correct days that the last miss still requires. 0 if there was no miss. */
  remainingCorrectDayCount: number;
};

/** Keyed by question id. A question with no entry was never answered. */
export type QuestionHistories = ReadonlyMap<string, QuestionHistory>;
