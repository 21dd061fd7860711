import type { ReactElement } from 'react';

import { useContentLanguage } from '../../components/contentLanguage';
import { LessonRow } from '../../components/lesson/LessonRow';
import { RowCard } from '../../components/primitives/Card';
import { useTranslation } from '../../components/translation';
import { useSettings, useStudySnapshot } from '../../state/hooks';
import { useScreenStore, useStores } from '../../state/storesContext';
import { getTopicQuestions, type Question } from '../../utils/content/bank';
import { calculateReadingMinutes } from '../../utils/content/lesson';
import { useLessonNavigation } from '../shared/useLessonNavigation';

/** Offers the lesson that teaches `question`, until a question of its topic has been answered. */
export function LessonOffer({ question }: { question: Question }): ReactElement | null {
  const { t } = useTranslation();
  const { explanationLanguage: language } = useContentLanguage();
  const { openLesson } = useLessonNavigation();
  const { bank, reviewStates } = useStudySnapshot();
  const { isFirstLessonOpened } = useSettings();
  const sourceType = useScreenStore(useStores().studySet, (state) => state.studySet?.source.type);
  const lesson = bank.sectionsById.get(question.sectionId)?.lesson;
  const isTopicStarted = getTopicQuestions(bank, question.topic.id).some(({ id }) =>
    reviewStates.has(id),
  );
  const isLessonOpened =
    sourceType === 'lesson' || (isFirstLessonOpened && lesson?.id === bank.lessons[0]?.id);
  if (!lesson || isTopicStarted || isLessonOpened) return null;
  return (
    <RowCard>
      <LessonRow
        lesson={lesson}
        title={t('lesson.offer')}
        caption={t('lesson.offerCaption', {
          title: lesson.title[language],
          count: calculateReadingMinutes(lesson, language),
        })}
        onPress={() => openLesson(lesson.id)}
      />
    </RowCard>
  );
}
