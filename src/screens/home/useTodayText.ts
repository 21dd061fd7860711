import type { TFunction } from 'i18next';

import { formatSteps } from './formatSteps';
import { useTranslation } from '../../components/translation';
import { useDateFormatter } from '../../components/useDateFormatter';
import { getReviewableQuestions } from '../../utils/content/bank';
import type { DailyPlan, PlanStep } from '../../utils/plan/dailyPlan';
import { isIdleAfterExam, type PlanInput } from '../../utils/plan/planInput';
import { findEarliestDueDate, findReviewStates } from '../../utils/study/reviewState';
import { NEW_SET_SIZE } from '../../utils/study/studySource';

type Summary = { headline: string; captions: string[] };

type TodayText = Summary & {
  overline: string;
  /** The reply to "Today's review" when nothing is due. */
  nothingDueMessage: string;
};

export function useTodayText(planInput: PlanInput, plan: DailyPlan): TodayText {
  const { t } = useTranslation();
  const { formatDueDay } = useDateFormatter();
  const { snapshot, examDate, answerCountsByDay } = planInput;
  const { bank, reviewStates, today } = snapshot;
  const { remainingDayCount, steps, minuteCount, deferredSteps } = plan;
  const nextDueDate = findEarliestDueDate(
    findReviewStates(getReviewableQuestions(bank), reviewStates),
  );
  const nextDueDay = nextDueDate && formatDueDay(nextDueDate, today);
  const hasDeferredReviews = deferredSteps.some(({ type }) => type === 'review');

  function getOverline(): string {
    if (remainingDayCount === 0) return t('examDate.examDay');
    if (remainingDayCount) return t('examDate.daysLeft', { count: remainingDayCount });
    return examDate && examDate < today ? t('examDate.past') : t('home.examName');
  }

  function getSummary(): Summary {
    const [nextStep, ...laterSteps] = steps;
    if (remainingDayCount === 0) {
      return { headline: t('plan.examDay'), captions: [t('plan.examDayAdvice')] };
    }
    if (isIdleAfterExam(planInput)) {
      return { headline: t('plan.afterExam'), captions: [t('plan.afterExamAdvice')] };
    }
    if (!nextStep) {
      const headline = answerCountsByDay.has(today) ? t('home.doneForToday') : t('home.nothingDue');
      if (remainingDayCount === 1) return { headline, captions: [t('plan.examEveAdvice')] };
      return {
        headline,
        captions: hasDeferredReviews ? [] : [t('question.nextReview', { day: nextDueDay })],
      };
    }
    if (!nextDueDay && remainingDayCount === null) {
      return {
        headline: t('home.firstSet'),
        captions: [t('home.firstSetDuration', { setSize: NEW_SET_SIZE, minuteCount })],
      };
    }
    return {
      headline: formatHeadline(nextStep, hasDeferredReviews, t),
      captions:
        laterSteps.length === 0
          ? [t('home.duration', { count: minuteCount })]
          : [
              t('plan.laterSteps', { steps: formatSteps(laterSteps, t) }),
              t('plan.totalDuration', { count: minuteCount }),
            ],
    };
  }

  return {
    overline: getOverline(),
    ...getSummary(),
    nothingDueMessage: nextDueDay
      ? t('home.nothingDueUntil', { day: nextDueDay })
      : t('home.nothingDueYet'),
  };
}

function formatHeadline(step: PlanStep, hasDeferredReviews: boolean, t: TFunction): string {
  if (step.type === 'paper') return t('plan.headline.paper', { paperId: step.paperId });
  // "100 reviews due" would contradict the larger due count beside it.
  const key = step.type === 'review' && hasDeferredReviews ? 'partialReview' : step.type;
  return t(`plan.headline.${key}`, { count: step.questionCount });
}
