import { shuffleArray, type RandomSource } from './random';

export const CHOICE_INDEXES: readonly number[] = [0, 1, 2, 3];

export type Term = { text: string; kana: string; romaji: string };

export type Question = {
  id: string;
  chapter: number;
  /** The id of a topic of the chapter. */
  topic: string;
  topicTitle: string;
  stem: string;
  choices: string[];
  correctIndex: number;
  explanation: string;
  /** One note per choice, null at `correctIndex`. */
  choiceNotes: (string | null)[];
  terms: Term[];
};

/** `id` is the English title, and is the same in every language. */
export type Topic = { id: string; chapterId: number; title: string };

export type Chapter = { id: number; title: string; topics: Topic[]; free: boolean };

/** The chapters and the valid questions in one language, in study order. */
export type Bank = {
  chapters: Chapter[];
  questions: Question[];
  questionsById: ReadonlyMap<string, Question>;
};

export function createBank(chapters: Chapter[], questions: Question[]): Bank {
  const questionsById = new Map(questions.map((question) => [question.id, question]));
  return { chapters, questions, questionsById };
}

/** Sets, lists and due counts are all built from the returned bank. */
export function getUnlockedBank(bank: Bank, unlockAll: boolean): Bank {
  if (unlockAll) return bank;
  const freeChapters = bank.chapters.filter((chapter) => chapter.free);
  const freeQuestions = freeChapters.flatMap((chapter) => getChapterQuestions(bank, chapter.id));
  return createBank(freeChapters, freeQuestions);
}

export function findChapter(bank: Bank, chapterId: number): Chapter | undefined {
  return bank.chapters.find((chapter) => chapter.id === chapterId);
}

export function getChapterQuestions(bank: Bank, chapterId: number): Question[] {
  return bank.questions.filter((question) => question.chapter === chapterId);
}

export function getTopicQuestions(bank: Bank, chapterId: number, topicId: string): Question[] {
  return getChapterQuestions(bank, chapterId).filter((question) => question.topic === topicId);
}

/** Skips each id that `bank` lacks. */
export function findQuestions(bank: Bank, questionIds: readonly string[]): Question[] {
  return questionIds.flatMap((questionId) => bank.questionsById.get(questionId) ?? []);
}

/** Returns the bank's choice indexes in the order of one presentation. */
export function shuffleChoiceIndexes(random: RandomSource): number[] {
  return shuffleArray(CHOICE_INDEXES, random);
}

export function getChoiceText(question: Question, choiceIndex: number): string {
  const text = question.choices[choiceIndex];
  if (text === undefined) throw new RangeError(`choiceIndex must be 0-3, received ${choiceIndex}`);
  return text;
}
