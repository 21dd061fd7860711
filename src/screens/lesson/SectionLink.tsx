import type { ReactElement } from 'react';

import { useContentLanguage } from '../../components/contentLanguage';
import { LessonRow } from '../../components/lesson/LessonRow';
import { RowCard } from '../../components/primitives/Card';
import { useTranslation } from '../../components/translation';
import { useUnlockedBank } from '../../state/hooks';
import type { Question } from '../../utils/content/bank';
import { useLessonNavigation } from '../shared/useLessonNavigation';

/** Opens the lesson at the section that teaches `question`. */
export function SectionLink({ question }: { question: Question }): ReactElement | null {
  const { t } = useTranslation();
  const { explanationLanguage: language } = useContentLanguage();
  const { openLesson } = useLessonNavigation();
  const lessonSection = useUnlockedBank().sectionsById.get(question.sectionId);
  if (!lessonSection) return null;
  const { lesson, section } = lessonSection;
  return (
    <RowCard>
      <LessonRow
        lesson={lesson}
        title={section.title[language]}
        caption={t('lesson.titleCaption', { title: lesson.title[language] })}
        onPress={() => openLesson(lesson.id, section.id)}
      />
    </RowCard>
  );
}
