import { getWeakIds, type StudySnapshot } from './studySource';
import { findQuestions, type Bank, type Question } from '../content/bank';
import { calculateTextMinutes, type Lesson } from '../content/lesson';
import type { Language, LocalizedText } from '../language';

export const REVIEW_SHEET_TYPES = ['weak', 'bookmarks', 'keyPoints'] as const;

/** An allowance for reading a stem and its answer. */
const SECONDS_PER_ANSWER = 15;

export type ReviewSheetType = (typeof REVIEW_SHEET_TYPES)[number];

export type SheetEntry =
  | { type: 'question'; id: string; question: Question }
  | { type: 'keyPoint'; id: string; text: LocalizedText };

export type SheetGroup = { id: string; title: LocalizedText; entries: SheetEntry[] };

/** Returns the first type that has something to show. */
export function chooseSheetType(
  snapshot: StudySnapshot,
  bookmarkedIds: readonly string[],
): ReviewSheetType {
  if (getWeakIds(snapshot).length > 0) return 'weak';
  return findQuestions(snapshot.bank, bookmarkedIds).length > 0 ? 'bookmarks' : 'keyPoints';
}

/** One group a chapter, in study order. A chapter's questions keep their order. */
export function groupQuestions(questions: readonly Question[], bank: Bank): SheetGroup[] {
  return bank.chapters
    .map(({ id, title }): SheetGroup => ({
      id: `chapter-${id}`,
      title,
      entries: questions
        .filter((question) => question.chapter === id)
        .map((question) => ({ type: 'question', id: question.id, question })),
    }))
    .filter(hasEntries);
}

/** One group a lesson, in study order. */
export function groupKeyPoints(lessons: readonly Lesson[]): SheetGroup[] {
  return lessons
    .map(({ id, title, sections }): SheetGroup => ({
      id,
      title,
      entries: sections
        .flatMap(({ blocks }) => blocks)
        .flatMap((block) => (block.type === 'keyPoints' ? block.points : []))
        .map((text, pointIndex) => ({ type: 'keyPoint', id: `${id}/${pointIndex}`, text })),
    }))
    .filter(hasEntries);
}

export function estimateSheetMinutes(entries: readonly SheetEntry[], language: Language): number {
  const texts = entries.flatMap((entry) => (entry.type === 'keyPoint' ? entry.text : []));
  const answerSeconds = (entries.length - texts.length) * SECONDS_PER_ANSWER;
  return Math.ceil(answerSeconds / 60) + calculateTextMinutes(texts, language);
}

function hasEntries({ entries }: SheetGroup): boolean {
  return entries.length > 0;
}
