import { findNextStep, type NextStep } from '../../utils/study/nextStep';
import type { StudySnapshot } from '../../utils/study/studySource';
import { useTranslation } from '../translation';
import { useDateFormatter } from '../useDateFormatter';

/** Says what happens next to a question. Empty if it has no review state. */
export function useNextStepText(questionId: string, snapshot: StudySnapshot): string {
  const { t } = useTranslation();
  const { formatDueDay } = useDateFormatter();

  function describeNextStep(nextStep: NextStep): string {
    if (nextStep.type !== 'weak') {
      const day = formatDueDay(nextStep.day, snapshot.today);
      return t(nextStep.type === 'stale' ? 'nextStep.stale' : 'question.nextReview', { day });
    }
    const startKey = nextStep.isAnsweredToday ? 'fromTomorrow' : 'fromToday';
    return t(`nextStep.${startKey}.${nextStep.remainingCorrectDayCount > 1 ? 'twice' : 'once'}`);
  }

  const nextStep = findNextStep(questionId, snapshot);
  return nextStep ? describeNextStep(nextStep) : '';
}
