import type { Bank, Question } from '../content/bank';
import type { Lesson } from '../content/lesson';

const RECOMMENDED_LESSON_COUNT = 3;

type LessonRecommendation = { lesson: Lesson; missedCount: number };

/** Returns the lessons that teach the most of `missedQuestions`. A tie goes to the weaker chapter. */
export function recommendLessons(
  missedQuestions: readonly Question[],
  bank: Bank,
): LessonRecommendation[] {
  const missedLessons = missedQuestions.map(
    ({ sectionId }) => bank.sectionsById.get(sectionId)?.lesson,
  );
  const countChapterMisses = ({ topic }: Lesson): number =>
    missedQuestions.filter(({ chapter }) => chapter === topic.chapterId).length;
  return bank.lessons
    .map((lesson) => ({
      lesson,
      missedCount: missedLessons.filter((other) => other === lesson).length,
    }))
    .filter(({ missedCount }) => missedCount > 0)
    .sort(
      (first, second) =>
        second.missedCount - first.missedCount ||
        countChapterMisses(second.lesson) - countChapterMisses(first.lesson),
    )
    .slice(0, RECOMMENDED_LESSON_COUNT);
}
