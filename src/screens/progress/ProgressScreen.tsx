import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ForecastCard } from './ForecastCard';
import { MockScores } from './MockScores';
import { ReadinessCard } from './ReadinessCard';
import { StudyCalendarCard } from './StudyCalendarCard';
import { WeakestTopics } from './WeakestTopics';
import { RowCard } from '../../components/primitives/Card';
import { Header } from '../../components/primitives/Header';
import { Screen } from '../../components/primitives/Screen';
import { useStudySnapshot } from '../../state/hooks';
import type { ScreenProps } from '../navigation/routes';
import { ExamDateRow } from '../shared/ExamDateRow';

export function ProgressScreen({ navigation }: ScreenProps<'Progress'>): ReactElement {
  const { t } = useTranslation();
  const snapshot = useStudySnapshot();
  return (
    <Screen header={<Header title={t('progress.title')} onBack={navigation.goBack} />}>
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
