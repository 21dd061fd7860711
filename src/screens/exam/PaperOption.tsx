import type { ReactElement } from 'react';

import { ExamOption } from '../../components/exam/ExamOption';
import { RowCard } from '../../components/primitives/Card';
import { useTranslation } from '../../components/translation';
import { useViewedQuestionCount } from '../../state/examHooks';
import { useEntitlementFlags } from '../../state/hooks';
import type { PaperId } from '../../utils/content/bank';
import { isExamLocked, type ExamId } from '../../utils/exam/mockExam';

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

  function describeStatus(): string {
    if (isInProgress) return t('exam.inProgress');
    return viewedCount > 0 ? t('exam.opened', { count: viewedCount }) : t('exam.unopened');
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
