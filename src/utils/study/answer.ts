import { CHOICE_INDEXES, type Question } from '../content/bank';
import { getLocalDay, type LocalDay } from '../localDay';

export type AnswerMode = 'chapter' | 'review' | 'random' | 'bookmarks' | 'exam' | 'weak_questions';

/** One row of the answer log. */
export type Answer = {
  questionId: string;
  /** The index in the bank, not the shuffled position on screen. Null for "I don't know". */
  chosenIndex: number | null;
  correct: boolean;
  answeredAt: string;
  localDay: LocalDay;
  mode: AnswerMode;
};

/** A null `choiceIndex` is a blank, which is wrong. */
export function isCorrectChoice(question: Question, choiceIndex: number | null): boolean {
  return choiceIndex === question.correctIndex;
}

export function createAnswer(
  question: Question,
  chosenIndex: number | null,
  mode: AnswerMode,
  now: Date,
): Answer {
  if (chosenIndex !== null && !CHOICE_INDEXES.includes(chosenIndex)) {
    throw new RangeError(`chosenIndex must be 0-3, received ${chosenIndex}`);
  }
  return {
    questionId: question.id,
    chosenIndex,
    correct: isCorrectChoice(question, chosenIndex),
    answeredAt: now.toISOString(),
    localDay: getLocalDay(now),
    mode,
  };
}
