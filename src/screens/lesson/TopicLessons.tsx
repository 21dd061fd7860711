import type { ReactElement, ReactNode } from 'react';

import { LessonRow } from '../../components/lesson/LessonRow';
import { RowCard } from '../../components/primitives/Card';
import { useUnlockedBank } from '../../state/hooks';
import { getTopicLessons } from '../../utils/content/lesson';
import { useLessonNavigation } from '../shared/useLessonNavigation';

type TopicLessonsProps = {
  topicId: string;
  /** The card's first row. */
  children?: ReactNode;
};

export function TopicLessons({ topicId, children }: TopicLessonsProps): ReactElement {
  const { openLesson } = useLessonNavigation();
  const lessons = getTopicLessons(useUnlockedBank(), topicId);
  return (
    <RowCard>
      {children}
      {lessons.map((lesson) => (
        <LessonRow key={lesson.id} lesson={lesson} onPress={() => openLesson(lesson.id)} />
      ))}
    </RowCard>
  );
}
