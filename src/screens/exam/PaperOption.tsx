import type { ReactElement } from 'react';

import { ExamOption } from '../../components/exam/ExamOption';
import { RowCard } from '../../components/primitives/Card';
import { useTranslation } from '../../components/translation';
import { useDateFormatter } from '../../components/useDateFormatter';
import { useViewedQuestionCount } from '../../state/examHooks';
import { useEntitlementFlags } from '../../state/hooks';
import { usePlanInput } from '../../state/usePlanInput';
import type { PaperId } from '../../utils/content/bank';
import { isExamLocked, type ExamId } from '../../utils/exam/mockExam';
import { schedulePapers } from '../../utils/plan/paperSchedule';

type PaperOptionProps = {
  paperId: PaperId;
  isInProgress: boolean;
  isSelected: boolean;
  onSelect: (examId: ExamId) => void;
};

/** A paper that has never been submitted. */
export function PaperOption({
  paperId,
  isInProgress,
  ...optionProps
}: PaperOptionProps): ReactElement {
  const { t } = useTranslation();
  const { unlockAll } = useEntitlementFlags();
  const viewedCount = useViewedQuestionCount(paperId);
  const { formatDay } = useDateFormatter();
  const planInput = usePlanInput();
  const { today } = planInput.snapshot;
  const plannedDay = schedulePapers(planInput).find((paper) => paper.paperId === paperId)?.day;

  function describeStatus(): string {
    if (isInProgress) return t('exam.inProgress');
    const status = viewedCount > 0 ? t('exam.opened', { count: viewedCount }) : t('exam.unopened');
    if (!plannedDay) return status;
    return plannedDay === today
      ? t('plan.plannedForToday', { status })
      : t('plan.plannedFor', { status, day: formatDay(plannedDay, today) });
  }

  return (
    <RowCard>
      <ExamOption
        examId={paperId}
        description={describeStatus()}
        icon={viewedCount > 0 ? 'mail-open-outline' : 'mail-outline'}
        isLocked={isExamLocked(paperId, unlockAll)}
        {...optionProps}
      />
    </RowCard>
  );
}
