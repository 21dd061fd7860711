import type { ReactElement } from 'react';

import { ForecastCard } from './ForecastCard';
import { MockScores } from './MockScores';
import { ReadinessCard } from './ReadinessCard';
import { StudyCalendarCard } from './StudyCalendarCard';
import { WeakestTopics } from './WeakestTopics';
import { RowCard } from '../../components/primitives/Card';
import { Screen } from '../../components/primitives/Screen';
import { useTranslation } from '../../components/translation';
import { useStudySnapshot } from '../../state/hooks';
import { ExamDateRow } from '../shared/ExamDateRow';
import { ScreenHeader } from '../shared/ScreenHeader';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const snapshot = useStudySnapshot();
  return (
    <Screen header={<ScreenHeader title={t('progress.title')} />}>
      <ReadinessCard snapshot={snapshot} />
      <RowCard>
        <ExamDateRow />
      </RowCard>
      <ForecastCard snapshot={snapshot} />
      <StudyCalendarCard today={snapshot.today} />
      <WeakestTopics snapshot={snapshot} />
      <MockScores />
    </Screen>
  );
}
