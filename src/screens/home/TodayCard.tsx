import type { ReactElement } from 'react';

import { useTodayText } from './useTodayText';
import { HeroCard, type HeroAction } from '../../components/home/HeroCard';
import { useTranslation } from '../../components/translation';
import { showToast } from '../../state/actions/toast';
import { canResume, findActiveSet } from '../../state/activeSet';
import { useStores } from '../../state/storesContext';
import { calculateRatio } from '../../utils/math';
import type { DailyPlan } from '../../utils/plan/dailyPlan';
import type { PlanInput } from '../../utils/plan/planInput';
import { chooseSheetType } from '../../utils/study/reviewSheet';
import type { QuestionCounts } from '../../utils/study/reviewState';
import { useStackNavigation } from '../navigation/routes';
import { useStudyNavigation } from '../shared/useStudyNavigation';

const REVIEW_SOURCE = { type: 'review' } as const;

type TodayCardProps = { planInput: PlanInput; plan: DailyPlan; counts: QuestionCounts };

export function TodayCard({ planInput, plan, counts }: TodayCardProps): ReactElement {
  const { snapshot, fullBank, unlockAll } = planInput;
  const { totalCount, seenCount, dueCount } = counts;
  const { t } = useTranslation();
  const stores = useStores();
  const navigation = useStackNavigation();
  const { startQuiz, startNextQuiz, startPlanStep } = useStudyNavigation();
  const { overline, headline, captions, nothingDueMessage } = useTodayText(planInput, plan);
  const [nextStep] = plan.steps;
  const isExamDay = plan.remainingDayCount === 0;

  async function startReview(): Promise<void> {
    if (nextStep?.type === 'review') return startPlanStep(nextStep);
    // A review set can still hold repeats of its misses when nothing is due any more.
    const activeSet = findActiveSet(stores);
    if (dueCount > 0 || (activeSet && canResume(activeSet, { source: REVIEW_SOURCE }))) {
      await startQuiz(REVIEW_SOURCE);
    } else {
      showToast(stores, { tone: 'info', text: nothingDueMessage });
    }
  }

  function openReviewSheet(): void {
    const bookmarkedIds = [...stores.bookmarks.getState().bookmarks.keys()];
    navigation.navigate('ReviewSheet', { sheetType: chooseSheetType(snapshot, bookmarkedIds) });
  }

  function getStudyAction(): HeroAction {
    if (isExamDay) return { label: t('reviewSheet.title'), onPress: openReviewSheet };
    if (nextStep?.type === 'weak') {
      return { label: t('plan.practiceWeak'), onPress: () => startPlanStep(nextStep) };
    }
    if (nextStep?.type === 'new') {
      return { label: t('chapter.startNew'), onPress: () => startPlanStep(nextStep) };
    }
    if (nextStep?.type === 'paper') {
      return {
        label: t('plan.openPaper', { paperId: nextStep.paperId }),
        onPress: () => navigation.navigate('ExamSetup'),
      };
    }
    if (seenCount < totalCount) return { label: t('chapter.startNew'), onPress: startNextQuiz };
    return unlockAll
      ? { label: t('home.testYourself'), onPress: () => navigation.navigate('ExamSetup') }
      : { label: t('home.unlockMore'), onPress: () => navigation.navigate('Unlock') };
  }

  const reviewAction: HeroAction = { label: t('home.todaysReview'), onPress: startReview };
  const isReviewNext = nextStep ? nextStep.type === 'review' : dueCount > 0 && !isExamDay;

  return (
    <HeroCard
      overline={overline}
      headline={headline}
      captions={captions}
      fillRatio={calculateRatio(seenCount, fullBank.questions.length)}
      primaryAction={isReviewNext ? reviewAction : getStudyAction()}
      secondaryAction={isReviewNext ? getStudyAction() : reviewAction}
    />
  );
}
