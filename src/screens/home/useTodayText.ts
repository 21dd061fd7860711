import type { TFunction } from 'i18next';

import { useTranslation } from '../../components/translation';
import { useDateFormatter } from '../../components/useDateFormatter';
import { useEntitlementFlags } from '../../state/hooks';
import { getReviewableQuestions } from '../../utils/content/bank';
import { parseLocalDay } from '../../utils/localDay';
import type { ExamPlan } from '../../utils/progress/examPlan';
import { findEarliestDueDate, findReviewStates } from '../../utils/study/reviewState';
import { NEW_SET_SIZE, type StudySnapshot } from '../../utils/study/studySource';

/** An allowance for reading the question and its explanation. */
const SECONDS_PER_QUESTION = 24;

type TodayText = {
  overline: string;
  headline: string;
  captions: string[];
  /** The reply to "Today's review" when nothing is due. */
  nothingDueMessage: string;
};

export function useTodayText(
  { bank, reviewStates, today }: StudySnapshot,
  dueCount: number,
  examPlan: ExamPlan,
): TodayText {
  const { t } = useTranslation();
  const { formatDate, formatDueDay } = useDateFormatter();
  const { unlockAll } = useEntitlementFlags();
  const nextDueDate = findEarliestDueDate(
    findReviewStates(getReviewableQuestions(bank), reviewStates),
  );
  const countdown = describeCountdown(examPlan, t);
  const advice = describeAdvice(examPlan, dueCount, unlockAll, t);
  const overline = countdown ?? formatDate(parseLocalDay(today), 'weekdayMonthDay');

  if (!nextDueDate) {
    const minuteCount = estimateMinuteCount(NEW_SET_SIZE);
    return {
      overline: unlockAll ? overline : (countdown ?? t('home.freeChapter')),
      headline: t('home.firstSet'),
      captions: [advice ?? t('home.firstSetDuration', { setSize: NEW_SET_SIZE, minuteCount })],
      nothingDueMessage: t('home.nothingDueYet'),
    };
  }

  const day = formatDueDay(nextDueDate, today);
  const nothingDueMessage = t('home.nothingDueUntil', { day });
  if (dueCount === 0) {
    const captions = [t('question.nextReview', { day }), ...(advice ? [advice] : [])];
    const isPlanMet = examPlan.phase === 'learning' && examPlan.remainingNewCount === 0;
    const headline = isPlanMet ? t('home.doneForToday') : t('home.nothingDue');
    return { overline, headline, captions, nothingDueMessage };
  }
  return {
    overline,
    headline: t('home.reviewsDue', { count: dueCount }),
    captions: [advice ?? t('home.duration', { count: estimateMinuteCount(dueCount) })],
    nothingDueMessage,
  };
}

function describeCountdown(examPlan: ExamPlan, t: TFunction): string | undefined {
  switch (examPlan.phase) {
    case 'learning':
    case 'finalDays':
      return t('examDate.daysLeft', { count: examPlan.remainingDayCount });
    case 'examDay':
      return t('examDate.examDay');
    case 'past':
      return t('examDate.past');
    case 'unset':
      return undefined;
  }
}

function describeAdvice(
  examPlan: ExamPlan,
  dueCount: number,
  unlockAll: boolean,
  t: TFunction,
): string | undefined {
  switch (examPlan.phase) {
    case 'learning': {
      const newCount = examPlan.remainingNewCount;
      if (newCount === 0) return t(unlockAll ? 'examDate.onPace' : 'examDate.onPaceInFreeChapter');
      return t(dueCount > 0 ? 'examDate.newAfterReviews' : 'examDate.newToday', { newCount });
    }
    case 'finalDays':
      return t('examDate.finalDaysAdvice');
    case 'examDay':
      return t('examDate.examDayAdvice');
    case 'past':
    case 'unset':
      return undefined;
  }
}

function estimateMinuteCount(questionCount: number): number {
  return Math.ceil((questionCount * SECONDS_PER_QUESTION) / 60);
}
