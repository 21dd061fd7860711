import type { ReactElement } from 'react';

import { ExamGrid } from '../../components/exam/ExamGrid';
import { ConfirmActions, Dialog } from '../../components/primitives/Dialog';
import { Text } from '../../components/primitives/Text';
import { useTranslation } from '../../components/translation';
import { countBlankItems, type MockExam } from '../../utils/exam/mockExam';

export type ExamDialogStep = 'overview' | 'confirmBlanks';

type ExamDialogProps = {
  exam: MockExam;
  step: ExamDialogStep;
  onJump: (itemIndex: number) => void;
  onSubmit: () => void;
  onDismiss: () => void;
};

/** Returns the step that a submit request shows after `step`, or null if it can go ahead. */
export function getNextDialogStep(
  exam: MockExam,
  step: ExamDialogStep | null,
): ExamDialogStep | null {
  if (step === 'confirmBlanks') return null;
  if (countBlankItems(exam) > 0) return 'confirmBlanks';
  return step === null && exam.items.some((item) => item.isFlagged) ? 'overview' : null;
}

/** Both steps share one Dialog: iOS cannot present a modal while another is being dismissed. */
export function ExamDialog({
  exam,
  step,
  onJump,
  onSubmit,
  onDismiss,
}: ExamDialogProps): ReactElement {
  const { t } = useTranslation();
  const blankCount = countBlankItems(exam);

  if (step === 'confirmBlanks') {
    const firstBlankIndex = exam.items.findIndex((item) => item.chosenIndex === null);
    return (
      <Dialog
        title={t('exam.blanksTitle', { count: blankCount })}
        onDismiss={onDismiss}
        actions={
          <ConfirmActions
            cancelLabel={t('exam.answerBlanks')}
            confirmLabel={t('exam.submitAnyway')}
            onCancel={() => onJump(Math.max(0, firstBlankIndex))}
            onConfirm={onSubmit}
          />
        }
      >
        <Text>{t('exam.blanksMessage')}</Text>
      </Dialog>
    );
  }

  const answeredCount = exam.items.length - blankCount;
  const flaggedCount = exam.items.filter((item) => item.isFlagged).length;
  return (
    <Dialog
      title={t('exam.overview')}
      onDismiss={onDismiss}
      actions={
        <ConfirmActions
          cancelLabel={t('exam.keepGoing')}
          confirmLabel={t('exam.submitExam')}
          onCancel={onDismiss}
          onConfirm={onSubmit}
        />
      }
    >
      <Text variant="caption" color="textMuted">
        {t('exam.overviewSummary', { answeredCount, blankCount, flaggedCount })}
      </Text>
      <ExamGrid exam={exam} onSelect={onJump} />
    </Dialog>
  );
}
