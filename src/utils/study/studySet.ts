import type { StudySource } from './studySource';
import type { Bank, Question } from '../content/bank';

export type SetAnswer = {
  questionId: string;
  chosenIndex: number;
  isCorrect: boolean;
  /** The question was unseen before this answer. */
  isFirstAttempt: boolean;
};

/** `answers` follows the queue, so `answers.length` is the index of the next question. */
export type StudySet = { source: StudySource; questionIds: string[]; answers: SetAnswer[] };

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

export function isSetFinished(studySet: StudySet): boolean {
  return studySet.answers.length >= getQueue(studySet).length;
}

export function appendAnswer(studySet: StudySet, answer: SetAnswer): StudySet {
  return { ...studySet, answers: [...studySet.answers, answer] };
}

/** A set stored by an earlier release can name a question that `bank` no longer has. */
export function restrictSetToBank(studySet: StudySet, bank: Bank): StudySet {
  return {
    source: studySet.source,
    questionIds: studySet.questionIds.filter((questionId) => bank.questionsById.has(questionId)),
    answers: studySet.answers.filter(({ questionId }) => bank.questionsById.has(questionId)),
  };
}
