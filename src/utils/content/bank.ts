import { indexSections, listLessonTexts, type Lesson, type LessonSection } from './lesson';
import { listLinkedTermIds } from './markup';
import type { Term } from './term';
import type { Language, LocalizedText } from '../language';
import { shuffleArray, type RandomSource } from '../random';

export const CHOICE_INDEXES: readonly number[] = [0, 1, 2, 3];

export const PAPER_IDS = [1, 2, 3] as const;

export type PaperId = (typeof PAPER_IDS)[number];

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
  /** The lesson section that teaches the answer. */
  sectionId: string;
  correctIndex: number;
  terms: Term[];
  sourceUrls: string[];
  /** Absent from a practice question. */
  paperId?: PaperId;
};

/** The valid content, in study order. */
export type Bank = {
  chapters: Chapter[];
  /** The practice questions. */
  questions: Question[];
  /** In the bank that screens and sets read, only those of submitted papers. */
  paperQuestions: Question[];
  /** Indexes both `questions` and `paperQuestions`. */
  questionsById: ReadonlyMap<string, Question>;
  lessons: Lesson[];
  sectionsById: ReadonlyMap<string, LessonSection>;
  terms: Term[];
  termsById: ReadonlyMap<string, Term>;
};

export function createBank(
  entries: Pick<Bank, 'chapters' | 'questions' | 'paperQuestions' | 'lessons' | 'terms'>,
): Bank {
  return {
    ...entries,
    questionsById: indexById([...entries.questions, ...entries.paperQuestions]),
    sectionsById: indexSections(entries.lessons),
    termsById: indexById(entries.terms),
  };
}

export function indexById<Entry extends { id: string }>(
  entries: readonly Entry[],
): Map<string, Entry> {
  return new Map(entries.map((entry) => [entry.id, entry]));
}

/** Returns the free chapters, with each glossary entry that their lessons or questions use. */
export function createFreeBank(bank: Bank): Bank {
  const chapters = bank.chapters.filter((chapter) => chapter.free);
  const questions = chapters.flatMap((chapter) => getChapterQuestions(bank, chapter.id));
  const lessons = chapters.flatMap((chapter) => getChapterLessons(bank, chapter.id));
  const sectionsById = indexSections(lessons);
  const usedTermIds = new Set([
    ...questions.flatMap(({ terms }) => terms.map((term) => term.id)),
    ...lessons.flatMap(listLessonTexts).flatMap(({ en, ja }) => listLinkedTermIds(en + ja)),
  ]);
  const terms = bank.terms.filter(
    (term) => usedTermIds.has(term.id) || sectionsById.has(term.sectionId),
  );
  return createBank({ chapters, questions, paperQuestions: [], lessons, terms });
}

/** Returns `bank` without the questions of the papers that `paperIds` lacks. */
export function restrictBankToPapers(bank: Bank, paperIds: readonly PaperId[]): Bank {
  const paperQuestions = paperIds.flatMap((paperId) => getPaperQuestions(bank, paperId));
  return createBank({ ...bank, paperQuestions });
}

export function findChapter(bank: Bank, chapterId: number): Chapter | undefined {
  return bank.chapters.find((chapter) => chapter.id === chapterId);
}

export function getChapterQuestions(bank: Bank, chapterId: number): Question[] {
  return bank.questions.filter((question) => question.chapter === chapterId);
}

export function getPaperQuestions(bank: Bank, paperId: PaperId): Question[] {
  return bank.paperQuestions.filter((question) => question.paperId === paperId);
}

/** Returns the questions that can be due or weak: practice questions, then paper questions. */
export function getReviewableQuestions(bank: Bank, chapterId?: number): Question[] {
  const questions = [...bank.questions, ...bank.paperQuestions];
  return chapterId ? questions.filter((question) => question.chapter === chapterId) : questions;
}

export function getChapterLessons(bank: Bank, chapterId: number): Lesson[] {
  return bank.lessons.filter((lesson) => lesson.topic.chapterId === chapterId);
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
