import type { ReactElement } from 'react';

import { ForecastCard } from './ForecastCard';
import { MockScores } from './MockScores';
import { ReadinessCard } from './ReadinessCard';
import { StudyCalendarCard } from './StudyCalendarCard';
import { WeakestTopics } from './WeakestTopics';
import { RowCard } from '../../components/primitives/Card';
import { Deferred } from '../../components/primitives/Deferred';
import { Screen } from '../../components/primitives/Screen';
import { useTranslation } from '../../components/translation';
import { useStudySnapshot } from '../../state/hooks';
import { ExamDateRow } from '../shared/ExamDateRow';
import { ScreenHeader } from '../shared/ScreenHeader';

/** Mounts from the top in three renders, so that the screen's transition starts after the first. */
export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const snapshot = useStudySnapshot();
  return (
    <Screen header={<ScreenHeader title={t('progress.title')} />}>
      <ReadinessCard snapshot={snapshot} />
      <Deferred>
        <RowCard>
          <ExamDateRow />
        </RowCard>
        <ForecastCard snapshot={snapshot} />
        <Deferred>
          <StudyCalendarCard today={snapshot.today} />
          <WeakestTopics snapshot={snapshot} />
          <MockScores />
        </Deferred>
      </Deferred>
    </Screen>
  );
}
