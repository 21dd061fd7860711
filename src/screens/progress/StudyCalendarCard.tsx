import type { ReactElement } from 'react';

import { CalendarHeatmap } from '../../components/charts/CalendarHeatmap';
import { Card } from '../../components/primitives/Card';
import { SplitLine } from '../../components/primitives/SplitLine';
import { Text } from '../../components/primitives/Text';
import { useTranslation } from '../../components/translation';
import { useStreakHistory } from '../../state/hooks';
import type { LocalDay } from '../../utils/localDay';
import { CALENDAR_WEEK_COUNT, listCalendarDays } from '../../utils/progress/progressStatistics';
import { getLongestStreak } from '../../utils/study/streak';

export function StudyCalendarCard({ today }: { today: LocalDay }): ReactElement {
  const { t } = useTranslation();
  const { answerCountsByDay, streak } = useStreakHistory();
  const days = listCalendarDays(answerCountsByDay, today);
  const studyDayCount = days.filter(({ count }) => count > 0).length;
  return (
    <Card>
      <SplitLine>
        <Text role="heading" variant="label">
          {t('progress.studyDays')}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('progress.longestStreak', {
            dayCount: getLongestStreak({ streak, answerCountsByDay }),
          })}
        </Text>
      </SplitLine>
      <CalendarHeatmap days={days} />
      <Text variant="caption" color="textMuted">
        {t('progress.calendarSummary', { count: studyDayCount, weekCount: CALENDAR_WEEK_COUNT })}
      </Text>
    </Card>
  );
}
