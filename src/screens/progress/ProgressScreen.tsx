import type { ReactElement } from 'react';

import { ChapterMastery } from './ChapterMastery';
import { ForecastCard } from './ForecastCard';
import { MockScores } from './MockScores';
import { PaperScoreCard } from './PaperScoreCard';
import { StudyCalendarCard } from './StudyCalendarCard';
import { WeakestTopics } from './WeakestTopics';
import { RowCard } from '../../components/primitives/Card';
import { Screen } from '../../components/primitives/Screen';
import { SectionHeader } from '../../components/primitives/SectionHeader';
import { useTranslation } from '../../components/translation';
import { useStudySnapshot } from '../../state/hooks';
import { ExamDateRow } from '../shared/ExamDateRow';
import { ScreenHeader } from '../shared/ScreenHeader';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const snapshot = useStudySnapshot();
  return (
    <Screen header={<ScreenHeader title={t('progress.title')} />}>
      <PaperScoreCard />
      <ChapterMastery snapshot={snapshot} />
      <WeakestTopics snapshot={snapshot} />
      <MockScores />
      <SectionHeader title={t('progress.schedule')} />
      <RowCard>
        <ExamDateRow />
      </RowCard>
      <ForecastCard snapshot={snapshot} />
      <StudyCalendarCard today={snapshot.today} />
    </Screen>
  );
}
