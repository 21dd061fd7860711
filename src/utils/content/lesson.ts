import type { Bank, Question, Topic } from './bank';
import { listBlockTexts, type Block } from './block';
import { stripMarkup } from './markup';
import type { Language, LocalizedText } from '../language';

/** The English rate is about 200 words a minute. */
const CHARACTERS_PER_MINUTE: Record<Language, number> = { en: 1150, ja: 500 };

export type Section = { id: string; title: LocalizedText; sourceUrls: string[]; blocks: Block[] };

export type Lesson = {
  id: string;
  topic: Topic;
  title: LocalizedText;
  /** SVG elements in a 96 × 96 view box. */
  drawing: string[];
  introduction: LocalizedText;
  sections: Section[];
};

/** A section with the lesson that holds it. */
export type LessonSection = { lesson: Lesson; section: Section };

export function indexSections(lessons: readonly Lesson[]): Map<string, LessonSection> {
  return new Map(
    lessons.flatMap((lesson) =>
      lesson.sections.map((section) => [section.id, { lesson, section }] as const),
    ),
  );
}

/** Returns every text under the lesson's title, in reading order. */
export function listLessonTexts({ introduction, sections }: Lesson): LocalizedText[] {
  return [
    introduction,
    ...sections.flatMap(({ title, blocks }) => [title, ...blocks.flatMap(listBlockTexts)]),
  ];
}

export function findLesson(bank: Bank, lessonId: string): Lesson | undefined {
  return bank.lessons.find((lesson) => lesson.id === lessonId);
}

export function calculateReadingMinutes(lesson: Lesson, language: Language): number {
  return calculateTextMinutes(listLessonTexts(lesson), language);
}

export function calculateTextMinutes(texts: readonly LocalizedText[], language: Language): number {
  const markup = texts.map((text) => text[language]).join('');
  return Math.ceil(stripMarkup(markup).length / CHARACTERS_PER_MINUTE[language]);
}

/** Follows the study order across chapters. */
export function findNextLesson({ lessons }: Bank, lessonId: string): Lesson | undefined {
  return lessons[lessons.findIndex((lesson) => lesson.id === lessonId) + 1];
}

export function getTopicLessons(bank: Bank, topicId: string): Lesson[] {
  return bank.lessons.filter((lesson) => lesson.topic.id === topicId);
}

/** Returns the practice questions that the lesson's sections teach. */
export function getLessonQuestions(bank: Bank, lessonId: string): Question[] {
  return bank.questions.filter(
    ({ sectionId }) => bank.sectionsById.get(sectionId)?.lesson.id === lessonId,
  );
}
