import type { ReactElement } from 'react';

import { useTodayText } from './useTodayText';
import { HeroCard, type HeroAction } from '../../components/home/HeroCard';
import { useTranslation } from '../../components/translation';
import { showToast } from '../../state/actions/toast';
import { useEntitlementFlags, useFullBank } from '../../state/hooks';
import { useStores } from '../../state/storesContext';
import { calculateRatio } from '../../utils/math';
import type { ExamPlan } from '../../utils/progress/examPlan';
import type { QuestionCounts } from '../../utils/study/reviewState';
import type { StudySnapshot } from '../../utils/study/studySource';
import { useStackNavigation } from '../navigation/routes';
import { useStudyNavigation } from '../shared/useStudyNavigation';

type TodayCardProps = { snapshot: StudySnapshot; counts: QuestionCounts; examPlan: ExamPlan };

export function TodayCard({ snapshot, counts, examPlan }: TodayCardProps): ReactElement {
  const { totalCount, seenCount, dueCount } = counts;
  const { t } = useTranslation();
  const stores = useStores();
  const navigation = useStackNavigation();
  const { startQuiz, startNextQuiz } = useStudyNavigation();
  const { unlockAll } = useEntitlementFlags();
  const bankSize = useFullBank().questions.length;
  const { overline, headline, captions, nothingDueMessage } = useTodayText(
    snapshot,
    dueCount,
    examPlan,
  );

  const reviewAction: HeroAction = {
    label: t('home.todaysReview'),
    onPress: () =>
      dueCount > 0
        ? startQuiz({ type: 'review' })
        : showToast(stores, { tone: 'info', text: nothingDueMessage }),
  };

  function getStudyAction(): HeroAction {
    if (seenCount < totalCount) return { label: t('chapter.startNew'), onPress: startNextQuiz };
    return unlockAll
      ? { label: t('home.testYourself'), onPress: () => navigation.navigate('ExamSetup') }
      : { label: t('home.unlockMore'), onPress: () => navigation.navigate('Unlock') };
  }

  return (
    <HeroCard
      overline={overline}
      headline={headline}
      captions={captions}
      fillRatio={calculateRatio(seenCount, bankSize)}
      primaryAction={dueCount > 0 ? reviewAction : getStudyAction()}
      secondaryAction={dueCount > 0 ? getStudyAction() : reviewAction}
    />
  );
}
