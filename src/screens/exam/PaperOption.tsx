import type { ReactElement } from 'react';

import { ExamOption } from '../../components/exam/ExamOption';
import { RowCard } from '../../components/primitives/Card';
import { useTranslation } from '../../components/translation';
import { useViewedQuestionCount } from '../../state/examHooks';
import type { PaperId } from '../../utils/content/bank';
import type { ExamId } from '../../utils/exam/mockExam';
import { usePaperSchedule } from '../shared/usePaperSchedule';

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
  const viewedCount = useViewedQuestionCount(paperId);
  const { plannedPapers, appendPlannedDay } = usePaperSchedule();
  const plannedPaper = plannedPapers.find((paper) => paper.paperId === paperId);

  function describeStatus(): string {
    if (isInProgress) return t('exam.inProgress');
    const status = viewedCount > 0 ? t('exam.opened', { count: viewedCount }) : t('exam.unopened');
    return plannedPaper ? appendPlannedDay(status, plannedPaper) : status;
  }

  return (
    <RowCard>
      <ExamOption
        examId={paperId}
        description={describeStatus()}
        icon={viewedCount > 0 ? 'mail-open-outline' : 'mail-outline'}
        {...optionProps}
      />
    </RowCard>
  );
}
