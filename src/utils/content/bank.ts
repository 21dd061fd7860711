import type { Language, LocalizedText } from '../language';
import { shuffleArray, type RandomSource } from '../random';

export const CHOICE_INDEXES: readonly number[] = [0, 1, 2, 3];

export type Term = { id: string; text: string; kana: string; romaji: string };

export type Topic = { id: string; chapterId: number; title: LocalizedText };

export type Chapter = { id: number; title: LocalizedText; topics: Topic[]; free: boolean };

export type QuestionText = {
  stem: string;
  choices: string[];
  explanation: string;
  /** One note per choice, null at `correctIndex`. */
  choiceNotes: (string | null)[];
};

export type Question = Record<Language, QuestionText> & {
  id: string;
  chapter: number;
  topic: Topic;
  correctIndex: number;
  terms: Term[];
  sourceUrls: string[];
};

/** The chapters and the valid questions, in study order. */
export type Bank = {
  chapters: Chapter[];
  questions: Question[];
  questionsById: ReadonlyMap<string, Question>;
};

export function createBank(chapters: Chapter[], questions: Question[]): Bank {
  return { chapters, questions, questionsById: indexById(questions) };
}

export function indexById<Entry extends { id: string }>(
  entries: readonly Entry[],
): Map<string, Entry> {
  return new Map(entries.map((entry) => [entry.id, entry]));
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

export function getTopicQuestions(bank: Bank, topicId: string): Question[] {
  return bank.questions.filter((question) => question.topic.id === topicId);
}

/** Skips each id that `bank` lacks. */
export function findQuestions(bank: Bank, questionIds: readonly string[]): Question[] {
  return questionIds.flatMap((questionId) => bank.questionsById.get(questionId) ?? []);
}

/** Returns the bank's choice indexes in the order of one presentation. */
export function shuffleChoiceIndexes(random: RandomSource): number[] {
  return shuffleArray(CHOICE_INDEXES, random);
}

export function getChoiceText({ choices }: QuestionText, choiceIndex: number): string {
  const text = choices[choiceIndex];
  if (text === undefined) throw new RangeError(`choiceIndex must be 0-3, received ${choiceIndex}`);
  return text;
}
