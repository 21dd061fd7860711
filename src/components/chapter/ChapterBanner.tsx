import type { ReactElement } from 'react';

import { TitleBanner } from './TitleBanner';
import type { Chapter } from '../../utils/content/bank';
import { ChapterArt } from '../illustrations/ChapterArt';
import { useTranslation } from '../translation';

export function ChapterBanner({ chapter }: { chapter: Chapter }): ReactElement {
  const { t, language } = useTranslation();
  return (
    <TitleBanner
      chapterId={chapter.id}
      caption={t('chapter.number', { chapterId: chapter.id })}
      title={chapter.title[language]}
      renderArt={(size) => <ChapterArt chapterId={chapter.id} size={size} />}
    />
  );
}
