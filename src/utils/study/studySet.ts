import type { StreakMilestone } from './milestones';
import type { StudySource } from './studySource';
import type { Bank, Question } from '../content/bank';

export type SetAnswer = {
  questionId: string;
  /** Null for "I don't know". */
  chosenIndex: number | null;
  isCorrect: boolean;
  /** The question was unseen before this answer. */
  isFirstAttempt: boolean;
  /** The milestones that this answer reached. An exam can change the progress before Result shows. */
  finishedChapterId?: number;
  streakMilestone?: StreakMilestone;
};

export type StudySet = {
  source: StudySource;
  /** The set repeats the misses of an earlier set or exam. */
  isRetry: boolean;
  questionIds: string[];
  /** Follows the queue, so its length is the index of the next unanswered question. */
  answers: SetAnswer[];
  /** True from an answer until the next question or Result is shown. */
  isFeedbackOpen: boolean;
  /** The bank indexes of the current question's choices, in display order. */
  choiceOrder: number[];
};

export type SetRequest = {
  source: StudySource;
  /** Replaces the questions that `source` would draw. */
  retryIds?: string[];
  /** Shortens the set that `source` would draw. */
  maxQuestionCount?: number;
};

/** The questions missed on the first pass. A repeat at the end of the set does not count. */
export function getMissedIds({ questionIds, answers }: StudySet): string[] {
  return answers
    .slice(0, questionIds.length)
    .filter((answer) => !answer.isCorrect)
    .map((answer) => answer.questionId);
}

/** The first pass, followed by each missed question once. */
export function getQueue(studySet: StudySet): string[] {
  return [...studySet.questionIds, ...getMissedIds(studySet)];
}

export function findQueuedQuestion(
  studySet: StudySet,
  queueIndex: number,
  bank: Bank,
): Question | undefined {
  const questionId = getQueue(studySet)[queueIndex];
  return questionId === undefined ? undefined : bank.questionsById.get(questionId);
}

export function findSetChapterId({ source }: StudySet): number | undefined {
  return 'chapterId' in source ? source.chapterId : undefined;
}

/** The queue index of the question on screen. A finished set stays on its last question. */
export function getCurrentIndex(studySet: StudySet): number {
  const isAnswered = studySet.isFeedbackOpen || isQueueAnswered(studySet);
  return studySet.answers.length - (isAnswered ? 1 : 0);
}

export function isQueueAnswered(studySet: StudySet): boolean {
  return studySet.answers.length >= getQueue(studySet).length;
}

export function isSetFinished(studySet: StudySet): boolean {
  return isQueueAnswered(studySet) && !studySet.isFeedbackOpen;
}

/** Whether `request` comes from the button that started `studySet`. */
export function isStartedBy(studySet: StudySet, { source, retryIds }: SetRequest): boolean {
  const serializeSource = (value: StudySource): string =>
    JSON.stringify(value, Object.keys(value).sort());
  if (serializeSource(source) !== serializeSource(studySet.source)) return false;
  return studySet.isRetry ? retryIds?.join() === studySet.questionIds.join() : !retryIds;
}

export function appendAnswer(studySet: StudySet, answer: SetAnswer): StudySet {
  return { ...studySet, answers: [...studySet.answers, answer], isFeedbackOpen: true };
}

/** A set stored by an earlier release can name a question that `bank` no longer has. */
export function restrictSetToBank(studySet: StudySet, { questionsById }: Bank): StudySet {
  const answers = studySet.answers.filter(({ questionId }) => questionsById.has(questionId));
  return {
    ...studySet,
    questionIds: studySet.questionIds.filter((questionId) => questionsById.has(questionId)),
    answers,
    isFeedbackOpen: studySet.isFeedbackOpen && answers.at(-1) === studySet.answers.at(-1),
  };
}
