import type { ReactElement } from 'react';

import { Button } from '../../components/primitives/Button';
import { useTranslation } from '../../components/translation';
import { useUnlockedBank } from '../../state/hooks';
import { getLessonQuestions, type Lesson } from '../../utils/content/lesson';
import { isQuizOpen, useStackNavigation } from '../navigation/routes';
import { openQuiz } from '../shared/openQuiz';
import { useStudyNavigation } from '../shared/useStudyNavigation';

/** The lesson's main button. */
export function LessonAction({ lesson }: { lesson: Lesson }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { startQuiz } = useStudyNavigation();
  const hasQuestions = getLessonQuestions(useUnlockedBank(), lesson.id).length > 0;
  const { chapterId, id: topicId } = lesson.topic;

  // A new set would replace the one that the Quiz under this screen is showing.
  if (isQuizOpen(navigation)) {
    return <Button label={t('lesson.backToQuiz')} onPress={() => openQuiz(navigation)} />;
  }
  return hasQuestions ? (
    <Button
      label={t('lesson.practice')}
      onPress={() => startQuiz({ type: 'lesson', chapterId, lessonId: lesson.id })}
    />
  ) : (
    <Button
      label={t('lesson.practiceTopic')}
      onPress={() => startQuiz({ type: 'topic', chapterId, topicId })}
    />
  );
}
