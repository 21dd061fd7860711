import type { ReactElement } from 'react';

import { BarChart, type Bar } from '../../components/charts/BarChart';
import { Card } from '../../components/primitives/Card';
import { Text } from '../../components/primitives/Text';
import { useTranslation } from '../../components/translation';
import { useDateFormatter } from '../../components/useDateFormatter';
import { parseLocalDay } from '../../utils/localDay';
import { calculateReviewForecast } from '../../utils/progress/progressStatistics';
import type { StudySnapshot } from '../../utils/study/studySource';

export function ForecastCard({ snapshot }: { snapshot: StudySnapshot }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDueDay } = useDateFormatter();
  const forecast = calculateReviewForecast(snapshot);
  const maxCount = Math.max(...forecast.map(({ count }) => count));
  const bars = forecast.map(({ localDay, count }): Bar => ({
    value: count,
    valueLabel: `${count}`,
    axisLabel: formatDate(parseLocalDay(localDay), 'weekday'),
    accessibilityLabel: t('progress.forecastBar', {
      day: formatDueDay(localDay, snapshot.today),
      count,
    }),
    color: localDay === snapshot.today ? 'accent' : 'primary',
  }));
  return (
    <Card>
      <Text role="heading" variant="label">
        {t('progress.forecast')}
      </Text>
      {maxCount > 0 ? (
        <BarChart bars={bars} maxValue={maxCount} plotHeight={56} />
      ) : (
        <Text color="textMuted">{t('progress.forecastEmpty')}</Text>
      )}
    </Card>
  );
}
