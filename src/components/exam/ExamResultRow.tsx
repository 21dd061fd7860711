import type { ReactElement } from 'react';

import { formatExamTitle } from './formatExamTitle';
import { ScoreChip } from './ScoreChip';
import { calculateScore, getExamId, type ExamResult } from '../../utils/exam/mockExam';
import { ListRow } from '../primitives/ListRow';
import { SplitLine } from '../primitives/SplitLine';
import { Text } from '../primitives/Text';
import { useTranslation } from '../translation';
import { useDateFormatter } from '../useDateFormatter';

type ExamResultRowProps = { result: ExamResult; onPress: () => void };

export function ExamResultRow({ result, onPress }: ExamResultRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { percent, isPassed } = calculateScore(result.items);
  return (
    <ListRow hasChevron onPress={onPress}>
      <SplitLine>
        <Text variant="bodyStrong">{formatExamTitle(getExamId(result), t)}</Text>
        <ScoreChip
          isPassed={isPassed}
          label={isPassed ? t('exam.passedScore', { percent }) : `${percent}%`}
        />
      </SplitLine>
      <Text variant="caption" color="textMuted">
        {formatDate(new Date(result.submittedAt), 'dateTime')}
      </Text>
    </ListRow>
  );
}
