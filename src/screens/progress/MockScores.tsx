import type { ReactElement } from 'react';

import { BarChart, type Bar } from '../../components/charts/BarChart';
import { Card, RowCard } from '../../components/primitives/Card';
import { IconTile } from '../../components/primitives/IconTile';
import { ListRow } from '../../components/primitives/ListRow';
import { SectionHeader } from '../../components/primitives/SectionHeader';
import { Text } from '../../components/primitives/Text';
import { useTranslation } from '../../components/translation';
import { useDateFormatter } from '../../components/useDateFormatter';
import { useScreenStore, useStores } from '../../state/storesContext';
import { calculateScore, PASS_PERCENT } from '../../utils/exam/mockExam';
import { useStackNavigation } from '../navigation/routes';

const CHARTED_RESULT_COUNT = 6;

export function MockScores(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const navigation = useStackNavigation();
  const results = useScreenStore(useStores().exam, (state) => state.results);
  const hasResults = results.length > 0;
  const bars = results.slice(-CHARTED_RESULT_COUNT).map(({ items, submittedAt }): Bar => {
    const { percent, isPassed } = calculateScore(items);
    const day = formatDate(new Date(submittedAt), 'monthDay');
    return {
      value: percent,
      valueLabel: `${percent}%`,
      axisLabel: formatDate(new Date(submittedAt), 'numericMonthDay'),
      accessibilityLabel: t(isPassed ? 'progress.passedBar' : 'progress.notPassedBar', {
        day,
        percent,
      }),
      color: isPassed ? 'success' : 'accent',
    };
  });
  return (
    <>
      <SectionHeader
        title={t('progress.mockScores')}
        detail={hasResults ? t('progress.passLine', { passPercent: PASS_PERCENT }) : undefined}
      />
      {hasResults && (
        <Card>
          <BarChart bars={bars} maxValue={100} plotHeight={110} thresholdValue={PASS_PERCENT} />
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
