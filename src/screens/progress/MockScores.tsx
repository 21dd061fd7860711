import type { ReactElement } from 'react';

import { BarChart, type Bar } from '../../components/charts/BarChart';
import { Legend } from '../../components/charts/Legend';
import { Card, RowCard } from '../../components/primitives/Card';
import { IconTile } from '../../components/primitives/IconTile';
import { ListRow } from '../../components/primitives/ListRow';
import { SectionHeader } from '../../components/primitives/SectionHeader';
import { Text } from '../../components/primitives/Text';
import { useTranslation } from '../../components/translation';
import { useDateFormatter } from '../../components/useDateFormatter';
import { useScreenStore, useStores } from '../../state/storesContext';
import { calculateScore, PASS_PERCENT, type ExamResult } from '../../utils/exam/mockExam';
import { listFirstSittings } from '../../utils/exam/papers';
import { useStackNavigation } from '../navigation/routes';

const CHARTED_RESULT_COUNT = 6;
const FIRST_SITTING_COLOR = 'accent';
const OTHER_EXAM_COLOR = 'primary';

export function MockScores(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const navigation = useStackNavigation();
  const results = useScreenStore(useStores().exam, (state) => state.results);
  const hasResults = results.length > 0;
  const firstSittings: ExamResult[] = listFirstSittings(results);

  function getExamTitle(result: ExamResult): string {
    const { type, paperId } = result;
    if (!paperId) return t(`exam.types.${type}`);
    return t(firstSittings.includes(result) ? 'exam.paper' : 'progress.retake', { paperId });
  }

  const bars = results.slice(-CHARTED_RESULT_COUNT).map((result): Bar => {
    const { percent, isPassed } = calculateScore(result.items);
    const submittedDate = new Date(result.submittedAt);
    return {
      value: percent,
      valueLabel: `${percent}%`,
      axisLabel: formatDate(submittedDate, 'numericMonthDay'),
      accessibilityLabel: t(isPassed ? 'progress.passedBar' : 'progress.notPassedBar', {
        day: formatDate(submittedDate, 'monthDay'),
        title: getExamTitle(result),
        percent,
      }),
      color: firstSittings.includes(result) ? FIRST_SITTING_COLOR : OTHER_EXAM_COLOR,
    };
  });
  const legendEntries = [
    { label: t('progress.firstSittings'), color: FIRST_SITTING_COLOR },
    { label: t('progress.otherExams'), color: OTHER_EXAM_COLOR },
  ] as const;
  return (
    <>
      <SectionHeader
        title={t('progress.mockScores')}
        detail={hasResults ? t('progress.passLine', { passPercent: PASS_PERCENT }) : undefined}
      />
      {hasResults && (
        <Card>
          <BarChart bars={bars} maxValue={100} plotHeight={110} thresholdValue={PASS_PERCENT} />
          <Legend
            entries={legendEntries.filter(({ color }) => bars.some((bar) => bar.color === color))}
          />
        </Card>
      )}
      <RowCard>
        <ListRow
          hasChevron
          leading={<IconTile icon="timer-outline" />}
          onPress={() => navigation.navigate('ExamSetup')}
        >
          <Text variant="bodyStrong">{t('progress.takeExam')}</Text>
          <Text variant="caption" color="textMuted">
            {hasResults ? t('progress.openPastResults') : t('progress.mockScoresEmpty')}
          </Text>
        </ListRow>
      </RowCard>
    </>
  );
}
