import type { ReactElement } from 'react';

import { LessonArt } from './LessonArt';
import { calculateReadingMinutes, type Lesson } from '../../utils/content/lesson';
import type { Language } from '../../utils/language';
import { TitleBanner } from '../chapter/TitleBanner';
import { useTranslation } from '../translation';

type LessonBannerProps = { lesson: Lesson; language: Language };

export function LessonBanner({ lesson, language }: LessonBannerProps): ReactElement {
  const { t } = useTranslation();
  const { chapterId } = lesson.topic;
  return (
    <TitleBanner
      chapterId={chapterId}
      caption={t('lesson.bannerCaption', {
        chapterId,
        count: calculateReadingMinutes(lesson, language),
      })}
      title={lesson.title[language]}
      renderArt={(size) => <LessonArt lesson={lesson} size={size} />}
    />
  );
}
