import type { ReactElement } from 'react';

import { calculateScore, type ExamResult } from '../../utils/exam/mockExam';
import { Chip } from '../primitives/Chip';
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
        <Text variant="bodyStrong">{t(`exam.types.${result.type}`)}</Text>
        {isPassed ? (
          <Chip
            label={t('exam.passedScore', { percent })}
            background="successMuted"
            foreground="success"
          />
        ) : (
          <Chip label={`${percent}%`} background="accentMuted" foreground="accentText" />
        )}
      </SplitLine>
      <Text variant="caption" color="textMuted">
        {formatDate(new Date(result.submittedAt), 'dateTime')}
      </Text>
    </ListRow>
  );
}
