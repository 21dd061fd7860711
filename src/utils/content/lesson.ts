import type { Topic } from './bank';
import { listBlockTexts, type Block } from './block';
import type { LocalizedText } from '../language';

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
