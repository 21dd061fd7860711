import type { ReactElement } from 'react';

import { formatExamTitle } from './formatExamTitle';
import { ScoreChip } from './ScoreChip';
import { calculateScore } from '../../utils/exam/mockExam';
import type { PaperResult } from '../../utils/exam/papers';
import { getLocalDay, type LocalDay } from '../../utils/localDay';
import { IconTile } from '../primitives/IconTile';
import { ListRow } from '../primitives/ListRow';
import { Text } from '../primitives/Text';
import { useTheme } from '../theme/theme';
import { useTranslation } from '../translation';
import { useDateFormatter } from '../useDateFormatter';

type FirstSittingRowProps = { result: PaperResult; today: LocalDay; onPress: () => void };

export function FirstSittingRow({ result, today, onPress }: FirstSittingRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatter();
  const { isLargeText } = useTheme();
  const { percent, isPassed } = calculateScore(result.items);
  const scoreChip = <ScoreChip isPassed={isPassed} label={`${percent}%`} />;
  const day = formatDay(getLocalDay(new Date(result.submittedAt)), today);
  return (
    <ListRow
      hasChevron
      leading={
        <IconTile icon="document-text-outline" background="surfaceMuted" foreground="textMuted" />
      }
      trailing={!isLargeText && scoreChip}
      onPress={onPress}
    >
      <Text variant="label">{formatExamTitle(result.paperId, t)}</Text>
      <Text variant="caption" color="textMuted">
        {result.practicedCount
          ? t('exam.firstScoreAfterViewing', { day, viewedCount: result.practicedCount })
          : t('exam.firstScore', { day })}
      </Text>
      {isLargeText && scoreChip}
    </ListRow>
  );
}
