import type { ReactElement } from 'react';

import { TitleBanner } from './TitleBanner';
import type { Chapter } from '../../utils/content/bank';
import type { MasteryCounts } from '../../utils/study/mastery';
import { ChapterArt } from '../illustrations/ChapterArt';
import { MasteryBar } from '../mastery/MasteryBar';
import { MasteryLegend } from '../mastery/MasteryLegend';
import { useTranslation } from '../translation';

type ChapterBannerProps = { chapter: Chapter; lessonCount: number; counts: MasteryCounts };

export function ChapterBanner({ chapter, lessonCount, counts }: ChapterBannerProps): ReactElement {
  const { t, language } = useTranslation();
  return (
    <TitleBanner
      chapterId={chapter.id}
      caption={t('chapter.summary', { lessonCount, totalCount: counts.totalCount })}
      title={chapter.title[language]}
      renderArt={(size) => <ChapterArt chapterId={chapter.id} size={size} />}
    >
      <MasteryBar counts={counts} height={10} />
      <MasteryLegend counts={counts} />
    </TitleBanner>
  );
}
