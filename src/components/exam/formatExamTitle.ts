import type { TFunction } from 'i18next';

import { isPaperId, type ExamId } from '../../utils/exam/mockExam';

export function formatExamTitle(examId: ExamId, t: TFunction): string {
  return isPaperId(examId) ? t('exam.paper', { paperId: examId }) : t(`exam.types.${examId}`);
}
