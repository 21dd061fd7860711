import { getTopicQuestions, type Topic } from '../content/bank';
import type { Lesson } from '../content/lesson';
import { recommendLessons } from '../study/lessonRecommendations';
import { getMasteryStatus } from '../study/mastery';
import type { StudySnapshot } from '../study/studySource';

const WEAKEST_TOPIC_COUNT = 3;

export type WeakTopic = {
  topic: Topic;
  weakCount: number;
  totalCount: number;
  /** Teaches the most of the topic's weak questions. */
  lesson: Lesson | undefined;
};

/** Orders by the share of practice questions that are weak. A topic with none is not listed. */
export function findWeakestTopics(snapshot: StudySnapshot): WeakTopic[] {
  const { bank } = snapshot;
  return bank.chapters
    .flatMap((chapter) => chapter.topics)
    .map((topic) => {
      const questions = getTopicQuestions(bank, topic.id);
      const weakQuestions = questions.filter(({ id }) => getMasteryStatus(id, snapshot) === 'weak');
      return {
        topic,
        weakQuestions,
        weakCount: weakQuestions.length,
        totalCount: questions.length,
      };
    })
    .filter(({ weakCount }) => weakCount > 0)
    .sort(
      (first, second) => second.weakCount / second.totalCount - first.weakCount / first.totalCount,
    )
    .slice(0, WEAKEST_TOPIC_COUNT)
    .map(({ weakQuestions, ...entry }) => ({
      ...entry,
      lesson: recommendLessons(weakQuestions, bank)[0]?.lesson,
    }));
}
