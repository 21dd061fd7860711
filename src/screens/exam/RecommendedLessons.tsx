import type { ReactElement } from 'react';

import { LessonRow } from '../../components/lesson/LessonRow';
import { RowCard } from '../../components/primitives/Card';
import { SectionHeader } from '../../components/primitives/SectionHeader';
import { useTranslation } from '../../components/translation';
import { useUnlockedBank } from '../../state/hooks';
import type { Question } from '../../utils/content/bank';
import { recommendLessons } from '../../utils/study/lessonRecommendations';
import { useLessonNavigation } from '../shared/useLessonNavigation';

export function RecommendedLessons({ misses }: { misses: Question[] }): ReactElement | null {
  const { t } = useTranslation();
  const { openLesson } = useLessonNavigation();
  const recommendations = recommendLessons(misses, useUnlockedBank());
  if (recommendations.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('exam.lessons')} />
      <RowCard>
        {recommendations.map(({ lesson, missedCount }) => (
          <LessonRow
            key={lesson.id}
            lesson={lesson}
            caption={t('exam.lessonMisses', { count: missedCount })}
            onPress={() => openLesson(lesson.id)}
          />
        ))}
      </RowCard>
    </>
  );
}
