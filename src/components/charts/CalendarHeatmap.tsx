import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ChartLabel } from './ChartLabel';
import { Legend } from './Legend';
import { parseLocalDay } from '../../utils/localDay';
import {
  CALENDAR_WEEK_COUNT,
  DAYS_PER_WEEK,
  listMonthStarts,
  type DailyCount,
} from '../../utils/progress/progressStatistics';
import { useTheme } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { useTranslation } from '../translation';
import { useDateFormatter } from '../useDateFormatter';

const CELL_PITCH = 20;
const CELL_SIZE = 16;
const CELL_INSET = (CELL_PITCH - CELL_SIZE) / 2;
const CORNER_RADIUS = 4;
const WIDTH = CALENDAR_WEEK_COUNT * CELL_PITCH;
const HEIGHT = DAYS_PER_WEEK * CELL_PITCH;
const WEEKDAY_COLUMN_WIDTH = 20;
/** Monday, Wednesday and Friday: a row is too low for a label of its own. */
const LABELED_ROW_INDEXES = [1, 3, 5];

const LEVELS = [
  { minCount: 0, maxCount: 0, color: 'surfaceMuted', opacity: 1 },
  { minCount: 1, maxCount: 9, color: 'success', opacity: 0.35 },
  { minCount: 10, maxCount: 29, color: 'success', opacity: 0.65 },
  { minCount: 30, maxCount: Infinity, color: 'success', opacity: 1 },
] as const;

type CalendarHeatmapProps = {
  /** Starts on a Sunday. Each week is a column. */
  days: DailyCount[];
};

/**
 * Draws one path per level, since each SVG element is a native view.
 * Hidden from screen readers: the caller shows a text summary.
 */
export function CalendarHeatmap({ days }: CalendarHeatmapProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useDateFormatter();
  return (
    <View aria-hidden style={styles.calendar}>
      <View style={styles.months}>
        {listMonthStarts(days).map(({ localDay, weekIndex }) => (
          <View
            key={localDay}
            style={[styles.month, { left: `${(100 * (weekIndex + 0.5)) / CALENDAR_WEEK_COUNT}%` }]}
          >
            <ChartLabel text={formatDate(parseLocalDay(localDay), 'month')} />
          </View>
        ))}
      </View>
      <View style={styles.body}>
        <View style={styles.weekdays}>
          {days
            .filter((_, dayIndex) => LABELED_ROW_INDEXES.includes(dayIndex))
            .map(({ localDay }) => (
              <ChartLabel key={localDay} text={formatDate(parseLocalDay(localDay), 'weekday')} />
            ))}
        </View>
        <View style={styles.grid}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
            {LEVELS.map(({ minCount, maxCount, color, opacity }) => (
              <Path
                key={minCount}
                d={days
                  .map(({ count }, dayIndex) =>
                    count >= minCount && count <= maxCount ? createCellPath(dayIndex) : '',
                  )
                  .join('')}
                fill={colors[color]}
                fillOpacity={opacity}
              />
            ))}
          </Svg>
        </View>
      </View>
      <Legend
        entries={LEVELS.slice(1).map(({ minCount, maxCount, color, opacity }) => ({
          label:
            maxCount === Infinity
              ? t('progress.answersAtLeast', { minCount })
              : t('progress.answersBetween', { minCount, maxCount }),
          color,
          opacity,
        }))}
      />
    </View>
  );
}

/** A rounded square, clockwise from its top edge. */
function createCellPath(dayIndex: number): string {
  const left = Math.floor(dayIndex / DAYS_PER_WEEK) * CELL_PITCH + CELL_INSET;
  const top = (dayIndex % DAYS_PER_WEEK) * CELL_PITCH + CELL_INSET;
  const edge = CELL_SIZE - 2 * CORNER_RADIUS;
  const createCorner = (xSign: number, ySign: number): string =>
    `a${CORNER_RADIUS} ${CORNER_RADIUS} 0 0 1 ${xSign * CORNER_RADIUS} ${ySign * CORNER_RADIUS}`;
  return [
    `M${left + CORNER_RADIUS} ${top}`,
    `h${edge}${createCorner(1, 1)}`,
    `v${edge}${createCorner(-1, 1)}`,
    `h${-edge}${createCorner(-1, -1)}`,
    `v${-edge}${createCorner(1, -1)}z`,
  ].join('');
}

const styles = StyleSheet.create({
  calendar: { gap: spacing.xs },
  months: { height: 20, marginLeft: WEEKDAY_COLUMN_WIDTH },
  month: { position: 'absolute', bottom: 0, alignItems: 'center', width: 48, marginLeft: -24 },
  body: { flexDirection: 'row', marginBottom: spacing.xs },
  weekdays: { justifyContent: 'space-evenly', width: WEEKDAY_COLUMN_WIDTH },
  grid: { flex: 1, aspectRatio: WIDTH / HEIGHT },
});
