import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import {
  CALENDAR_WEEK_COUNT,
  DAYS_PER_WEEK,
  type DailyCount,
} from '../../utils/progress/progressStatistics';
import { useTheme } from '../theme/theme';

const CELL_PITCH = 20;
const CELL_SIZE = 16;
const CORNER_RADIUS = 4;
const WIDTH = (CALENDAR_WEEK_COUNT - 1) * CELL_PITCH + CELL_SIZE;
const HEIGHT = (DAYS_PER_WEEK - 1) * CELL_PITCH + CELL_SIZE;

const LEVELS = [
  { minCount: 0, maxCount: 0, color: 'surfaceMuted', opacity: 1 },
  { minCount: 1, maxCount: 9, color: 'success', opacity: 0.4 },
  { minCount: 10, maxCount: 29, color: 'success', opacity: 0.7 },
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
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ aspectRatio: WIDTH / HEIGHT }}>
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
  );
}

/** A rounded square, clockwise from its top edge. */
function createCellPath(dayIndex: number): string {
  const left = Math.floor(dayIndex / DAYS_PER_WEEK) * CELL_PITCH;
  const top = (dayIndex % DAYS_PER_WEEK) * CELL_PITCH;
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
